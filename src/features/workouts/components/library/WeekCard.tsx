import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AchievementBadge } from '../../../../components/AchievementBadge';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Skeleton, SkeletonGroup } from '../../../../components/Skeleton';
import { WeekStrip } from '../../../../components/WeekStrip';
import { formatQuantity } from '../../../../domain/numbers';
import { calculateWeeklyStreak, summarizeWeek } from '../../../../domain/streaks';
import { listScheduledWeekdays } from '../../../../domain/workoutSchedule';
import { useAppSelector } from '../../../../store/hooks';
import { selectSessions, selectWorkouts } from '../../../../sync/selectors';
import { selectHistoryStatus } from '../../../../sync/syncSlice';
import { spacing } from '../../../../theme';
import { HistoryErrorState } from '../../../syncStatus/components/HistoryErrorState';

const CARD_HEIGHT = 118;

interface WeekCardProps {
  today: Date;
}

export function WeekCard({ today }: WeekCardProps): ReactElement {
  const historyStatus = useAppSelector(selectHistoryStatus);
  const sessions = useAppSelector(selectSessions);
  const workouts = useAppSelector(selectWorkouts);

  if (historyStatus === 'failed') {
    return <HistoryErrorState />;
  }
  if (historyStatus === 'loading') {
    return (
      <SkeletonGroup>
        <Skeleton height={CARD_HEIGHT} radius="card" />
      </SkeletonGroup>
    );
  }

  const scheduledWeekdays = listScheduledWeekdays(workouts, today);
  const { sessionCount, ...weekdays } = summarizeWeek(sessions, scheduledWeekdays, today);
  const streak = calculateWeeklyStreak(sessions, today);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {sessionCount === 0 ? 'No sessions' : formatQuantity(sessionCount, 'session')} this week
          </AppText>
          <AppText variant="caption" tone="secondary">
            {streak === 0 ? 'Train once a week to build a streak' : `${streak}-week streak`}
          </AppText>
        </View>
        {streak > 0 && <AchievementBadge kind="streak" text={String(streak)} />}
      </View>
      <WeekStrip {...weekdays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, justifyContent: 'space-between', gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
