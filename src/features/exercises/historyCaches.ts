import { memoizeByEntries } from '../../domain/entryMemoization';
import { summarizeExerciseBests } from '../../domain/exerciseBests';
import { pruneEntries } from '../../domain/historyPruning';
import { addStateListener } from '../../store/listeners';
import type { BackgroundTask, RootState } from '../../store/types';
import { selectHasAllRecords } from '../../sync/syncSlice';
import { selectExercisesById } from './catalogueSlice';
import { selectExerciseHistory } from './historySelectors';

export const getExerciseBests = memoizeByEntries(summarizeExerciseBests);

export const getPrunedEntries = memoizeByEntries(pruneEntries);

function cacheExercise(state: RootState, exerciseId: string): void {
  const entries = selectExerciseHistory(state).get(exerciseId);
  const exercise = selectExercisesById(state).get(exerciseId);
  if (entries && exercise) {
    getExerciseBests(entries, exercise.measurementType);
    getPrunedEntries(entries);
  }
}

/**
 * Fills both caches once all records are in memory, one exercise per task. Completing a set and
 * opening History would otherwise read every earlier set of their exercises.
 */
export function startHistoryCaching(): BackgroundTask {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function cacheNextExercise([exerciseId, ...remainingIds]: readonly string[]): void {
      if (exerciseId === undefined) return;
      cacheExercise(getState(), exerciseId);
      timer = setTimeout(() => cacheNextExercise(remainingIds), 0);
    }

    function scheduleCaching(): void {
      clearTimeout(timer);
      if (!selectHasAllRecords(getState())) return;
      timer = setTimeout(() => cacheNextExercise([...selectExerciseHistory(getState()).keys()]), 0);
    }

    scheduleCaching();
    const removeListener = dispatch(addStateListener(selectHasAllRecords, scheduleCaching));
    return () => {
      removeListener();
      clearTimeout(timer);
    };
  };
}
