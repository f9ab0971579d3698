import type { Session } from '../api/generated';
import {
  groupDoneSetsByExercise,
  listEntriesBefore,
  type ExerciseHistory,
} from './exerciseHistory';

/** Lists the exercises that have a done set in `session` and in no earlier session. */
export function listFirstTimeExerciseIds(session: Session, history: ExerciseHistory): string[] {
  return [...groupDoneSetsByExercise(session.exercises).keys()].filter(
    (exerciseId) => listEntriesBefore(history, exerciseId, session).length === 0,
  );
}
