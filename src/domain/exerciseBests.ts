import type { MeasurementType, ProgressMetric, SetLog } from '../api/generated';
import { listEntrySets, type ExerciseHistoryEntry } from './exerciseHistory';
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

type RepsSet = SetLog & { reps: number };

/** Wider than the weight tolerance, so equal weights are in the same or adjacent buckets. */
const WEIGHT_BUCKET_KG = 0.1;

const OUTLIER_RATIO = 1.5;
const OUTLIER_MARGIN_KG = 20;
const OUTLIER_WITHOUT_HISTORY_KG = 400;

function getWeightBucket(weightKg: number): number {
  return Math.round(weightKg / WEIGHT_BUCKET_KG);
}

function hasReps(set: SetLog): set is RepsSet {
  return set.reps !== null;
}

/** Returns the first set with the most reps at each exact weight. */
function listMostRepsSets(sets: readonly SetLog[]): RepsSet[] {
  const setsByWeight = new Map<number, RepsSet>();
  for (const set of sets) {
    if (!hasReps(set)) continue;
    const weightKg = set.weightKg ?? 0;
    const best = setsByWeight.get(weightKg);
    if (!best || set.reps > best.reps) setsByWeight.set(weightKg, set);
  }
  return [...setsByWeight.values()];
}

/** Summarizes the working sets of `entries`. Returns null if there are none. */
export function summarizeExerciseBests(
  entries: readonly ExerciseHistoryEntry[],
  measurementType: MeasurementType,
): ExerciseBests | null {
  const sets = listEntrySets(entries).filter(isWorkingSet);
  if (sets.length === 0) return null;

  let heaviestWeightKg: number | null = null;
  const repsByWeightBucket = new Map<number, Map<number, number>>();
  for (const set of listMostRepsSets(sets)) {
    const liftedWeightKg = getLiftedWeightKg(set, measurementType);
    if (liftedWeightKg !== null) heaviestWeightKg = Math.max(heaviestWeightKg ?? 0, liftedWeightKg);

    const weightKg = set.weightKg ?? 0;
    const bucket = getWeightBucket(weightKg);
    const repsByWeight = repsByWeightBucket.get(bucket) ?? new Map<number, number>();
    repsByWeightBucket.set(bucket, repsByWeight.set(weightKg, set.reps));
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
