import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { Icon, type IconName } from '../../../../components/Icon';
import { PagedList } from '../../../../components/PagedList';
import { calculateWorkoutTotals } from '../../../../domain/totals';
import { useAppSelector } from '../../../../store/hooks';
import { selectWorkouts } from '../../../../sync/selectors';
import { sizes, spacing } from '../../../../theme';
import { selectExercisesById } from '../../../exercises/catalogueSlice';
import { WorkoutRowContent } from '../../../workouts/components/library/WorkoutRowContent';
import { getItemExercise, getMainMuscleGroup } from '../../../workouts/itemDisplay';

interface WorkoutFieldProps {
  workout: Workout | undefined;
  onChange: (workoutId: string) => void;
}

interface WorkoutCardProps {
  workout: Workout;
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Selects one of the trainer's workouts. A copy of followers-only content is not offered. */
export function WorkoutField({ workout, onChange }: WorkoutFieldProps): ReactElement {
  const navigation = useNavigation();
  const workouts = useAppSelector(selectWorkouts);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectWorkout(workoutId: string): void {
    setIsSheetOpen(false);
    onChange(workoutId);
  }

  function openBuilder(): void {
    setIsSheetOpen(false);
    navigation.navigate('AssignmentBuilder');
  }

  return (
    <>
      {workout ? (
        <WorkoutCard
          workout={workout}
          label={`${workout.title}, change workout`}
          icon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Card variant="dashed" onPress={() => setIsSheetOpen(true)} style={styles.placeholder}>
          <Icon name="barbell-outline" />
          <AppText variant="bodyStrong">Choose a workout</AppText>
        </Card>
      )}
      <BottomSheet
        isVisible={isSheetOpen}
        isScrollable={false}
        title="Your workouts"
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Button
            label="Build a new workout"
            icon="add"
            variant="secondary"
            onPress={openBuilder}
          />
        }
      >
        <PagedList
          data={workouts.filter(({ visibilityLocked }) => !visibilityLocked)}
          renderItem={({ item }) => (
            <WorkoutCard
              workout={item}
              label={item.title}
              icon={item.id === workout?.id ? 'checkmark' : 'chevron-forward'}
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
    </>
  );
}

function WorkoutCard({ workout, label, icon, onPress }: WorkoutCardProps): ReactElement {
  const exercisesById = useAppSelector(selectExercisesById);
  return (
    <Card padding="compact" aria-label={label} onPress={onPress} style={styles.card}>
      <WorkoutRowContent
        title={workout.title}
        muscleGroup={getMainMuscleGroup(workout.items, exercisesById)}
        totals={calculateWorkoutTotals(workout.items)}
      >
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {workout.items.map((item) => getItemExercise(item, exercisesById).name).join(', ')}
        </AppText>
      </WorkoutRowContent>
      <Icon name={icon} size={sizes.iconSmall} />
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg + spacing.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
