import type { MeasurementType, ProgressMetric, SetLog } from '../api/generated';
import { calculateSetEstimatedMax } from './estimatedMax';
import type { SetValues } from './sets';
import { roundToStoredPrecision, WEIGHT_TOLERANCE_KG } from './weight';

export interface BestSet {
  set: SetLog;
  /** In kg, reps, seconds or meters, by metric. */
  value: number;
}

const METRICS: Record<MeasurementType, { preferred: ProgressMetric; fallback: ProgressMetric }> = {
  weight_reps: { preferred: 'estimated_max', fallback: 'reps' },
  bodyweight_reps: { preferred: 'reps', fallback: 'reps' },
  assisted_reps: { preferred: 'assistance', fallback: 'reps' },
  duration: { preferred: 'duration', fallback: 'duration' },
  distance_duration: { preferred: 'distance', fallback: 'duration' },
};

/** The largest gain that is attributed to unit conversion instead of progress. */
const TOLERANCES: Record<ProgressMetric, number> = {
  // An estimate is at most twice its weight.
  estimated_max: 2 * WEIGHT_TOLERANCE_KG,
  assistance: WEIGHT_TOLERANCE_KG,
  reps: 0,
  duration: 0,
  // Rounding a distance to 0.001 mi changes it by up to 0.81 m.
  distance: 0.81,
};

/** Returns the value of `set` in kg, reps, seconds or meters, or null if it has none. */
export function getMetricValue(set: SetValues, metric: ProgressMetric): number | null {
  switch (metric) {
    case 'estimated_max':
      return calculateSetEstimatedMax(set, 'weight_reps');
    case 'reps':
      return set.reps;
    case 'assistance':
      return set.weightKg;
    case 'duration':
      return set.durationSec;
    case 'distance':
      return set.distanceMeters;
  }
}

/** Returns the metric that the graph plots: the preferred one if any set has a value for it. */
export function getProgressMetric(
  entries: readonly { sets: readonly SetValues[] }[],
  measurementType: MeasurementType,
): ProgressMetric {
  const { preferred, fallback } = METRICS[measurementType];
  const hasPreferredValue = entries.some(({ sets }) =>
    sets.some((set) => getMetricValue(set, preferred) !== null),
  );
  return hasPreferredValue ? preferred : fallback;
}

/** `gain` is the later value minus the earlier one. Assistance improves by decreasing. */
export function isImprovement(gain: number, metric: ProgressMetric): boolean {
  return roundToStoredPrecision(metric === 'assistance' ? -gain : gain) > TOLERANCES[metric];
}

/** Returns the first of the best done sets, or null if no done set has a value for `metric`. */
export function findBestSet(sets: readonly SetLog[], metric: ProgressMetric): BestSet | null {
  let best: BestSet | null = null;
  for (const set of sets) {
    const value = set.done ? getMetricValue(set, metric) : null;
    if (value !== null && (best === null || isImprovement(value - best.value, metric))) {
      best = { set, value };
    }
  }
  return best;
}
