import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Session } from '../api/generated';
import { getSessionDate, parseCalendarDate, toCalendarDate, type CalendarDate } from './dates';

export type DatedSession = Pick<Session, 'startedAt' | 'utcOffsetMinutes'>;

/** A range of days. Both bounds are inclusive. */
export interface Period {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

/** Returns the week, Monday to Sunday, that contains `date`. */
export function getWeekPeriod(date: Date): Period {
  return {
    firstDate: toCalendarDate(startOfISOWeek(date)),
    lastDate: toCalendarDate(endOfISOWeek(date)),
  };
}

export function getMonthPeriod(date: Date): Period {
  return {
    firstDate: toCalendarDate(startOfMonth(date)),
    lastDate: toCalendarDate(endOfMonth(date)),
  };
}

function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Returns the sessions whose local day is in the period, in the order of `sessions`. */
export function filterSessionsByPeriod<Candidate extends DatedSession>(
  sessions: readonly Candidate[],
  { firstDate, lastDate }: Period,
): Candidate[] {
  // A UTC offset is less than a day, so string comparison excludes most sessions without parsing.
  const minStartedAt = shiftDate(firstDate, -1);
  const maxStartedAt = shiftDate(lastDate, 2);
  return sessions.filter((session) => {
    if (session.startedAt < minStartedAt || session.startedAt > maxStartedAt) return false;
    const date = getSessionDate(session);
    return date >= firstDate && date <= lastDate;
  });
}

/** `sessions` must be newest first. */
export function hasSessionBefore(sessions: readonly DatedSession[], period: Period): boolean {
  const oldestSession = sessions.at(-1);
  return oldestSession !== undefined && getSessionDate(oldestSession) < period.firstDate;
}
