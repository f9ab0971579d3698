import { calculateDateTicks, calculateValueTicks } from '../chartTicks';

describe('calculateValueTicks', () => {
  it.each([
    ['encloses the values in round steps', [105, 116.7], [100, 105, 110, 115, 120]],
    ['returns no tick without values', [], []],
    ['surrounds a single value', [100], [95, 100, 105]],
    ['uses integer steps for integer values', [8, 9], [7, 8, 9]],
    ['has no floating-point error in fractional steps', [81.5, 82.1], [81.4, 81.6, 81.8, 82, 82.2]],
    ['returns no negative tick for 0', [0], [0, 1, 2]],
  ])('%s', (_behaviour, values, expected) => {
    expect(calculateValueTicks(values, 4)).toEqual(expected);
  });
});

describe('calculateDateTicks', () => {
  it.each([
    ['one instant', '2027-01-08T18:00', ['8 Jan']],
    ['three days', '2027-01-05T18:00', ['6 Jan', '7 Jan', '8 Jan']],
    ['one month', '2026-12-08T00:00', ['8 Dec', '15 Dec', '22 Dec', '29 Dec', '5 Jan']],
    ['three months', '2026-10-08T18:00', ['Nov', 'Dec', 'Jan']],
    ['one year', '2026-01-08T18:00', ['Feb', 'May', 'Aug', 'Nov']],
    ['two years', '2025-01-08T18:00', ['Feb ’25', 'Aug ’25', 'Feb ’26', 'Aug ’26']],
    ['five years', '2022-01-08T18:00', ['2023', '2024', '2025', '2026', '2027']],
  ])('labels a range of %s', (_duration, start, expected) => {
    const range = { start: Date.parse(start), end: Date.parse('2027-01-08T18:00') };

    expect(calculateDateTicks(range, 5).map((tick) => tick.label)).toEqual(expected);
  });
});
