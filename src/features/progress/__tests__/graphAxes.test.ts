import { buildSet, buildSingleExerciseSession } from '../../../domain/__tests__/builders';
import { listSessionBests } from '../../../domain/progressGraph';
import { createChartPoints, getDefaultRange, getTimeRange, getValueAxis } from '../graphAxes';

const TODAY = new Date(2027, 0, 8);

function buildEntry(date: string, set = buildSet(100, 5)) {
  return { session: buildSingleExerciseSession(date, [set]), sets: [set] };
}

it.each([
  ['estimated_max', 'kg', '116.7 kg'],
  ['estimated_max', 'lb', '257 lb'],
  ['assistance', 'lb', '220.5 lb'],
  ['reps', 'kg', '5 reps'],
  ['duration', 'kg', '1:41'],
  ['distance', 'lb', '3.107 mi'],
] as const)('labels a point of %s for a %s user as %s', (metric, unit, expected) => {
  const set = buildSet(100, 5, { durationSec: 101, distanceMeters: 5000 });
  const axis = getValueAxis(metric, unit);

  const points = createChartPoints(listSessionBests([buildEntry('2027-01-04', set)], metric), axis);

  expect(points.map(({ value }) => axis.formatValue(value))).toEqual([expected]);
});

it('plots a session at the local time of the zone in which it was logged', () => {
  const { session, sets } = buildEntry('2027-01-03');
  const entry = {
    session: { ...session, startedAt: '2027-01-03T18:50:00.000Z', utcOffsetMinutes: 330 },
    sets,
  };

  const points = createChartPoints(listSessionBests([entry], 'reps'), getValueAxis('reps', 'kg'));

  expect(points).toEqual([{ timestamp: new Date(2027, 0, 4, 0, 20).getTime(), value: 5 }]);
});

it('extends the time axis to a point dated tomorrow', () => {
  const timestamp = new Date(2027, 0, 9, 7).getTime();

  expect(getTimeRange('one_month', [{ timestamp, value: 1 }], TODAY)).toEqual({
    start: new Date(2026, 11, 8).getTime(),
    end: timestamp,
  });
});

it.each([
  [['2027-01-04'], 'three_months'],
  [['2027-01-04', '2026-10-08', '2020-01-01'], 'three_months'],
  [['2027-01-04', '2026-10-07'], 'one_year'],
  [['2025-06-01'], 'all_time'],
])('defaults the range of sessions on %j to %s', (dates, expected) => {
  const entries = dates.map((date) => buildEntry(date));

  expect(getDefaultRange(entries, TODAY)).toBe(expected);
});
