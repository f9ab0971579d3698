import { filterSessionsByPeriod, getMonthPeriod, getWeekPeriod } from '../periods';

describe('getWeekPeriod', () => {
  it('ends the week on Sunday', () => {
    expect(getWeekPeriod(new Date(2027, 0, 3))).toEqual({
      firstDate: '2026-12-28',
      lastDate: '2027-01-03',
    });
  });
});

describe('filterSessionsByPeriod', () => {
  it.each([
    ['2026-12-31T18:50:00.000Z', 330, 1],
    ['2027-01-01T03:00:00.000Z', -480, 0],
    ['2027-02-01T03:00:00.000Z', -480, 1],
    ['2027-01-31T18:50:00.000Z', 330, 0],
  ])('uses the local day of %s at offset %i', (startedAt, utcOffsetMinutes, expectedCount) => {
    const january = getMonthPeriod(new Date(2027, 0, 8));
    expect(filterSessionsByPeriod([{ startedAt, utcOffsetMinutes }], january)).toHaveLength(
      expectedCount,
    );
  });
});
