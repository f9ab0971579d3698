import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  ExerciseSummary,
  PersonalBest,
  Session,
  SetLog,
  WeightUnit,
} from '../../../api/generated';
import { AchievementBadge } from '../../../components/AchievementBadge';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { groupDoneSetsByExercise } from '../../../domain/exerciseHistory';
import { formatQuantity } from '../../../domain/numbers';
import { findBestSet, getProgressMetric } from '../../../domain/progressMetric';
import { formatSet } from '../../../domain/setText';
import { calculateSessionTotals } from '../../../domain/totals';
import { formatVolume } from '../../../domain/weight';
import { spacing } from '../../../theme';
import { formatSessionStart, getExerciseName } from '../historyText';
import type { HistoryViewProps } from '../historyViewProps';
import { SessionStats } from './SessionStats';

const MAX_EXERCISE_LINES = 3;

export interface SessionCardProps extends Omit<HistoryViewProps, 'isRefreshing' | 'onRefresh'> {
  session: Session;
  /** Called for rendered rows only. Must be a stable reference. */
  getPersonalBests: (session: Session) => readonly PersonalBest[];
  /** Renders content below the pressable area, such as a sync label. Must be a stable reference. */
  renderStatus?: (session: Session) => ReactNode;
}

interface ExerciseLineProps {
  exercise: ExerciseSummary | undefined;
  sets: readonly SetLog[];
  unit: WeightUnit;
}

export const SessionCard = memo(function SessionCard({
  session,
  exercisesById,
  unit,
  today,
  onOpenSession,
  getPersonalBests,
  renderStatus,
}: SessionCardProps): ReactElement {
  const personalBests = useMemo(() => getPersonalBests(session), [getPersonalBests, session]);
  const exerciseSets = [...groupDoneSetsByExercise(session.exercises)];
  const hiddenCount = exerciseSets.length - MAX_EXERCISE_LINES;
  const startText = formatSessionStart(session, today);
  const totals = calculateSessionTotals(session, exercisesById);
  const summary = [
    session.title,
    startText,
    totals.volumeKg > 0 && formatVolume(totals.volumeKg, unit),
    formatQuantity(totals.setCount, 'set'),
    personalBests.length > 0 && 'new record',
  ];

  return (
    <Card padding="none" style={styles.card}>
      <AppPressable
        aria-label={summary.filter(Boolean).join(', ')}
        onPress={() => onOpenSession(session.id)}
        style={styles.content}
      >
        <View style={styles.row}>
          <View style={styles.fill}>
            <AppText variant="heading">{session.title}</AppText>
            <AppText variant="caption" tone="secondary">
              {startText}
            </AppText>
          </View>
          {personalBests.length > 0 && <AchievementBadge kind="personal_best" />}
        </View>
        <SessionStats totals={totals} unit={unit} variant="inline" />
        <View style={styles.lines}>
          {exerciseSets.slice(0, MAX_EXERCISE_LINES).map(([exerciseId, sets]) => (
            <ExerciseLine
              key={exerciseId}
              exercise={exercisesById.get(exerciseId)}
              sets={sets}
              unit={unit}
            />
          ))}
          {hiddenCount > 0 && (
            <AppText variant="label" tone="secondary">
              and {hiddenCount} more
            </AppText>
          )}
        </View>
      </AppPressable>
      {renderStatus?.(session)}
    </Card>
  );
});

function formatBestSet({ exercise, sets, unit }: ExerciseLineProps): string | null {
  if (!exercise) return null;
  const best = findBestSet(sets, getProgressMetric([{ sets }], exercise.measurementType));
  return best && formatSet(best.set, exercise.measurementType, unit);
}

function ExerciseLine(props: ExerciseLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.fill}>
        {getExerciseName(props.exercise)}
      </AppText>
      <AppText variant="label" tone="secondary">
        {formatBestSet(props)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  lines: { gap: spacing.xs },
});
