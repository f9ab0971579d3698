import { subMonths } from 'date-fns/subMonths';

import type { GraphRange, MeasurementType, ProgressMetric, Session } from '../api/generated';
import { getSessionDate, toCalendarDate } from './dates';
import type { ExerciseHistoryEntry } from './exerciseHistory';
import { findBestSet, getProgressMetric, type BestSet } from './progressMetric';

export interface SessionBest extends BestSet {
  session: Session;
  /** The start of `session`, in milliseconds since the Unix epoch. */
  timestampMs: number;
}

export interface ProgressGraph {
  metric: ProgressMetric;
  /** One point per session, oldest first. */
  points: SessionBest[];
  /** The last value minus the first, or null with fewer than 2 points. */
  gain: number | null;
}

const RANGE_MONTHS = { one_month: 1, three_months: 3, one_year: 12 } as const;

/** Lists the best set of each entry that has a value for `metric`, in the order of `entries`. */
export function listSessionBests(
  entries: readonly ExerciseHistoryEntry[],
  metric: ProgressMetric,
): SessionBest[] {
  return entries.flatMap(({ session, sets }) => {
    const best = findBestSet(sets, metric);
    return best ? { ...best, session, timestampMs: Date.parse(session.startedAt) } : [];
  });
}

export function getRangeStart(range: keyof typeof RANGE_MONTHS, now: Date): Date {
  return subMonths(now, RANGE_MONTHS[range]);
}

function filterEntriesByRange(
  entries: readonly ExerciseHistoryEntry[],
  range: GraphRange,
  now: Date,
): readonly ExerciseHistoryEntry[] {
  if (range === 'all_time') return entries;
  const firstDate = toCalendarDate(getRangeStart(range, now));
  return entries.filter(({ session }) => getSessionDate(session) >= firstDate);
}

/** `entries` is the whole history of one exercise, newest first, so every range has one metric. */
export function buildProgressGraph(
  entries: readonly ExerciseHistoryEntry[],
  measurementType: MeasurementType,
  range: GraphRange,
  now: Date,
): ProgressGraph {
  const metric = getProgressMetric(entries, measurementType);
  const points = listSessionBests(filterEntriesByRange(entries, range, now), metric).reverse();
  const first = points[0];
  const last = points[points.length - 1];
  return {
    metric,
    points,
    gain: first && last && first !== last ? last.value - first.value : null,
  };
}
