import type { MeasurementType } from '../../api/generated';
import { calculateSetEstimatedMax, MAX_ESTIMATED_REPS } from '../../domain/estimatedMax';
import { isWeightFarAboveHistory } from '../../domain/exerciseBests';
import { getLiftedWeightKg, type SetValues } from '../../domain/sets';

interface OutlierRule {
  /** The rule flags no set with fewer reps. */
  minReps?: number;
  getValue(set: SetValues, measurementType: MeasurementType): number | null;
  /** `reference` is the highest plausible value so far, or null if there is no history. */
  isOutlier(value: number, reference: number | null): boolean;
}

const REPS_OUTLIER_RATIO = 3;
const REPS_OUTLIER_MARGIN = 20;

const WEIGHT_RULE: OutlierRule = {
  getValue: getLiftedWeightKg,
  isOutlier: isWeightFarAboveHistory,
};

/** Detects mistyped reps at a usual weight. */
const ESTIMATE_RULE: OutlierRule = {
  minReps: 20,
  getValue: ({ weightKg, reps }, measurementType) =>
    calculateSetEstimatedMax(
      { weightKg, reps: Math.min(reps ?? 0, MAX_ESTIMATED_REPS) },
      measurementType,
    ),
  isOutlier: (value, reference) => reference !== null && isWeightFarAboveHistory(value, reference),
};

const BODYWEIGHT_REPS_RULE: OutlierRule = {
  getValue: (set, measurementType) => (measurementType === 'bodyweight_reps' ? set.reps : null),
  isOutlier: (value, reference) =>
    reference !== null &&
    value > Math.max(reference * REPS_OUTLIER_RATIO, reference + REPS_OUTLIER_MARGIN),
};

function sortPositiveValues(values: readonly number[]): number[] {
  return values.filter((value) => value > 0).sort((first, second) => first - second);
}

/**
 * Returns the lowest implausible value, or infinity. The search ascends from the stored best or
 * the median session best to the first gap, so a typo that is repeated does not justify itself.
 */
function findThreshold(
  rule: OutlierRule,
  valuesBySession: readonly number[][],
  storedValues: readonly number[],
): number {
  const sessionBests = sortPositiveValues(valuesBySession.map((values) => Math.max(0, ...values)));
  // The best session is never its own reference, so a single session has no median.
  const medianIndex = Math.min(Math.floor(sessionBests.length / 2), sessionBests.length - 2);
  const storedBest = storedValues.reduce((best, value) => Math.max(best, value), 0);
  let reference = Math.max(storedBest, sessionBests[medianIndex] ?? 0) || null;

  for (const value of sortPositiveValues([...new Set(valuesBySession.flat())])) {
    if (rule.isOutlier(value, reference)) {
      return value;
    }
    reference &&= Math.max(reference, value);
  }
  return Infinity;
}

/** Returns the imported sets of one exercise that are far above its other and its stored sets. */
export function findOutlierSets<ImportedSet extends SetValues>(
  setsBySession: readonly (readonly ImportedSet[])[],
  storedSets: readonly SetValues[],
  measurementType: MeasurementType,
): ImportedSet[] {
  const predicates = [WEIGHT_RULE, ESTIMATE_RULE, BODYWEIGHT_REPS_RULE].map((rule) => {
    const getValue = (set: SetValues): number => rule.getValue(set, measurementType) ?? 0;
    const valuesBySession = setsBySession.map((sets) => sets.map(getValue));
    const threshold = findThreshold(rule, valuesBySession, storedSets.map(getValue));
    return (set: SetValues) => (set.reps ?? 0) >= (rule.minReps ?? 0) && getValue(set) >= threshold;
  });
  return setsBySession.flat().filter((set) => predicates.some((isOutlier) => isOutlier(set)));
}
