import { deriveScheduleUpdatedAt, listScheduledWeekdays } from '../workoutSchedule';

const LAST_MONTH = new Date('2026-02-01T12:00:00').toISOString();
const WEDNESDAY = new Date('2026-03-04T12:00:00').toISOString();
const FRIDAY = new Date('2026-03-06T12:00:00').toISOString();

describe('listScheduledWeekdays', () => {
  test('days before the last change of the weekdays are excluded', () => {
    const schedule = {
      scheduledWeekdays: [1, 3, 7],
      scheduleUpdatedAt: WEDNESDAY,
      updatedAt: FRIDAY,
    };

    expect(listScheduledWeekdays([schedule], new Date(FRIDAY))).toEqual([3, 7]);
  });

  test('a schedule without scheduleUpdatedAt counts from updatedAt', () => {
    const schedule = { scheduledWeekdays: [1, 3, 7], updatedAt: WEDNESDAY };

    expect(listScheduledWeekdays([schedule], new Date(FRIDAY))).toEqual([3, 7]);
  });
});

describe('deriveScheduleUpdatedAt', () => {
  const stored = { scheduledWeekdays: [1], scheduleUpdatedAt: LAST_MONTH, updatedAt: WEDNESDAY };
  const edited = { ...stored, updatedAt: FRIDAY };

  test('the same weekdays keep the stored value', () => {
    expect(deriveScheduleUpdatedAt(edited, stored)).toBe(LAST_MONTH);
  });

  test('the same weekdays keep updatedAt of a stored schedule without the value', () => {
    const storedWithoutValue = { scheduledWeekdays: [1], updatedAt: WEDNESDAY };

    expect(deriveScheduleUpdatedAt(edited, storedWithoutValue)).toBe(WEDNESDAY);
  });

  test('other weekdays take the time of the edit', () => {
    expect(deriveScheduleUpdatedAt({ ...edited, scheduledWeekdays: [1, 4] }, stored)).toBe(FRIDAY);
  });

  test('a new schedule takes the time of the edit', () => {
    expect(deriveScheduleUpdatedAt(edited, undefined)).toBe(FRIDAY);
  });

  test('a schedule without weekdays has no value', () => {
    expect(deriveScheduleUpdatedAt({ ...edited, scheduledWeekdays: [] }, stored)).toBeUndefined();
  });
});
