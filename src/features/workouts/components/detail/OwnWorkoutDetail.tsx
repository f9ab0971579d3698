import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { IconLabel } from '../../../../components/IconLabel';
import { useActionMenu } from '../../../../components/OverlayProvider';
import { Screen } from '../../../../components/Screen';
import { ScreenFooter } from '../../../../components/ScreenFooter';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { formatCount } from '../../../../domain/numbers';
import { formatWeekdays } from '../../../../domain/workoutText';
import { useAppSelector } from '../../../../store/hooks';
import { selectSessions } from '../../../../sync/selectors';
import { selectHistoryStatus } from '../../../../sync/syncSlice';
import { CompareToggle, type CompareToggleProps } from '../../../compare/components/CompareToggle';
import { selectExercisesById } from '../../../exercises/catalogueSlice';
import { useShareLinkAction } from '../../../links/hooks/useShareLinkAction';
import { useStartSession } from '../../../sessions/hooks/useStartSession';
import { RecordSyncLabel } from '../../../syncStatus/components/RecordSyncLabel';
import { useManualSync } from '../../../syncStatus/hooks/useManualSync';
import { useWorkoutActions } from '../../hooks/useWorkoutActions';
import { LOCKED_VISIBILITY_EXPLANATION, VISIBILITY_OPTIONS } from '../../visibilityOptions';
import { SourceLink } from './SourceLink';
import { WorkoutOverview } from './WorkoutOverview';

interface OwnWorkoutDetailProps extends CompareToggleProps {
  workout: Workout;
}

export function OwnWorkoutDetail({
  workout,
  ...compareProps
}: OwnWorkoutDetailProps): ReactElement {
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const exercisesById = useAppSelector(selectExercisesById);
  const sessions = useAppSelector(selectSessions);
  const historyStatus = useAppSelector(selectHistoryStatus);
  const { startWorkout } = useStartSession();
  const { startSync, isSyncing } = useManualSync();
  const { edit, share, duplicate, remove } = useWorkoutActions(workout, () => navigation.goBack());
  const shareLink = useShareLinkAction({ type: 'workout', id: workout.id }, workout.title);
  const sessionCount = sessions.filter(({ workoutId }) => workoutId === workout.id).length;

  function showOptions(): void {
    const actions = [workout.visibility === 'private' ? null : shareLink, duplicate, remove];
    showActionMenu({
      title: workout.title,
      message: workout.visibilityLocked ? LOCKED_VISIBILITY_EXPLANATION : undefined,
      actions: actions.filter((action) => action !== null),
    });
  }

  return (
    <Screen glow="accent">
      <ScreenHeader
        actions={
          <>
            {share && <IconButton {...share} />}
            <IconButton icon="ellipsis-horizontal" label="More options" onPress={showOptions} />
          </>
        }
      />
      <WorkoutOverview
        workout={workout}
        exercisesById={exercisesById}
        metadata={<WorkoutLabels workout={workout} />}
        extraStat={{
          label: sessionCount === 1 ? 'Session' : 'Sessions',
          value: historyStatus === 'loaded' ? formatCount(sessionCount) : '–',
        }}
        isComparing={compareProps.isComparing}
        isRefreshing={isSyncing}
        onRefresh={startSync}
      />
      <ScreenFooter direction="row">
        <Button {...edit} variant="secondary" style={styles.editButton} />
        <CompareToggle {...compareProps} />
        <Button label="Start" onPress={() => startWorkout(workout)} style={styles.startButton} />
      </ScreenFooter>
    </Screen>
  );
}

function WorkoutLabels({ workout }: { workout: Workout }): ReactElement {
  const { id, assignedByName, scheduledWeekdays } = workout;
  const visibility = VISIBILITY_OPTIONS[workout.visibility];
  return (
    <>
      <SourceLink workout={workout} />
      {assignedByName !== null && (
        <IconLabel icon="person" variant="label" label={`From ${assignedByName}`} />
      )}
      <IconLabel icon={visibility.icon} variant="label" label={visibility.label} />
      {scheduledWeekdays.length > 0 && (
        <IconLabel
          icon="calendar-clear"
          variant="label"
          label={formatWeekdays(scheduledWeekdays)}
        />
      )}
      <RecordSyncLabel kind="workout" id={id} />
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { flexGrow: 1 },
  startButton: { flexGrow: 3 },
});
