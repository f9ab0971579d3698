import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Icon, type IconName } from '../../../../components/Icon';
import { calculateWorkoutTotals } from '../../../../domain/totals';
import { useAppSelector } from '../../../../store/hooks';
import { sizes, spacing } from '../../../../theme';
import { selectExercisesById } from '../../../exercises/catalogueSlice';
import { WorkoutRowContent } from '../../../workouts/components/library/WorkoutRowContent';
import { getItemExercise, getMainMuscleGroup } from '../../../workouts/itemDisplay';

interface WorkoutCardProps {
  workout: Workout;
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function WorkoutCard({ workout, label, icon, onPress }: WorkoutCardProps): ReactElement {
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
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
