import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { getAccessibilityActionProps } from '../../../../components/accessibilityActions';
import { AppPressable } from '../../../../components/AppPressable';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { IconLabel } from '../../../../components/IconLabel';
import { useActionMenu } from '../../../../components/OverlayProvider';
import { SwipeableRow } from '../../../../components/SwipeableRow';
import { SyncStateLabel } from '../../../../components/SyncStateLabel';
import { calculateWorkoutTotals } from '../../../../domain/totals';
import { formatWeekdays } from '../../../../domain/workoutText';
import { useAppSelector } from '../../../../store/hooks';
import { selectSyncState } from '../../../../sync/selectors';
import { colors, spacing } from '../../../../theme';
import { selectExercisesById } from '../../../exercises/catalogueSlice';
import { useStartSession } from '../../../sessions/hooks/useStartSession';
import { RecordSyncLabel } from '../../../syncStatus/components/RecordSyncLabel';
import { useWorkoutActions } from '../../hooks/useWorkoutActions';
import { getMainMuscleGroup } from '../../itemDisplay';
import { VISIBILITY_OPTIONS } from '../../visibilityOptions';
import { formatWorkoutSource } from '../../workoutSource';
import { WorkoutRowContent } from './WorkoutRowContent';

interface WorkoutRowProps {
  workout: Workout;
  todayWeekday: number;
}

export const WorkoutRow = memo(function WorkoutRow({
  workout,
  todayWeekday,
}: WorkoutRowProps): ReactElement {
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const { startWorkout } = useStartSession();
  const exercisesById = useAppSelector(selectExercisesById);
  const syncState = useAppSelector((state) => selectSyncState(state, 'workout', workout.id));
  const { edit, share, duplicate, remove } = useWorkoutActions(workout);
  const actions = [edit, share, duplicate, remove].filter((action) => action !== null);

  return (
    <SwipeableRow actions={[duplicate, remove].filter((action) => action !== null)}>
      <Card padding="none">
        <View style={styles.row}>
          <AppPressable
            {...getAccessibilityActionProps(actions)}
            onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
            onLongPress={() => showActionMenu({ title: workout.title, actions })}
            style={styles.body}
          >
            <WorkoutRowContent
              title={workout.title}
              muscleGroup={getMainMuscleGroup(workout.items, exercisesById)}
              totals={calculateWorkoutTotals(workout.items)}
            >
              <View style={styles.labels}>
                <ScheduleLabel workout={workout} todayWeekday={todayWeekday} />
                <OriginLabel workout={workout} />
                {syncState === 'pending' && <SyncStateLabel state="pending" />}
              </View>
            </WorkoutRowContent>
          </AppPressable>
          <IconButton
            icon="play"
            label={`Start ${workout.title}`}
            variant="primary"
            onPress={() => startWorkout(workout)}
          />
        </View>
        {(syncState === 'failed' || syncState === 'conflict') && (
          <View style={styles.syncProblem}>
            <RecordSyncLabel kind="workout" id={workout.id} />
          </View>
        )}
      </Card>
    </SwipeableRow>
  );
});

function ScheduleLabel({ workout, todayWeekday }: WorkoutRowProps): ReactElement | null {
  if (workout.scheduledWeekdays.length === 0) {
    return null;
  }
  if (workout.scheduledWeekdays.includes(todayWeekday)) {
    return <IconLabel icon="calendar-clear" tone="accent" label="Today" />;
  }
  return <IconLabel icon="calendar-clear" label={formatWeekdays(workout.scheduledWeekdays)} />;
}

/** Names the trainer or the source. A workout that the user built shows its visibility. */
function OriginLabel({ workout }: Pick<WorkoutRowProps, 'workout'>): ReactElement {
  if (workout.assignedByName !== null) {
    return <IconLabel icon="person" label={workout.assignedByName} />;
  }
  const source = formatWorkoutSource(workout);
  if (source !== null) {
    return <IconLabel icon="bookmark" label={source} />;
  }
  const { icon, label } = VISIBILITY_OPTIONS[workout.visibility];
  return <IconLabel icon={icon} label={label} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  body: { flex: 1, flexDirection: 'row', padding: spacing.md, paddingRight: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
  syncProblem: { marginHorizontal: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
