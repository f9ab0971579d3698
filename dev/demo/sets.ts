import type { ExerciseSummary, SetLog, WorkoutItem } from '../../src/api/generated';
import { calculateSetEstimatedMax } from '../../src/domain/estimatedMax';
import { createSeededId, getSeededFraction } from './seeds';
import { roundToAvailableWeight } from './weights';

const WARMUP_WEIGHT_RATIO = 0.6;
const REPS_PER_WEIGHT_RATIO = 25;
const MAX_FATIGUE_PER_SET = 0.1;

type SetValues = Pick<SetLog, 'setType' | 'weightKg' | 'reps' | 'durationSec'>;

/** Generates the sets of `item`. `progress` is the lifter's strength as a fraction of today's. */
export function generateSets(
  item: WorkoutItem,
  exercise: ExerciseSummary,
  progress: number,
  seed: string,
): SetLog[] {
  const topSet = calculateTopSet(item, exercise, progress);
  const fatigue = getSeededFraction(seed, 'fatigue') * MAX_FATIGUE_PER_SET;
  const workingSets = Array.from({ length: item.targetSets }, (_, index) => ({
    ...topSet,
    reps: topSet.reps && Math.ceil(topSet.reps * (1 - fatigue * index)),
  }));
  return [...listWarmupSets(item, exercise, topSet), ...workingSets].map((values, index) => ({
    ...values,
    id: createSeededId(seed, index),
    index,
    enteredUnit: item.enteredUnit,
    distanceMeters: null,
    rpe: null,
    estMaxKg: calculateSetEstimatedMax(values, exercise.measurementType),
    done: true,
    completedAt: null,
  }));
}

function calculateTopSet(
  item: WorkoutItem,
  exercise: ExerciseSummary,
  progress: number,
): SetValues {
  const { targetWeightKg, targetReps, targetDurationSec, enteredUnit } = item;
  if (targetWeightKg === null || targetReps === null) {
    return {
      setType: 'normal',
      weightKg: null,
      reps: targetReps && Math.round(targetReps * progress ** 2),
      durationSec: targetDurationSec && Math.round(targetDurationSec * progress ** 2),
    };
  }
  if (exercise.measurementType === 'assisted_reps') {
    const assistanceKg = targetWeightKg / progress ** 8;
    const weightKg = roundToAvailableWeight(assistanceKg, exercise.equipment, enteredUnit);
    return { setType: 'normal', weightKg, reps: targetReps, durationSec: null };
  }
  // Reps rise while the weight stays the same, and fall when the next weight is reached.
  const exactWeightKg = targetWeightKg * progress;
  const weightKg = roundToAvailableWeight(exactWeightKg, exercise.equipment, enteredUnit);
  const extraReps = Math.round((exactWeightKg / weightKg - 1) * REPS_PER_WEIGHT_RATIO);
  return {
    setType: 'normal',
    weightKg,
    reps: Math.max(1, targetReps + extraReps),
    durationSec: null,
  };
}

function listWarmupSets(
  item: WorkoutItem,
  { equipment }: ExerciseSummary,
  topSet: SetValues,
): SetValues[] {
  if (item.position > 0 || topSet.weightKg === null) {
    return [];
  }
  const exactWeightKg = topSet.weightKg * WARMUP_WEIGHT_RATIO;
  const weightKg = roundToAvailableWeight(exactWeightKg, equipment, item.enteredUnit);
  return [{ ...topSet, setType: 'warmup', weightKg }];
}
