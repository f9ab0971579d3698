import type { ExerciseSummary } from '../api/generated';
import { normalizeName } from './names';

type MatchableExercise = Pick<ExerciseSummary, 'id' | 'name' | 'measurementType'> & {
  sourceExerciseId?: string | null;
};

/**
 * Finds the viewer's equivalent of another user's `exercise`: the one with the same id, else a copy
 * of it, else one with the same normalized name and measurement type.
 */
export function findMatchingExercise<Candidate extends MatchableExercise>(
  exercise: MatchableExercise,
  viewerExercisesById: ReadonlyMap<string, Candidate>,
): Candidate | null {
  const sameExercise = viewerExercisesById.get(exercise.id);
  if (sameExercise) return sameExercise;

  const candidates = [...viewerExercisesById.values()];
  const copy = candidates.find((candidate) => candidate.sourceExerciseId === exercise.id);
  if (copy) return copy;

  const normalizedName = normalizeName(exercise.name);
  if (normalizedName === '') return null;
  const nameMatch = candidates.find(
    ({ name, measurementType }) =>
      measurementType === exercise.measurementType && normalizeName(name) === normalizedName,
  );
  return nameMatch ?? null;
}
