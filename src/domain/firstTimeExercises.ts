import type { Session } from '../api/generated';
import { groupDoneSetsByExercise, hasEntryBefore, type ExerciseHistory } from './exerciseHistory';

/** Lists the exercises that have a done set in `session` and in no earlier session. */
export function listFirstTimeExerciseIds(session: Session, history: ExerciseHistory): string[] {
  return [...groupDoneSetsByExercise(session.exercises).keys()].filter(
    (exerciseId) => !hasEntryBefore(history, exerciseId, session),
  );
}
