import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasurementType } from '../../../api/generated';
import { AchievementBadge } from '../../../components/AchievementBadge';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChipRow } from '../../../components/ChipRow';
import { SectionHeader } from '../../../components/SectionHeader';
import type { AllTimeBests, SessionSet } from '../../../domain/allTimeBests';
import { formatRelativeDay, getSessionDate } from '../../../domain/dates';
import { METRIC_LABELS } from '../../../domain/metricText';
import { formatSet } from '../../../domain/setText';
import { formatWeight } from '../../../domain/weight';
import { sizes, spacing } from '../../../theme';
import type { HistoryViewProps } from '../../history/historyViewProps';
import { formatBestValue } from '../graphText';

interface DisplayProps extends Pick<HistoryViewProps, 'unit' | 'today' | 'onOpenSession'> {
  measurementType: MeasurementType;
}

interface AllTimeBestListProps extends DisplayProps {
  bests: AllTimeBests;
}

interface RepBestCardProps extends DisplayProps {
  best: SessionSet;
}

interface BestRowProps extends RepBestCardProps {
  badge: ReactElement;
  label: string;
  value: string;
}

/** Each personal best opens the session in which it was set. */
export function AllTimeBestList({
  bests: { metric, metricBest, heaviest, repBests },
  ...displayProps
}: AllTimeBestListProps): ReactElement | null {
  const { unit } = displayProps;
  if (metricBest === null && heaviest === null) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title="Records" detail="All time" />
      <Card padding="compact" style={styles.section}>
        {metricBest && (
          <BestRow
            best={metricBest}
            badge={<AchievementBadge kind="personal_best" />}
            label={METRIC_LABELS[metric]}
            value={formatBestValue(metricBest, metric, unit)}
            {...displayProps}
          />
        )}
        {heaviest && (
          <BestRow
            best={heaviest}
            badge={<AchievementBadge kind="personal_best" text={unit.toUpperCase()} />}
            label="Heaviest weight"
            value={formatWeight(heaviest.set.weightKg ?? 0, heaviest.set.enteredUnit, unit)}
            {...displayProps}
          />
        )}
      </Card>
      {repBests.length > 1 && (
        <>
          <AppText role="heading" variant="labelStrong" tone="secondary">
            Most reps by weight
          </AppText>
          <ChipRow>
            {repBests.map((best) => (
              <RepBestCard key={best.set.id} best={best} {...displayProps} />
            ))}
          </ChipRow>
        </>
      )}
    </View>
  );
}

function BestRow({
  best: { session, set },
  badge,
  label,
  value,
  measurementType,
  unit,
  today,
  onOpenSession,
}: BestRowProps): ReactElement {
  const setText = formatSet(set, measurementType, unit);
  const dateText = formatRelativeDay(getSessionDate(session), today);
  const detail = setText === value ? dateText : `${setText} · ${dateText}`;
  return (
    <AppPressable
      aria-label={`${label}: ${value}, ${detail}`}
      onPress={() => onOpenSession(session.id)}
      style={styles.row}
    >
      {badge}
      <View style={styles.description}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{value}</AppText>
    </AppPressable>
  );
}

function RepBestCard({
  best: { session, set },
  measurementType,
  unit,
  today,
  onOpenSession,
}: RepBestCardProps): ReactElement {
  return (
    <Card padding="compact" onPress={() => onOpenSession(session.id)}>
      <AppText variant="bodyStrong">{formatSet(set, measurementType, unit)}</AppText>
      <AppText variant="caption" tone="secondary">
        {formatRelativeDay(getSessionDate(session), today)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.xs,
  },
  description: { flex: 1 },
});
