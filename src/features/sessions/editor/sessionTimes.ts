import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

import type { Session, SessionExercise } from '../../../api/generated';
import { formatSessionTime, getSessionDate, getUtcOffsetMinutes } from '../../../domain/dates';

type SessionStartTime = Pick<Session, 'startedAt' | 'utcOffsetMinutes'>;

/** Returns the date whose local fields on this device are those at which `session` was logged. */
export function getPickerStart(session: SessionStartTime): Date {
  return parseISO(`${getSessionDate(session)}T${formatSessionTime(session)}`);
}

export function createStartTime(pickerStart: Date): SessionStartTime {
  return {
    startedAt: pickerStart.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(pickerStart),
  };
}

/** Rounded to whole minutes, and at least 1. */
export function getDurationMinutes({ startedAt, endedAt }: Session): number {
  return Math.max(1, differenceInMinutes(endedAt, startedAt, { roundingMethod: 'round' }));
}

/**
 * Moves the end of `original` and the completion times of `exercises` along with its start. The
 * exact duration is kept if `durationMinutes` is unchanged.
 */
export function shiftSessionTimes(
  original: Session,
  startedAt: string,
  durationMinutes: number,
  exercises: readonly SessionExercise[],
): Pick<Session, 'endedAt' | 'exercises'> {
  const offsetMs = Date.parse(startedAt) - Date.parse(original.startedAt);
  const shiftTimestamp = (timestamp: string): string =>
    addMilliseconds(timestamp, offsetMs).toISOString();

  return {
    endedAt:
      durationMinutes === getDurationMinutes(original)
        ? shiftTimestamp(original.endedAt)
        : addMinutes(startedAt, durationMinutes).toISOString(),
    exercises: exercises.map((exercise) => ({
      ...exercise,
      sets: exercise.sets.map((set) => ({
        ...set,
        completedAt: set.completedAt && shiftTimestamp(set.completedAt),
      })),
    })),
  };
}
