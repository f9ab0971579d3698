import type { ExerciseSummary } from '../../api/generated';

/** `exercise` is undefined if a session was pulled before the exercise that it references. */
export function getExerciseName(exercise: ExerciseSummary | undefined): string {
  return exercise?.name ?? 'Unknown exercise';
}
