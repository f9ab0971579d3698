import type { MuscleGroup } from '../api/generated';
import { MUSCLE_GROUP_LABELS, type ExercisesById } from './exercises';

export interface TrainedMuscles {
  primary: MuscleGroup[];
  secondary: MuscleGroup[];
}

/** A workout item or a session exercise. */
interface ExerciseReference {
  exerciseId: string;
}

const LEGS = 'Legs';
const FULL_BODY = 'Full Body';
const MAX_TITLE_REGIONS = 3;

/** Muscle groups that a title names by body region instead of by their own label. */
const TITLE_REGIONS: Partial<Record<MuscleGroup, string>> = {
  lower_back: MUSCLE_GROUP_LABELS.back,
  traps: MUSCLE_GROUP_LABELS.back,
  glutes: LEGS,
  quadriceps: LEGS,
  hamstrings: LEGS,
  adductors: LEGS,
  calves: LEGS,
  full_body: FULL_BODY,
};

/** Lists muscle groups in order of first occurrence. A primary group is never also secondary. */
export function getTrainedMuscles(
  items: readonly ExerciseReference[],
  exercisesById: ExercisesById,
): TrainedMuscles {
  const exercises = items.flatMap((item) => exercisesById.get(item.exerciseId) ?? []);
  const primary = new Set(exercises.map((exercise) => exercise.muscleGroup));
  const secondary = new Set(exercises.flatMap((exercise) => exercise.secondaryMuscles));
  return {
    primary: [...primary],
    secondary: [...secondary].filter((muscleGroup) => !primary.has(muscleGroup)),
  };
}

/** Returns a title such as "Legs", "Back and Biceps" or "Upper Body". */
export function createDefaultTitle(
  items: readonly ExerciseReference[],
  exercisesById: ExercisesById,
): string {
  const { primary } = getTrainedMuscles(items, exercisesById);
  const regions = [
    ...new Set(primary.map((group) => TITLE_REGIONS[group] ?? MUSCLE_GROUP_LABELS[group])),
  ];
  if (regions.includes(FULL_BODY)) return FULL_BODY;
  if (regions.length > MAX_TITLE_REGIONS) return regions.includes(LEGS) ? FULL_BODY : 'Upper Body';

  const lastRegion = regions.pop() ?? 'Workout';
  return regions.length === 0 ? lastRegion : `${regions.join(', ')} and ${lastRegion}`;
}
