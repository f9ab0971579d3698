import { formatBodyWeightChange, listBodyWeightPoints, type DatedWeight } from '../bodyWeight';

const TODAY = new Date(2026, 5, 30);
const ENTRIES: DatedWeight[] = [
  { date: '2026-06-28', weightKg: 78.1993, enteredUnit: 'lb' },
  { date: '2026-06-03', weightKg: 81.6466, enteredUnit: 'lb' },
  { date: '2026-01-10', weightKg: 90, enteredUnit: 'kg' },
];

test('points are oldest first, in the requested unit', () => {
  const points = listBodyWeightPoints(ENTRIES, 'all_time', 'lb', TODAY);

  expect(points.map(({ value }) => value)).toEqual([198.5, 180, 172.4]);
});

test('the change starts at the first entry of the range', () => {
  const points = listBodyWeightPoints(ENTRIES, 'one_month', 'lb', TODAY);

  expect(formatBodyWeightChange(points, 'lb', TODAY)).toBe('−7.6 lb since 3 June');
});
