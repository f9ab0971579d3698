import {
  formatCalendarDate,
  formatDateWithWeekday,
  formatRelativeDay,
  formatRelativeTime,
  formatSessionTime,
  getSessionDate,
  getUtcOffsetMinutes,
  toCalendarDate,
} from '../dates';

// Dates are built from local fields, so the expected values hold in every process time zone.
const NOW = new Date(2027, 0, 8, 18);

describe.each([
  { startedAt: '2026-03-02T18:50:00.000Z', utcOffsetMinutes: 330, expectedTime: '00:20' },
  { startedAt: '2026-03-04T07:30:00.000Z', utcOffsetMinutes: -480, expectedTime: '23:30' },
])('a session at offset $utcOffsetMinutes', ({ expectedTime, ...session }) => {
  it('is dated by its local day', () => {
    expect(getSessionDate(session)).toBe('2026-03-03');
  });

  it('shows its local time', () => {
    expect(formatSessionTime(session)).toBe(expectedTime);
  });
});

it('returns the offset that restores the local time of the device', () => {
  const session = { startedAt: NOW.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(NOW) };

  expect(formatSessionTime(session)).toBe('18:00');
});

it.each([0, 23])('keeps an entry made on 3 March at hour %p on 3 March', (hour) => {
  expect(formatCalendarDate(toCalendarDate(new Date(2027, 2, 3, hour)), NOW)).toBe('3 March');
});

it('formats a date with its weekday', () => {
  expect(formatDateWithWeekday('2027-01-08', NOW)).toBe('Friday 8 January');
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-06', '6 January'],
  ['2026-12-29', '29 December 2026'],
])('formats the day %s as %p', (calendarDate, expected) => {
  expect(formatRelativeDay(calendarDate, NOW)).toBe(expected);
});

it.each([
  ['Just now', new Date(2027, 0, 8, 18, 5)],
  ['5 min ago', new Date(2027, 0, 8, 17, 55)],
  ['2 h ago', new Date(2027, 0, 8, 15, 30)],
  ['Yesterday', new Date(2027, 0, 7, 9)],
  ['3 days ago', new Date(2027, 0, 5, 20)],
  ['1 January', new Date(2027, 0, 1, 12)],
])('formats a relative time as %p', (expected, date) => {
  expect(formatRelativeTime(date.toISOString(), NOW)).toBe(expected);
});
