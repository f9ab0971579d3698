import { format } from 'date-fns/format';

import { type CalendarDate, parseCalendarDate } from '../../domain/dates';
import { formatQuantity } from '../../domain/numbers';

/** A file holds either sessions or body weights. */
export function formatRecordCount(
  count: number,
  { sessions }: { sessions: readonly unknown[] },
): string {
  return formatQuantity(count, sessions.length > 0 ? 'session' : 'body weight');
}

export function formatShortDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'd MMM yyyy');
}

/** Formats the span of `dates`, in any order: "30 Dec 2020 – 4 Jun 2021". */
export function formatDateRange(dates: readonly CalendarDate[]): string {
  const sortedDates = [...dates].sort();
  const bounds = new Set([...sortedDates.slice(0, 1), ...sortedDates.slice(-1)]);
  return [...bounds].map(formatShortDate).join(' – ');
}
