import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalRecord } from '../../../sync/selectors';
import { OwnWorkoutDetail } from '../components/detail/OwnWorkoutDetail';
import { SharedWorkoutDetail } from '../components/detail/SharedWorkoutDetail';
import { WorkoutUnavailable } from '../components/WorkoutUnavailable';

export function WorkoutDetailScreen({ route }: RootScreenProps<'WorkoutDetail'>): ReactElement {
  const { workoutId } = route.params;
  const workout = useAppSelector((state) => selectLocalRecord(state, 'workout', workoutId)?.data);

  if (workout === undefined) {
    return <SharedWorkoutDetail key={workoutId} workoutId={workoutId} />;
  }
  if (workout.deleted) {
    return <WorkoutUnavailable />;
  }
  return <OwnWorkoutDetail workout={workout} />;
}
