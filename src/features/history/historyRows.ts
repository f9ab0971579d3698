import { isSameMonth } from 'date-fns/isSameMonth';

import type { Session } from '../../api/generated';
import { getSessionDate } from '../../domain/dates';
import { getMonthPeriod } from '../../domain/periods';

function getMonthKey(session: Session): string {
  return getSessionDate(session).slice(0, 'YYYY-MM'.length);
}

/** Returns true if `session` is the first row of its month. `previous` is the row above it. */
export function isFirstOfMonth(session: Session, previous: Session | undefined): boolean {
  return previous === undefined || getMonthKey(session) !== getMonthKey(previous);
}

/**
 * Lists the sessions of `month` and earlier. `sessions` must be newest first. The current month
 * also lists future sessions, which result from a wrong device clock, so that they can be edited.
 */
export function listSessionsUntilMonth(
  sessions: readonly Session[],
  month: Date,
  today: Date,
): readonly Session[] {
  if (isSameMonth(month, today)) return sessions;
  const { lastDate } = getMonthPeriod(month);
  const firstIndex = sessions.findIndex((session) => getSessionDate(session) <= lastDate);
  return firstIndex === -1 ? [] : sessions.slice(firstIndex);
}
