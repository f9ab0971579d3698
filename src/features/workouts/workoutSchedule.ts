import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setISODay } from 'date-fns/setISODay';

import type { Workout } from '../../api/generated';

/**
 * Lists the ISO weekdays that `workouts` schedule in the week of `now`. Days before a workout's
 * last edit are excluded, because its schedule may not have contained them at the time.
 */
export function listScheduledWeekdays(
  workouts: readonly Pick<Workout, 'scheduledWeekdays' | 'updatedAt'>[],
  now: Date,
): number[] {
  return workouts.flatMap(({ scheduledWeekdays, updatedAt }) =>
    scheduledWeekdays.filter(
      (weekday) => differenceInCalendarDays(setISODay(now, weekday), updatedAt) >= 0,
    ),
  );
}
