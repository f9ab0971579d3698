import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { Session } from '../api/generated';

/** A day with no time zone, as "YYYY-MM-DD". String order is chronological order. */
export type CalendarDate = string;

type SessionTime = Pick<Session, 'startedAt' | 'utcOffsetMinutes'>;

/** Returns the day on which `date` falls in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the start of the day in the device's time zone, where `new Date` would use UTC. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

/** Returns the device's offset at `date`, positive east of UTC. */
export function getUtcOffsetMinutes(date: Date): number {
  // Negation would give -0 in UTC.
  return 0 - date.getTimezoneOffset();
}

/** Returns an ISO string whose date and time fields are local to where `session` was logged. */
function getLocalStart(session: SessionTime): string {
  return addMinutes(session.startedAt, session.utcOffsetMinutes).toISOString();
}

/** Returns the local day on which `session` started, whatever the device's time zone is now. */
export function getSessionDate(session: SessionTime): CalendarDate {
  return getLocalStart(session).slice(0, 10);
}

/** Formats the local time at which `session` started: "18:05". */
export function formatSessionTime(session: SessionTime): string {
  return getLocalStart(session).slice(11, 16);
}

/** Formats a day as "8 January", with the year if it differs from that of `now`. */
export function formatCalendarDate(calendarDate: CalendarDate, now: Date): string {
  const date = parseCalendarDate(calendarDate);
  return format(date, isSameYear(date, now) ? 'd MMMM' : 'd MMMM yyyy');
}

/** Formats a day as "Friday 8 January", with the year if it differs from that of `now`. */
export function formatDateWithWeekday(calendarDate: CalendarDate, now: Date): string {
  const weekday = format(parseCalendarDate(calendarDate), 'EEEE');
  return `${weekday} ${formatCalendarDate(calendarDate, now)}`;
}

/** Formats a day as "Today", "Yesterday" or "8 January". */
export function formatRelativeDay(calendarDate: CalendarDate, now: Date): string {
  const dayCount = differenceInCalendarDays(now, parseCalendarDate(calendarDate));
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatCalendarDate(calendarDate, now);
}

/**
 * Formats `timestamp` as "Just now", "5 min ago", "2 h ago", "Yesterday", "3 days ago" or a date.
 * A future `timestamp`, caused by clock skew, is "Just now".
 */
export function formatRelativeTime(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const hourCount = differenceInHours(now, date);
  if (hourCount < 24) return `${hourCount} h ago`;

  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount > 1 && dayCount < 7) return `${dayCount} days ago`;
  return formatRelativeDay(toCalendarDate(date), now);
}
