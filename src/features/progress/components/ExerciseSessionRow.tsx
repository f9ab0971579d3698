import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasurementType, ProgressMetric } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatRelativeDay, getSessionDate } from '../../../domain/dates';
import type { ExerciseHistoryEntry } from '../../../domain/exerciseHistory';
import { findBestSet } from '../../../domain/progressMetric';
import { isWorkingSet } from '../../../domain/sets';
import { formatSetList } from '../../../domain/setText';
import { sizes, spacing } from '../../../theme';
import type { HistoryViewProps } from '../../history/historyViewProps';
import { formatBestValue } from '../graphText';

interface ExerciseSessionRowProps extends Pick<
  HistoryViewProps,
  'unit' | 'today' | 'onOpenSession'
> {
  entry: ExerciseHistoryEntry;
  measurementType: MeasurementType;
  metric: ProgressMetric;
  isFirstTime: boolean;
}

export const ExerciseSessionRow = memo(function ExerciseSessionRow({
  entry: { session, sets },
  measurementType,
  metric,
  isFirstTime,
  unit,
  today,
  onOpenSession,
}: ExerciseSessionRowProps): ReactElement {
  const best = findBestSet(sets, metric);
  return (
    <AppPressable onPress={() => onOpenSession(session.id)} style={styles.row}>
      <View style={styles.description}>
        <AppText variant="bodyStrong">{formatRelativeDay(getSessionDate(session), today)}</AppText>
        <AppText variant="label" tone="secondary">
          {formatSetList(sets.filter(isWorkingSet), measurementType, unit) || 'Warm-up only'}
        </AppText>
      </View>
      <View style={styles.result}>
        {best && (
          <AppText variant="bodyStrong" tone="accent">
            {formatBestValue(best, metric, unit)}
          </AppText>
        )}
        {isFirstTime && (
          <AppText variant="caption" tone="secondary">
            First time
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" tone="secondary" size={sizes.iconInline} />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
  result: { alignItems: 'flex-end' },
});
