import type { ReactElement } from 'react';

import type { ExerciseSummary } from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { HistoryGuard } from '../../history/components/HistoryGuard';
import { useOwnHistoryProps } from '../../history/hooks/useOwnHistoryProps';
import { ExerciseProgressList } from '../components/ExerciseProgressList';
import { MissingExerciseState } from '../components/MissingExerciseState';
import { ProgressSkeleton } from '../components/ProgressSkeleton';

export function ExerciseProgressScreen({
  route,
}: RootScreenProps<'ExerciseProgress'>): ReactElement {
  const exercise = useAppSelector(selectExercisesById).get(route.params.exerciseId);
  return (
    <Screen>
      <ScreenHeader title={exercise?.name} />
      <HistoryGuard skeleton={<ProgressSkeleton />}>
        {exercise ? <OwnExerciseProgress exercise={exercise} /> : <MissingExerciseState />}
      </HistoryGuard>
    </Screen>
  );
}

function OwnExerciseProgress({ exercise }: { exercise: ExerciseSummary }): ReactElement {
  const viewProps = useOwnHistoryProps();
  const history = useAppSelector(selectExerciseHistory);
  return <ExerciseProgressList exercise={exercise} history={history} {...viewProps} />;
}
