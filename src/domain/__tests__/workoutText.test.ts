import { formatItemTarget, formatWeekdays, formatWorkoutTotals } from '../workoutText';

test.each([
  [{ targetSets: 3, targetReps: 5, targetDurationSec: null }, '3 × 5'],
  [{ targetSets: 2, targetReps: null, targetDurationSec: 90 }, '2 × 1:30'],
  [{ targetSets: 1, targetReps: null, targetDurationSec: null }, '1 set'],
])('formatItemTarget formats %j as %s', (item, expected) => {
  expect(formatItemTarget(item)).toBe(expected);
});

test('formatWorkoutTotals pluralizes each count', () => {
  expect(formatWorkoutTotals({ exerciseCount: 1, setCount: 3 })).toBe('1 exercise · 3 sets');
});

test.each([
  [[1, 7], 'Mon, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('formatWeekdays formats %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
