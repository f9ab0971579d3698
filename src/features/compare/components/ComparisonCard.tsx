import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { METRIC_LABELS } from '../../../domain/metricText';
import { formatSet } from '../../../domain/setText';
import { useAppSelector } from '../../../store/hooks';
import { colors, radii, sizes, spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { formatLastSet, formatMetricBest, type MetricBest } from '../comparison';
import { useViewerResults } from '../hooks/useViewerResults';

interface ComparisonCardProps {
  exercise: ExerciseSummary;
  authorName: string;
  authorBest: MetricBest;
}

interface RatioBarProps {
  authorBest: MetricBest;
  viewerBest: MetricBest;
}

/** One exercise of a session post: the author's result at the left, the viewer's at the right. */
export function ComparisonCard({
  exercise,
  authorName,
  authorBest,
}: ComparisonCardProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  const viewer = useViewerResults(exercise);
  const metricLabel = METRIC_LABELS[authorBest.metric];
  const authorValue = formatMetricBest(authorBest, unit);
  const viewerValue = viewer.results
    ? formatMetricBest(viewer.results.best, unit)
    : viewer.placeholder;
  const lastSet = viewer.results && formatLastSet(viewer.results, unit);
  const summary = [
    exercise.name,
    metricLabel,
    `${authorName}: ${authorValue}`,
    `You: ${viewerValue}`,
    lastSet,
  ];

  return (
    <Card
      accessible
      aria-label={summary.filter(Boolean).join('. ')}
      padding="compact"
      onPress={viewer.results ? viewer.openGraph : undefined}
      style={styles.card}
    >
      <View style={styles.row}>
        <MuscleThumbnail muscleGroup={exercise.muscleGroup} size={sizes.touchTarget} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{exercise.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {metricLabel}
          </AppText>
        </View>
        {viewer.results && <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />}
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="heading">{authorValue}</AppText>
          <AppText variant="caption" tone="secondary">
            Top set: {formatSet(authorBest.set, exercise.measurementType, unit)}
          </AppText>
        </View>
        {viewer.results ? (
          <View style={styles.fill}>
            <AppText variant="heading" tone="accent" align="right">
              {viewerValue}
            </AppText>
            <AppText variant="caption" tone="secondary" align="right">
              {lastSet}
            </AppText>
          </View>
        ) : (
          <AppText variant="label" tone="secondary" align="right" style={styles.fill}>
            {viewerValue}
          </AppText>
        )}
      </View>
      {viewer.results && <RatioBar authorBest={authorBest} viewerBest={viewer.results.best} />}
    </Card>
  );
}

function RatioBar({ authorBest, viewerBest }: RatioBarProps): ReactElement | null {
  // Less assistance is better, so the longer segment would mark the weaker result.
  if (authorBest.metric !== viewerBest.metric || authorBest.metric === 'assistance') {
    return null;
  }
  const authorFraction = authorBest.value / (authorBest.value + viewerBest.value);
  return (
    <View style={styles.bar}>
      <View style={[styles.segment, styles.authorSegment, { flexGrow: authorFraction }]} />
      <View style={[styles.segment, styles.viewerSegment, { flexGrow: 1 - authorFraction }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', gap: spacing.xs, marginBottom: spacing.xs },
  segment: { height: 6, borderRadius: radii.pill },
  authorSegment: { backgroundColor: colors.textSecondary },
  viewerSegment: { backgroundColor: colors.accent },
});
