import type { ExerciseSummary } from '../../api/generated';
import type { ExerciseHistory } from '../../domain/exerciseHistory';
import type { ExercisesById } from '../../domain/exercises';

function isArchived(exercise: ExerciseSummary): boolean {
  return 'archived' in exercise && exercise.archived === true;
}

/** Lists the trained exercises, most recent first, and then the others that are not archived. */
export function listExercisesByRecency(
  history: ExerciseHistory,
  exercisesById: ExercisesById,
): ExerciseSummary[] {
  // `buildExerciseHistory` inserts the keys while it iterates from the newest session.
  const trained = [...history.keys()].flatMap((id) => exercisesById.get(id) ?? []);
  const untrained = [...exercisesById.values()].filter(
    (exercise) => !history.has(exercise.id) && !isArchived(exercise),
  );
  return [...trained, ...untrained];
}
