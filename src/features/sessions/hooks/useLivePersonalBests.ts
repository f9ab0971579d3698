import { useStore } from 'react-redux';

import type { PersonalBest, SetLog } from '../../../api/generated';
import type { ExerciseBests } from '../../../domain/exerciseBests';
import type { SessionStart } from '../../../domain/exerciseHistory';
import { detectExercisePersonalBests } from '../../../domain/personalBests';
import { isWorkingSet, type LoggedExercise } from '../../../domain/sets';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectHistoryStatus } from '../../../sync/syncSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectEarlierBests } from '../selectors';

interface LivePersonalBests {
  personalBests: PersonalBest[];
  /** Returns true if `set` holds a personal best once it is done. */
  isPersonalBest: (set: SetLog) => boolean;
}

/** Detects the personal bests of one exercise in the logger. There are none until history loads. */
export function useLivePersonalBests(
  { exerciseId, sets }: LoggedExercise,
  session: SessionStart,
): LivePersonalBests {
  const store = useStore<RootState>();
  const exercise = useAppSelector(selectExercisesById).get(exerciseId);

  function selectBests(state: RootState): ExerciseBests | null {
    const isHistoryLoaded = selectHistoryStatus(state) === 'loaded';
    return isHistoryLoaded ? selectEarlierBests(state, exerciseId, session) : null;
  }

  // Uncached bests read the exercise's whole history, so they are selected only for a done set.
  const bests = useAppSelector((state) => (sets.some(isWorkingSet) ? selectBests(state) : null));

  return {
    personalBests: exercise ? detectExercisePersonalBests(sets, exercise, bests) : [],
    isPersonalBest(set) {
      if (!exercise) return false;
      const candidates = [...sets, { ...set, done: true }];
      return detectExercisePersonalBests(candidates, exercise, selectBests(store.getState())).some(
        ({ setLogId }) => setLogId === set.id,
      );
    },
  };
}
