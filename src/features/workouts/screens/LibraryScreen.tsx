import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { TabHeader } from '../../../components/TabHeader';
import { useAppSelector } from '../../../store/hooks';
import { selectWorkouts } from '../../../sync/selectors';
import { selectIsFirstPullRunning } from '../../../sync/syncSlice';
import { WorkoutList } from '../components/library/WorkoutList';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const workouts = useAppSelector(selectWorkouts);
  const isFirstPullRunning = useAppSelector(selectIsFirstPullRunning);

  return (
    <Screen>
      <TabHeader
        title="Library"
        actions={
          <>
            <Button
              label="Exercises"
              aria-label="Your exercises"
              variant="secondary"
              size="medium"
              onPress={() => navigation.navigate('CustomExercises')}
            />
            <IconButton
              icon="add"
              label="New workout"
              onPress={() => navigation.navigate('WorkoutBuilder', {})}
            />
          </>
        }
      />
      {workouts.length === 0 && isFirstPullRunning ? (
        <ListSkeleton />
      ) : (
        <WorkoutList workouts={workouts} />
      )}
    </Screen>
  );
}
