import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppPressable } from '../../../../components/AppPressable';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { IconLabel } from '../../../../components/IconLabel';
import { useActionMenu, useConfirmation, useToast } from '../../../../components/OverlayProvider';
import { useAsyncAction } from '../../../../components/useAsyncAction';
import type { ExercisesById } from '../../../../domain/exercises';
import { calculateWorkoutTotals } from '../../../../domain/totals';
import { formatWeekdays } from '../../../../domain/workoutText';
import { useAppDispatch } from '../../../../store/hooks';
import { spacing } from '../../../../theme';
import { WorkoutRowContent } from '../../../workouts/components/library/WorkoutRowContent';
import { getMainMuscleGroup } from '../../../workouts/itemDisplay';
import { withdrawAssignment } from '../../assignmentThunks';

interface AssignmentRowProps {
  /** The client's copy. */
  workout: Workout;
  version: number;
  exercisesById: ExercisesById;
}

export const AssignmentRow = memo(function AssignmentRow({
  workout,
  version,
  exercisesById,
}: AssignmentRowProps): ReactElement {
  const { id, ownerId, title, items, scheduledWeekdays } = workout;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const [withdrawWorkout] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Withdraw “${title}”?`,
      message: 'It leaves this client’s Library. The sessions they logged with it are kept.',
      confirmLabel: 'Withdraw workout',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(withdrawAssignment(id, version));
      showToast({ message: 'Workout withdrawn' });
    }
  });

  function openEditor(): void {
    navigation.navigate('AssignmentEditor', { clientId: ownerId, workoutId: id });
  }

  function showOptions(): void {
    showActionMenu({
      title,
      actions: [
        { label: 'Edit', icon: 'create-outline', onPress: openEditor },
        { label: 'Withdraw', icon: 'trash-outline', isDestructive: true, onPress: withdrawWorkout },
      ],
    });
  }

  return (
    <Card padding="none" style={styles.card}>
      <AppPressable accessibilityHint="Edits the workout" onPress={openEditor} style={styles.body}>
        <WorkoutRowContent
          title={title}
          muscleGroup={getMainMuscleGroup(items, exercisesById)}
          totals={calculateWorkoutTotals(items)}
        >
          <IconLabel icon="calendar-clear" label={formatWeekdays(scheduledWeekdays) || 'Any day'} />
        </WorkoutRowContent>
      </AppPressable>
      <IconButton icon="ellipsis-horizontal" label={`Options for ${title}`} onPress={showOptions} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  body: { flex: 1, flexDirection: 'row', padding: spacing.md, paddingRight: spacing.xs },
});
