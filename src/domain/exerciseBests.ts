import type { MeasurementType, ProgressMetric } from '../api/generated';
import type { ExerciseHistoryEntry } from './exerciseHistory';
import { findBestSet, getProgressMetric, type BestSet } from './progressMetric';
import { getLiftedWeightKg, isWorkingSet } from './sets';
import { areWeightsEqual } from './weight';

/** The bests of one exercise. Its size depends on the distinct weights, not on the session count. */
export interface ExerciseBests {
  metric: ProgressMetric;
  metricBest: BestSet | null;
  /** Null if the measurement type has no lifted weight. */
  heaviestWeightKg: number | null;
  /** Most reps by weight in kg, grouped by `getWeightBucket` for lookup within a tolerance. */
  repsByWeightBucket: ReadonlyMap<number, ReadonlyMap<number, number>>;
}

/** Wider than the weight tolerance, so equal weights are in the same or adjacent buckets. */
const WEIGHT_BUCKET_KG = 0.1;

const OUTLIER_RATIO = 1.5;
const OUTLIER_MARGIN_KG = 20;
const OUTLIER_WITHOUT_HISTORY_KG = 400;

function getWeightBucket(weightKg: number): number {
  return Math.round(weightKg / WEIGHT_BUCKET_KG);
}

/** Summarizes the working sets of `entries`. Returns null if there are none. */
export function summarizeExerciseBests(
  entries: readonly ExerciseHistoryEntry[],
  measurementType: MeasurementType,
): ExerciseBests | null {
  const sets = entries.flatMap((entry) => entry.sets.filter(isWorkingSet));
  if (sets.length === 0) return null;

  let heaviestWeightKg: number | null = null;
  const repsByWeightBucket = new Map<number, Map<number, number>>();
  for (const set of sets) {
    if (set.reps === null) continue;
    const liftedWeightKg = getLiftedWeightKg(set, measurementType);
    if (liftedWeightKg !== null) heaviestWeightKg = Math.max(heaviestWeightKg ?? 0, liftedWeightKg);

    const weightKg = set.weightKg ?? 0;
    const bucket = getWeightBucket(weightKg);
    const repsByWeight = repsByWeightBucket.get(bucket) ?? new Map<number, number>();
    repsByWeight.set(weightKg, Math.max(repsByWeight.get(weightKg) ?? 0, set.reps));
    repsByWeightBucket.set(bucket, repsByWeight);
  }

  const metric = getProgressMetric([{ sets }], measurementType);
  return { metric, metricBest: findBestSet(sets, metric), heaviestWeightKg, repsByWeightBucket };
}

/** Returns the most reps at a weight equal to `weightKg`, or null if it was never used. */
export function findMostRepsAtWeight(bests: ExerciseBests, weightKg: number): number | null {
  const bucket = getWeightBucket(weightKg);
  const repCounts = [bucket - 1, bucket, bucket + 1]
    .flatMap((key) => [...(bests.repsByWeightBucket.get(key) ?? [])])
    .filter(([earlierWeightKg]) => areWeightsEqual(earlierWeightKg, weightKg))
    .map(([, reps]) => reps);
  return repCounts.length > 0 ? Math.max(...repCounts) : null;
}

/**
 * Returns true if `weightKg` is a probable typing error: it exceeds `heaviestWeightKg` by both a
 * ratio and a margin, or exceeds a fixed threshold if `heaviestWeightKg` is null.
 */
export function isWeightFarAboveHistory(
  weightKg: number,
  heaviestWeightKg: number | null,
): boolean {
  if (heaviestWeightKg === null) return weightKg > OUTLIER_WITHOUT_HISTORY_KG;
  return (
    weightKg > Math.max(heaviestWeightKg * OUTLIER_RATIO, heaviestWeightKg + OUTLIER_MARGIN_KG)
  );
}
