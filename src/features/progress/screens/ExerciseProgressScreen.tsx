import { useState, type ReactElement } from 'react';

import type { ExerciseSummary, GraphRange } from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { selectExerciseHistory } from '../../exercises/historySelectors';
import { ShareGraphButton } from '../../graphSharing/components/ShareGraphButton';
import { HistoryGuard } from '../../history/components/HistoryGuard';
import { useOwnHistoryProps } from '../../history/hooks/useOwnHistoryProps';
import type { RangeSelectionProps } from '../components/ExerciseGraph';
import { ExerciseProgressList } from '../components/ExerciseProgressList';
import { MissingExerciseState } from '../components/MissingExerciseState';
import { ProgressSkeleton } from '../components/ProgressSkeleton';

interface OwnExerciseProgressProps extends RangeSelectionProps {
  exercise: ExerciseSummary;
}

export function ExerciseProgressScreen({
  route,
}: RootScreenProps<'ExerciseProgress'>): ReactElement {
  const { exerciseId } = route.params;
  const exercise = useAppSelector(selectExercisesById).get(exerciseId);
  const [range, setRange] = useState<GraphRange | null>(null);
  return (
    <Screen>
      <ScreenHeader
        title={exercise?.name}
        actions={<ShareGraphButton exerciseId={exerciseId} range={range} />}
      />
      <HistoryGuard skeleton={<ProgressSkeleton />}>
        {exercise ? (
          <OwnExerciseProgress exercise={exercise} initialRange={range} onRangeChange={setRange} />
        ) : (
          <MissingExerciseState />
        )}
      </HistoryGuard>
    </Screen>
  );
}

function OwnExerciseProgress(props: OwnExerciseProgressProps): ReactElement {
  const viewProps = useOwnHistoryProps();
  const history = useAppSelector(selectExerciseHistory);
  return <ExerciseProgressList history={history} {...props} {...viewProps} />;
}
