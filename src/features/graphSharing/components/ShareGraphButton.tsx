import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { GraphRange } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectHistoryStatus } from '../../../sync/syncSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';

interface ShareGraphButtonProps {
  /** Null selects the most recently trained exercise. */
  exerciseId: string | null;
  range: GraphRange | null;
}

/** Renders nothing unless the exercise has a graph. */
export function ShareGraphButton({
  exerciseId,
  range,
}: ShareGraphButtonProps): ReactElement | null {
  const navigation = useNavigation();
  const trainedId = useAppSelector((state) => selectTrainedExerciseId(state, exerciseId));
  if (trainedId === undefined) {
    return null;
  }
  return (
    <IconButton
      icon="share-outline"
      label="Share graph"
      onPress={() => navigation.navigate('ShareGraph', { exerciseId: trainedId, range })}
    />
  );
}

function selectTrainedExerciseId(state: RootState, exerciseId: string | null): string | undefined {
  if (selectHistoryStatus(state) !== 'loaded') {
    return undefined;
  }
  const exercisesById = selectExercisesById(state);
  return [...selectExerciseHistory(state).keys()].find(
    (id) => exercisesById.has(id) && (exerciseId === null || id === exerciseId),
  );
}
