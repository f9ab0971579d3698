import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setISODay } from 'date-fns/setISODay';

import type { Workout } from '../api/generated';

type Schedule = Pick<Workout, 'scheduledWeekdays' | 'scheduleUpdatedAt' | 'updatedAt'>;

function getScheduleUpdatedAt(schedule: Schedule): string {
  return schedule.scheduleUpdatedAt ?? schedule.updatedAt;
}

/**
 * Lists the ISO weekdays that `schedules` contain in the week of `now`. Days before the last change
 * of a schedule's weekdays are excluded, because it may not have contained them at the time.
 */
export function listScheduledWeekdays(schedules: readonly Schedule[], now: Date): number[] {
  return schedules.flatMap((schedule) =>
    schedule.scheduledWeekdays.filter(
      (weekday) =>
        differenceInCalendarDays(setISODay(now, weekday), getScheduleUpdatedAt(schedule)) >= 0,
    ),
  );
}

/** Returns the `scheduleUpdatedAt` of `edited`, which replaces `stored`. Weekdays are ascending. */
export function deriveScheduleUpdatedAt(
  edited: Schedule,
  stored: Schedule | undefined,
): string | undefined {
  if (edited.scheduledWeekdays.length === 0) {
    return undefined;
  }
  return stored?.scheduledWeekdays.join() === edited.scheduledWeekdays.join()
    ? getScheduleUpdatedAt(stored)
    : edited.updatedAt;
}
