import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../src/components/AppPressable';
import { AppText } from '../../src/components/AppText';
import { Icon } from '../../src/components/Icon';
import type { WeightUnit } from '../../src/api/generated';
import { formatDuration } from '../../src/domain/duration';
import { isMeasuredInReps } from '../../src/domain/sets';
import type { SnapshotSession, WatchSet } from '../../src/features/watch/protocol';
import { sizes, spacing } from '../../src/theme';
import { listDisplayedSets, type FakeWatchState } from './FakeWatch';
import { FakeWatchNotice } from './FakeWatchNotice';
import { FakeWatchSetEntry } from './FakeWatchSetEntry';

interface FakeWatchSessionProps {
  session: SnapshotSession;
  unit: WeightUnit;
  state: FakeWatchState;
  onLogSet: (exerciseIndex: number, changes: Partial<WatchSet>) => void;
}

interface RestCountdownProps {
  endsAt: string;
}

export function FakeWatchSession({
  session,
  unit,
  state,
  onLogSet,
}: FakeWatchSessionProps): ReactElement {
  const [switchCount, setSwitchCount] = useState(0);
  const exerciseIndex = switchCount % session.exercises.length;
  const exercise = session.exercises[exerciseIndex];
  if (exercise === undefined) {
    return <FakeWatchNotice title="No exercises yet" message="Add one on your iPhone." />;
  }
  const sets = listDisplayedSets(exercise, state);
  const openSetIndex = sets.findIndex(({ completedAt }) => completedAt === null);
  const prefill = sets.at(openSetIndex);

  return (
    <View style={styles.session}>
      <AppPressable aria-label="Next exercise" onPress={() => setSwitchCount(exerciseIndex + 1)}>
        <View style={styles.row}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {exercise.name}
          </AppText>
          <Icon name="chevron-forward" tone="secondary" size={sizes.iconInline} />
        </View>
        <View style={styles.row}>
          <AppText variant="label" tone="secondary">
            {openSetIndex === -1 ? 'Extra set' : `Set ${openSetIndex + 1} of ${sets.length}`}
          </AppText>
          {session.restEndsAt && (
            <RestCountdown key={session.restEndsAt} endsAt={session.restEndsAt} />
          )}
        </View>
      </AppPressable>
      {prefill && isMeasuredInReps(exercise.measurementType) ? (
        <FakeWatchSetEntry
          key={[prefill.id, prefill.weightKg, prefill.reps, unit].join()}
          prefill={prefill}
          unit={unit}
          onLogSet={(changes) => onLogSet(exerciseIndex, changes)}
        />
      ) : (
        <FakeWatchNotice title="Log on phone" message="Enter time and distance on your iPhone." />
      )}
    </View>
  );
}

function RestCountdown({ endsAt }: RestCountdownProps): ReactElement | null {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const remainingSec = (Date.parse(endsAt) - nowMs) / 1000;
  if (remainingSec <= 0) return null;
  return (
    <AppText variant="labelStrong" tone="accent" isTabular>
      Rest {formatDuration(remainingSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  session: { flex: 1, justifyContent: 'space-between', paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
});
