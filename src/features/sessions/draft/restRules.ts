import type { DraftExercise, SessionDraft, SetLocation } from './sessionDraft';

function countDoneRounds({ sets }: DraftExercise): number {
  return sets.filter((set) => set.done && set.setType !== 'warmup' && set.setType !== 'drop')
    .length;
}

/** Returns true if a later exercise of the superset has not done its set of the current round. */
function isSupersetRoundOpen(
  draft: SessionDraft,
  { exercise, exerciseIndex }: SetLocation,
): boolean {
  if (exercise.supersetGroup === null) return false;
  return draft.exercises
    .slice(exerciseIndex + 1)
    .filter((other) => other.supersetGroup === exercise.supersetGroup)
    .filter((other) => other.sets.some((set) => !set.done))
    .some((other) => countDoneRounds(other) < countDoneRounds(exercise));
}

/**
 * Returns the rest after the set at `location`, which is done in `draft`. It is 0 before a drop
 * set and within a round of a superset.
 */
export function calculateRestSec(
  draft: SessionDraft,
  location: SetLocation,
  defaultRestSec: number,
): number {
  const nextSet = location.exercise.sets[location.setIndex + 1];
  const isDropSetNext = nextSet?.setType === 'drop' && !nextSet.done;
  if (isDropSetNext || isSupersetRoundOpen(draft, location)) return 0;
  return location.exercise.restSec ?? defaultRestSec;
}
