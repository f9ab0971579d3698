import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { ExerciseSummary } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectHistoryStatus, selectIsAwaitingFirstPull } from '../../../sync/syncSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { findViewerResults, type ViewerResults } from '../comparison';

type ViewerResultsState =
  { results: ViewerResults; openGraph: () => void } | { results: null; placeholder: string };

/** Returns null if the whole history is in memory. A partial one would give a wrong best. */
function selectIncompleteHistoryText(state: RootState): string | null {
  const historyStatus = selectHistoryStatus(state);
  if (historyStatus === 'failed') return 'Couldn’t read history';
  if (historyStatus === 'loading') return 'Loading…';
  return selectIsAwaitingFirstPull(state) ? 'Waiting to sync' : null;
}

/** Reads the local store only, so a comparison sends nothing to the server. */
export function useViewerResults(exercise: ExerciseSummary): ViewerResultsState {
  const navigation = useNavigation();
  const incompleteHistoryText = useAppSelector(selectIncompleteHistoryText);
  const exercisesById = useAppSelector(selectExercisesById);
  const history = useAppSelector(selectExerciseHistory);
  const results = useMemo(
    () => findViewerResults(exercise, exercisesById, history),
    [exercise, exercisesById, history],
  );

  if (results === null || incompleteHistoryText !== null) {
    return { results: null, placeholder: incompleteHistoryText ?? 'No history' };
  }
  return {
    results,
    openGraph: () => navigation.navigate('ExerciseProgress', { exerciseId: results.exercise.id }),
  };
}
