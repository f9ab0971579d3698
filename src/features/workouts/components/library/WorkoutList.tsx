import { getISODay } from 'date-fns/getISODay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Workout } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { ConnectionBanner } from '../../../../components/ConnectionBanner';
import { ErrorState } from '../../../../components/ErrorState';
import type { LabeledAction } from '../../../../components/labeledAction';
import { PagedList } from '../../../../components/PagedList';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useToday } from '../../../../services/useToday';
import { useAppSelector } from '../../../../store/hooks';
import { selectSessions } from '../../../../sync/selectors';
import { selectIsAwaitingFirstPull } from '../../../../sync/syncSlice';
import { spacing } from '../../../../theme';
import { useStartSession } from '../../../sessions/hooks/useStartSession';
import { useManualSync } from '../../../syncStatus/hooks/useManualSync';
import { EmptyLibrary } from './EmptyLibrary';
import { WeekCard } from './WeekCard';
import { WorkoutRow } from './WorkoutRow';

interface WorkoutListProps {
  workouts: readonly Workout[];
}

interface HeadingRow {
  id: string;
  heading: string;
  action?: LabeledAction;
  /** Set if the section has no workout. */
  emptyMessage?: string;
}

export function WorkoutList({ workouts }: WorkoutListProps): ReactElement {
  const today = useToday();
  const isAwaitingFirstPull = useAppSelector(selectIsAwaitingFirstPull);
  const hasSessions = useAppSelector((state) => selectSessions(state).length > 0);
  const { startSync, isSyncing } = useManualSync();
  const { startEmptySession } = useStartSession();
  const startEmptyAction = { label: 'Start empty', onPress: startEmptySession };

  const emptyState = isAwaitingFirstPull ? (
    <View style={styles.firstPullError}>
      <SectionHeader title="Your workouts" action={startEmptyAction} />
      <ErrorState
        illustration="offline"
        title="Not downloaded yet"
        message="Your workouts appear once this phone reaches Knurl. You can still build one or train now."
        onRetry={startSync}
      />
    </View>
  ) : (
    <EmptyLibrary startEmptyAction={startEmptyAction} />
  );

  return (
    <PagedList
      data={listRows(workouts, startEmptyAction)}
      isRefreshing={isSyncing}
      onRefresh={startSync}
      emptyState={emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          <ConnectionBanner detail="Changes sync when you reconnect." />
          {(workouts.length > 0 || hasSessions) && <WeekCard today={today} />}
        </View>
      }
      renderItem={({ item }) =>
        'heading' in item ? (
          <SectionHeading {...item} />
        ) : (
          <WorkoutRow workout={item} todayWeekday={getISODay(today)} />
        )
      }
    />
  );
}

function SectionHeading({ heading, action, emptyMessage }: HeadingRow): ReactElement {
  return (
    <View>
      <SectionHeader title={heading} action={action} />
      {emptyMessage !== undefined && (
        <AppText variant="label" tone="secondary">
          {emptyMessage}
        </AppText>
      )}
    </View>
  );
}

function listRows(
  workouts: readonly Workout[],
  startEmptyAction: LabeledAction,
): (HeadingRow | Workout)[] {
  if (workouts.length === 0) {
    return [];
  }
  const assignedWorkouts = workouts.filter(({ assignedById }) => assignedById !== null);
  const ownWorkouts = workouts.filter(({ assignedById }) => assignedById === null);
  const emptyMessage = ownWorkouts.length === 0 ? 'Tap + to build one of your own.' : undefined;
  return [
    ...(assignedWorkouts.length > 0 ? [{ id: 'assigned', heading: 'From your trainer' }] : []),
    ...assignedWorkouts,
    { id: 'own', heading: 'Your workouts', action: startEmptyAction, emptyMessage },
    ...ownWorkouts,
  ];
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  firstPullError: { flexGrow: 1 },
});
