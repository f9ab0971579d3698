import type { Workout } from '../../api/generated';

/** Returns "Saved from @nadia" or "Source unavailable" for a saved copy, and otherwise null. */
export function formatWorkoutSource(workout: Workout): string | null {
  if (workout.sourceWorkoutId === null && workout.sourcePostId === null) {
    return null;
  }
  return workout.sourceAuthorHandle === null
    ? 'Source unavailable'
    : `Saved from @${workout.sourceAuthorHandle}`;
}
