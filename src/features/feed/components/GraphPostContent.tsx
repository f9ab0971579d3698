import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GraphContent, WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import {
  formatMetricGain,
  formatMetricValue,
  GRAPH_RANGE_LABELS,
  METRIC_LABELS,
} from '../../../domain/metricText';
import { isImprovement } from '../../../domain/progressMetric';
import { spacing } from '../../../theme';

interface GraphPostContentProps {
  content: GraphContent;
  unit: WeightUnit;
}

export function GraphPostContent({ content, unit }: GraphPostContentProps): ReactElement {
  const { metric, range, latestValue, gain } = content.graph;
  return (
    <View>
      <AppText variant="labelStrong">
        {content.exerciseName} · {GRAPH_RANGE_LABELS[range]}
      </AppText>
      <View style={styles.figures}>
        <AppText variant="largeTitle">{formatMetricValue(latestValue, metric, unit)}</AppText>
        <AppText variant="bodyStrong" tone={isImprovement(gain, metric) ? 'gain' : 'secondary'}>
          {formatMetricGain(gain, metric, unit)}
        </AppText>
      </View>
      <AppText variant="caption" tone="secondary">
        {METRIC_LABELS[metric]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
