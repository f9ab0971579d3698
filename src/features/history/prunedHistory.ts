import { memoizeByEntries } from '../../domain/entryMemoization';
import { pruneEntries } from '../../domain/historyPruning';
import { addStateListener } from '../../store/listeners';
import type { BackgroundTask } from '../../store/types';
import { selectHasAllRecords } from '../../sync/syncSlice';
import { selectExerciseHistory } from '../exercises/historySelectors';

export const getPrunedEntries = memoizeByEntries(pruneEntries);

/**
 * Fills the cache of `getPrunedEntries` once all records are in memory, one exercise per task.
 * The first rows of History would otherwise read every set of their exercises in one task.
 */
export function startHistoryPruning(): BackgroundTask {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function pruneNextExercise([exerciseId, ...remainingIds]: readonly string[]): void {
      if (exerciseId === undefined) return;
      getPrunedEntries(selectExerciseHistory(getState()).get(exerciseId) ?? []);
      timer = setTimeout(() => pruneNextExercise(remainingIds), 0);
    }

    function schedulePruning(): void {
      clearTimeout(timer);
      if (!selectHasAllRecords(getState())) return;
      timer = setTimeout(() => pruneNextExercise([...selectExerciseHistory(getState()).keys()]), 0);
    }

    schedulePruning();
    const removeListener = dispatch(addStateListener(selectHasAllRecords, schedulePruning));
    return () => {
      removeListener();
      clearTimeout(timer);
    };
  };
}
