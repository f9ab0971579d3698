import type {
  ExerciseSummary,
  MeasurementType,
  ProgressMetric,
  SetLog,
  WeightUnit,
} from '../../api/generated';
import { listEntrySets, type ExerciseHistory } from '../../domain/exerciseHistory';
import { findMatchingExercise } from '../../domain/exerciseMatching';
import type { ExercisesById } from '../../domain/exercises';
import { formatMetricValue } from '../../domain/metricText';
import { findBestSet, getProgressMetric, type BestSet } from '../../domain/progressMetric';
import { formatSet } from '../../domain/setText';

export interface MetricBest extends BestSet {
  metric: ProgressMetric;
}

/** The viewer's results in their equivalent of another user's exercise. */
export interface ViewerResults {
  exercise: ExerciseSummary;
  best: MetricBest;
  /** The best set of the latest session. */
  lastSet: SetLog;
}

/** Returns the best of `sets` by the metric that their graph plots. */
export function findMetricBest(
  sets: readonly SetLog[],
  measurementType: MeasurementType,
): MetricBest | null {
  const metric = getProgressMetric([{ sets }], measurementType);
  const best = findBestSet(sets, metric);
  return best && { ...best, metric };
}

/** Returns null if the viewer has no matching exercise, or has never logged it. */
export function findViewerResults(
  authorExercise: ExerciseSummary,
  viewerExercisesById: ExercisesById,
  history: ExerciseHistory,
): ViewerResults | null {
  const exercise = findMatchingExercise(authorExercise, viewerExercisesById);
  if (exercise === null) return null;

  const entries = history.get(exercise.id) ?? [];
  const best = findMetricBest(listEntrySets(entries), exercise.measurementType);
  const lastBest = findMetricBest(entries[0]?.sets ?? [], exercise.measurementType);
  return best && lastBest && { exercise, best, lastSet: lastBest.set };
}

/** Formats `best` as "116.7 kg", "12 reps" or "25 kg assist". */
export function formatMetricBest({ value, metric, set }: MetricBest, unit: WeightUnit): string {
  const text = formatMetricValue(value, metric, unit, set.enteredUnit);
  return metric === 'assistance' ? `${text} assist` : text;
}

export function formatLastSet({ lastSet, exercise }: ViewerResults, unit: WeightUnit): string {
  return `Last: ${formatSet(lastSet, exercise.measurementType, unit)}`;
}
