import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ClientSummary } from '../../api/generated';
import {
  formatRelativeDay,
  getSessionDate,
  getUtcOffsetMinutes,
  parseCalendarDate,
} from '../../domain/dates';
import { filterSessionsByPeriod, getWeekPeriod } from '../../domain/periods';
import { summarizeWeek, type WeekSummary } from '../../domain/streaks';
import { listScheduledWeekdays } from '../../domain/workoutSchedule';
import { formatWeekdays } from '../../domain/workoutText';

const MAX_INACTIVE_DAYS = 7;

export interface ClientStatus {
  summary: ClientSummary;
  /** The current time, shifted so that its local fields are those of the client's time zone. */
  localNow: Date;
  week: WeekSummary;
  hasAssignment: boolean;
  /** The scheduled days of this week, or the done days if there are more of those. */
  targetDayCount: number;
  /** The missed days of this week, less the unscheduled days on which the client trained. */
  overdueDayCount: number;
  /** The days since the last session, or since the link started if there is no session. */
  inactiveDayCount: number;
  /** The distinct exercises with a personal best this week. */
  personalBestExerciseNames: string[];
}

/** The client's time zone is that of their last session, or else that of this device. */
export function getClientStatus(summary: ClientSummary, now: Date): ClientStatus {
  const { recentSessions, schedules, joinedAt } = summary;
  const [lastSession] = recentSessions;

  function toClientTime(time: Date | string): Date {
    const deviceOffset = getUtcOffsetMinutes(new Date(time));
    return addMinutes(time, (lastSession?.utcOffsetMinutes ?? deviceOffset) - deviceOffset);
  }

  const localNow = toClientTime(now);
  const localSchedules = schedules.map(({ scheduledWeekdays, updatedAt }) => ({
    scheduledWeekdays,
    updatedAt: toClientTime(updatedAt).toISOString(),
  }));
  const scheduledWeekdays = new Set(listScheduledWeekdays(localSchedules, localNow));
  const week = summarizeWeek(recentSessions, [...scheduledWeekdays], localNow);
  const extraWeekdays = week.doneWeekdays.filter((weekday) => !scheduledWeekdays.has(weekday));
  const lastActiveDay = lastSession ? parseCalendarDate(getSessionDate(lastSession)) : joinedAt;
  const exerciseNames = filterSessionsByPeriod(recentSessions, getWeekPeriod(localNow)).flatMap(
    (session) => session.personalBestExerciseNames,
  );
  return {
    summary,
    localNow,
    week,
    hasAssignment: schedules.length > 0,
    targetDayCount: Math.max(scheduledWeekdays.size, week.doneWeekdays.length),
    overdueDayCount: Math.max(week.missedWeekdays.length - extraWeekdays.length, 0),
    inactiveDayCount: differenceInCalendarDays(localNow, lastActiveDay),
    personalBestExerciseNames: [...new Set(exerciseNames)],
  };
}

function isInactive({ inactiveDayCount }: ClientStatus): boolean {
  return inactiveDayCount > MAX_INACTIVE_DAYS;
}

function getInactivityRank(status: ClientStatus): number {
  return isInactive(status) ? status.inactiveDayCount : 0;
}

/**
 * Orders inactive clients first, then those with overdue days, then those with no assignment. Ties
 * keep the order of `clients`.
 */
export function listClientStatuses(clients: readonly ClientSummary[], now: Date): ClientStatus[] {
  return clients
    .map((summary) => getClientStatus(summary, now))
    .sort(
      (first, second) =>
        getInactivityRank(second) - getInactivityRank(first) ||
        second.overdueDayCount - first.overdueDayCount ||
        Number(first.hasAssignment) - Number(second.hasAssignment),
    );
}

/** Returns why the client needs attention, or null if they do not. */
export function formatAttentionReason(status: ClientStatus): string | null {
  if (isInactive(status)) return `No session for ${status.inactiveDayCount} days`;
  if (status.overdueDayCount > 0) return `Missed ${formatWeekdays(status.week.missedWeekdays)}`;
  return null;
}

export function formatLastSession({ summary, localNow }: ClientStatus): string {
  const [session] = summary.recentSessions;
  if (!session) return 'No sessions yet';
  return `${formatRelativeDay(getSessionDate(session), localNow)} · ${session.title}`;
}

export function formatPersonalBests({
  personalBestExerciseNames: names,
}: ClientStatus): string | null {
  if (names.length === 0) return null;
  return names.length === 1 ? `${names[0]} record` : `${names.length} new records`;
}
