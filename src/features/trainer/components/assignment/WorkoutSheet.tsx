import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { useAppSelector } from '../../../../store/hooks';
import { selectWorkouts } from '../../../../sync/selectors';
import { WorkoutCard } from './WorkoutCard';

interface WorkoutSheetProps {
  onSelect: (workoutId: string) => void;
  onClose: () => void;
}

/** Selects one of the trainer's workouts. A copy of followers-only content is not offered. */
export function WorkoutSheet({ onSelect, onClose }: WorkoutSheetProps): ReactElement {
  const navigation = useNavigation();
  const workouts = useAppSelector(selectWorkouts);

  function selectWorkout(workoutId: string): void {
    onClose();
    onSelect(workoutId);
  }

  function openBuilder(): void {
    onClose();
    navigation.navigate('AssignmentBuilder');
  }

  return (
    <BottomSheet
      title="Your workouts"
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button label="Build a new workout" icon="add" variant="secondary" onPress={openBuilder} />
      }
    >
      <PagedList
        data={workouts.filter(({ visibilityLocked }) => !visibilityLocked)}
        renderItem={({ item }) => (
          <WorkoutCard
            workout={item}
            label={item.title}
            icon="chevron-forward"
            onPress={() => selectWorkout(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration="workouts"
            title="Nothing to assign yet"
            message="Build a workout once, then assign it to as many clients as you like."
          />
        }
      />
    </BottomSheet>
  );
}
