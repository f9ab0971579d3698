import type { ReactElement } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalRecord } from '../../../sync/selectors';
import { OwnWorkoutDetail } from '../components/detail/OwnWorkoutDetail';
import { SharedWorkoutDetail } from '../components/detail/SharedWorkoutDetail';
import { WorkoutUnavailable } from '../components/WorkoutUnavailable';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactElement {
  const { workoutId, isComparing = false } = route.params;
  const workout = useAppSelector((state) => selectLocalRecord(state, 'workout', workoutId)?.data);
  const compareProps = {
    isComparing,
    onToggleCompare: () => navigation.setParams({ isComparing: !isComparing }),
  };

  if (workout === undefined) {
    return <SharedWorkoutDetail key={workoutId} workoutId={workoutId} {...compareProps} />;
  }
  if (workout.deleted) {
    return <WorkoutUnavailable />;
  }
  return <OwnWorkoutDetail workout={workout} {...compareProps} />;
}
