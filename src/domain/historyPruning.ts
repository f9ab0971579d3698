import type { ProgressMetric, SetLog } from '../api/generated';
import type { ExerciseHistory, ExerciseHistoryEntry } from './exerciseHistory';
import { getMetricValue } from './progressMetric';
import { isWorkingSet } from './sets';

/** The metrics in which two sets of the same weight can differ. */
const COMPARED_METRICS: readonly ProgressMetric[] = [
  'reps',
  'estimated_max',
  'duration',
  'distance',
];

function isDominatedBy(set: SetLog, other: SetLog): boolean {
  return COMPARED_METRICS.every(
    (metric) => (getMetricValue(set, metric) ?? 0) <= (getMetricValue(other, metric) ?? 0),
  );
}

/** Prunes the history of one exercise, as `pruneExerciseHistory` describes. */
export function pruneEntries(entries: readonly ExerciseHistoryEntry[]): ExerciseHistoryEntry[] {
  const keptEntries = new Set<ExerciseHistoryEntry>();
  const keptSetsByWeight = new Map<number | null, SetLog[]>();
  for (const entry of [...entries].reverse()) {
    for (const set of entry.sets) {
      const keptSets = keptSetsByWeight.get(set.weightKg) ?? [];
      if (isWorkingSet(set) && !keptSets.some((other) => isDominatedBy(set, other))) {
        keptSetsByWeight.set(set.weightKg, [set, ...keptSets]);
        keptEntries.add(entry);
      }
    }
  }
  return [...keptEntries].reverse();
}

/**
 * Drops each entry in which no working set exceeds the earlier sets of the same weight.
 * The size of the result depends on the number of improvements, not of sessions. For a session of
 * `history`, `detectSessionPersonalBests` gives the same result on it, within the weight tolerance.
 */
export function pruneExerciseHistory(history: ExerciseHistory): ExerciseHistory {
  return new Map(
    Array.from(history, ([exerciseId, entries]) => [exerciseId, pruneEntries(entries)]),
  );
}
