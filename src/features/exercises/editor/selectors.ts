import type { ExerciseSummary } from '../../../api/generated';
import { findMatchingExercise } from '../../../domain/exerciseMatching';
import type { RootState } from '../../../store/types';
import { selectCustomExercises, selectIsExerciseInUse } from '../../../sync/selectors';
import { selectHasAllRecords } from '../../../sync/syncSlice';
import { selectActiveDraft } from '../../sessions/activeSessionSlice';
import { selectCatalogueExercises } from '../catalogueSlice';

/**
 * Returns why the measurement type of a saved exercise cannot change, in the user's words, or null
 * if it can. Sets and targets store no type, so a change would give their values another meaning.
 */
export function selectMeasurementLockReason(state: RootState, exerciseId: string): string | null {
  const isBeingLogged = selectActiveDraft(state)?.exercises.some(
    (exercise) => exercise.exerciseId === exerciseId,
  );
  if (isBeingLogged || selectIsExerciseInUse(state, exerciseId)) {
    return 'Your sessions or workouts use this exercise, so what you log can’t change. To log it another way, create a new exercise.';
  }
  return selectHasAllRecords(state) ? null : 'You can change what you log once your history loads.';
}

/** Returns true if the picker offers another exercise with this name and measurement type. */
export function selectIsDuplicate(state: RootState, exercise: ExerciseSummary): boolean {
  const others = [
    ...selectCatalogueExercises(state),
    ...selectCustomExercises(state).filter(({ id, archived }) => !archived && id !== exercise.id),
  ];
  return findMatchingExercise(exercise, new Map(others.map((other) => [other.id, other]))) !== null;
}
