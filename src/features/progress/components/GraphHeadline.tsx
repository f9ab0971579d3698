import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { formatRelativeDay, getSessionDate } from '../../../domain/dates';
import { METRIC_LABELS } from '../../../domain/metricText';
import type { ProgressGraph } from '../../../domain/progressGraph';
import { isImprovement } from '../../../domain/progressMetric';
import { spacing, typography } from '../../../theme';
import { formatBestValue, formatTrend } from '../graphText';

interface GraphHeadlineProps {
  graph: ProgressGraph;
  unit: WeightUnit;
  today: Date;
}

/** The latest value of `graph`, and its change since the first. */
export function GraphHeadline({ graph, unit, today }: GraphHeadlineProps): ReactElement {
  const { metric, points, gain } = graph;
  const latest = points.at(-1);
  const [figure, unitLabel] = latest ? formatBestValue(latest, metric, unit).split(' ') : ['–'];
  const hasImproved = gain !== null && isImprovement(gain, metric);

  return (
    <View accessible>
      <AppText variant="label" tone="secondary">
        {METRIC_LABELS[metric]}
        {latest && ` · ${formatRelativeDay(getSessionDate(latest.session), today)}`}
      </AppText>
      <View style={styles.figures}>
        <AppText variant="display">
          {figure}
          {unitLabel ? (
            <AppText
              variant="title"
              tone="secondary"
              style={styles.unit}
            >{` ${unitLabel}`}</AppText>
          ) : null}
        </AppText>
        <AppText variant="labelStrong" tone={hasImproved ? 'gain' : 'secondary'}>
          {points.length === 1 ? '1 session in this period' : formatTrend(graph, unit, today)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  // A smaller line height on nested text would apply to the whole line and clip the figure.
  unit: { lineHeight: typography.display.lineHeight },
});
