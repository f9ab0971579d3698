import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';

import { getSessionDate, getUtcOffsetMinutes, parseCalendarDate } from './dates';
import { filterSessionsByPeriod, getWeekPeriod, type DatedSession } from './periods';

/** Weekdays are ISO numbers in ascending order: 1 is Monday. */
export interface WeekSummary {
  sessionCount: number;
  doneWeekdays: number[];
  /** Scheduled for today or later, and not done. */
  plannedWeekdays: number[];
  /** Scheduled before today, and not done. */
  missedWeekdays: number[];
  todayWeekday: number;
}

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);

/** Numbers the local weeks consecutively. A week starts on Monday. */
function getWeekIndex(timestampMs: number, utcOffsetMinutes: number): number {
  const localTimeMs = timestampMs + utcOffsetMinutes * millisecondsInMinute;
  return Math.floor((localTimeMs - FIRST_MONDAY_MS) / millisecondsInWeek);
}

/**
 * Counts the consecutive weeks with a session, up to the week of `now`. That week is incomplete,
 * so it does not end the streak if it has no session.
 */
export function calculateWeeklyStreak(sessions: readonly DatedSession[], now: Date): number {
  const weekIndexes = new Set(
    sessions.map((session) =>
      getWeekIndex(Date.parse(session.startedAt), session.utcOffsetMinutes),
    ),
  );
  const currentIndex = getWeekIndex(now.getTime(), getUtcOffsetMinutes(now));
  const lastIndex = weekIndexes.has(currentIndex) ? currentIndex : currentIndex - 1;

  let weekCount = 0;
  while (weekIndexes.has(lastIndex - weekCount)) weekCount += 1;
  return weekCount;
}

/** Summarizes the week of `now`. `scheduledWeekdays` may contain duplicates. */
export function summarizeWeek(
  sessions: readonly DatedSession[],
  scheduledWeekdays: readonly number[],
  now: Date,
): WeekSummary {
  const todayWeekday = getISODay(now);
  const sessionWeekdays = filterSessionsByPeriod(sessions, getWeekPeriod(now)).map((session) =>
    getISODay(parseCalendarDate(getSessionDate(session))),
  );
  const remainingWeekdays = ISO_WEEKDAYS.filter(
    (weekday) => scheduledWeekdays.includes(weekday) && !sessionWeekdays.includes(weekday),
  );
  return {
    sessionCount: sessionWeekdays.length,
    doneWeekdays: ISO_WEEKDAYS.filter((weekday) => sessionWeekdays.includes(weekday)),
    plannedWeekdays: remainingWeekdays.filter((weekday) => weekday >= todayWeekday),
    missedWeekdays: remainingWeekdays.filter((weekday) => weekday < todayWeekday),
    todayWeekday,
  };
}
