import type {
  ExerciseSummary,
  MeasurementType,
  MuscleGroup,
  WeightUnit,
  WorkoutItem,
} from '../../api/generated';
import { formatDuration } from '../../domain/duration';
import type { ExercisesById } from '../../domain/exercises';
import { formatWeight } from '../../domain/weight';
import { formatItemTarget } from '../../domain/workoutText';

const WEIGHT_SUFFIXES: Partial<Record<MeasurementType, string>> = {
  bodyweight_reps: ' added',
  assisted_reps: ' assist',
};

export type ItemExercise = Pick<
  ExerciseSummary,
  'name' | 'muscleGroup' | 'measurementType' | 'mediaIds'
>;

/** Falls back to a placeholder, because a pull can deliver a workout before its custom exercise. */
export function getItemExercise(item: WorkoutItem, exercisesById: ExercisesById): ItemExercise {
  return (
    exercisesById.get(item.exerciseId) ?? {
      name: 'Unknown exercise',
      muscleGroup: 'full_body',
      measurementType: item.targetDurationSec === null ? 'weight_reps' : 'duration',
      mediaIds: [],
    }
  );
}

/** Returns the muscle group with the most target sets. A tie goes to the earlier one. */
export function getMainMuscleGroup(
  items: readonly WorkoutItem[],
  exercisesById: ExercisesById,
): MuscleGroup {
  const setCounts = new Map<MuscleGroup, number>();
  for (const { exerciseId, targetSets } of items) {
    const muscleGroup = exercisesById.get(exerciseId)?.muscleGroup;
    if (muscleGroup) {
      setCounts.set(muscleGroup, (setCounts.get(muscleGroup) ?? 0) + targetSets);
    }
  }
  const maxSetCount = Math.max(...setCounts.values());
  return [...setCounts.keys()].find((group) => setCounts.get(group) === maxSetCount) ?? 'full_body';
}

/** Formats the targets of `item`: "3 × 5", "3 × 5 · 80 kg" or "3 × 8 · 10 kg added". */
export function formatTargetWithWeight(
  item: WorkoutItem,
  measurementType: MeasurementType,
  unit: WeightUnit,
): string {
  if (item.targetWeightKg === null) {
    return formatItemTarget(item);
  }
  const weight = formatWeight(item.targetWeightKg, item.enteredUnit, unit);
  return `${formatItemTarget(item)} · ${weight}${WEIGHT_SUFFIXES[measurementType] ?? ''}`;
}

export function formatRest(restSec: number): string {
  return restSec === 0 ? 'Off' : formatDuration(restSec);
}
