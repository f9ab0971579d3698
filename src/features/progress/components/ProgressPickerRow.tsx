import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary, WeightUnit } from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { Sparkline } from '../../../components/Sparkline';
import { formatRelativeDay, getSessionDate } from '../../../domain/dates';
import type { ExerciseHistoryEntry } from '../../../domain/exerciseHistory';
import { formatQuantity } from '../../../domain/numbers';
import { listSessionBests } from '../../../domain/progressGraph';
import { getProgressMetric } from '../../../domain/progressMetric';
import { spacing } from '../../../theme';
import { createChartPoints, getValueAxis } from '../graphAxes';
import { formatBestValue } from '../graphText';

const SPARKLINE_SESSION_COUNT = 12;

interface ProgressPickerRowProps {
  exercise: ExerciseSummary;
  entries: readonly ExerciseHistoryEntry[] | undefined;
  unit: WeightUnit;
  today: Date;
  isSelected: boolean;
  onSelect: (exerciseId: string) => void;
}

export const ProgressPickerRow = memo(function ProgressPickerRow({
  exercise,
  entries = [],
  unit,
  today,
  isSelected,
  onSelect,
}: ProgressPickerRowProps): ReactElement {
  const metric = getProgressMetric(entries, exercise.measurementType);
  const bests = listSessionBests(entries.slice(0, SPARKLINE_SESSION_COUNT), metric);
  const [latest] = bests;

  function formatDetail(): string {
    if (entries.length === 0) return 'No history';
    if (!latest) return formatQuantity(entries.length, 'session');
    const dateText = formatRelativeDay(getSessionDate(latest.session), today);
    return `${formatBestValue(latest, metric, unit)} · ${dateText}`;
  }

  const detail = formatDetail();
  return (
    <AppPressable
      role="radio"
      aria-label={`${exercise.name}, ${detail}`}
      aria-checked={isSelected}
      onPress={() => onSelect(exercise.id)}
      style={styles.row}
    >
      <MuscleThumbnail muscleGroup={exercise.muscleGroup} />
      <View style={styles.description}>
        <AppText variant="bodyStrong" tone={isSelected ? 'accent' : 'primary'}>
          {exercise.name}
        </AppText>
        <AppText variant="label" tone="secondary">
          {detail}
        </AppText>
      </View>
      {latest && <Sparkline points={createChartPoints(bests, getValueAxis(metric, unit))} />}
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  description: { flex: 1 },
});
