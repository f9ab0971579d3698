import type { ReactElement } from 'react';

import { useToast } from '../../../components/OverlayProvider';
import type { RootScreenProps } from '../../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveRecord } from '../../../sync/editRecords';
import { useBaseVersion } from '../../../sync/useBaseVersion';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { WorkoutForm } from '../components/builder/WorkoutForm';
import { WorkoutUnavailable } from '../components/WorkoutUnavailable';
import { useInitialWorkout } from '../hooks/useInitialWorkout';

export function WorkoutBuilderScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutBuilder'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const exercisesById = useAppSelector(selectExercisesById);
  const workout = useInitialWorkout(route.params);
  const baseVersion = useBaseVersion('workout', workout?.id ?? '');

  if (workout === undefined) {
    return <WorkoutUnavailable />;
  }

  const shareAction = {
    label: 'Share',
    onPress: () => navigation.navigate('ShareWorkout', { workoutId: workout.id }),
  };

  function closeBuilder({ shouldShare }: { shouldShare: boolean }): void {
    navigation.popTo('Tabs', { screen: 'Library' });
    if (shouldShare) {
      shareAction.onPress();
    } else {
      const action = workout?.visibilityLocked ? undefined : shareAction;
      showToast({ message: 'Workout saved', tone: 'success', action });
    }
  }

  return (
    <WorkoutForm
      heading={route.params.workoutId === undefined ? 'New workout' : 'Edit workout'}
      initialValues={workout}
      exercisesById={exercisesById}
      visibilityRules={workout}
      onSave={(values) =>
        dispatch(saveRecord({ kind: 'workout', data: { ...workout, ...values } }, baseVersion))
      }
      onSaved={closeBuilder}
    />
  );
}
