import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GraphRange, WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { LineChart } from '../../../components/LineChart';
import {
  formatBodyWeightChange,
  listBodyWeightPoints,
  type DatedWeight,
} from '../../../domain/bodyWeight';
import { formatWeight } from '../../../domain/weight';
import { spacing } from '../../../theme';
import { getTimeRange } from '../graphAxes';
import { GraphRangeControl } from './GraphRangeControl';

interface BodyWeightGraphProps {
  /** Newest first. */
  entries: readonly DatedWeight[];
  unit: WeightUnit;
  today: Date;
  chartHeight?: number;
  /** A control beside the latest weight. */
  action?: ReactNode;
}

export function BodyWeightGraph({
  entries,
  unit,
  today,
  chartHeight,
  action,
}: BodyWeightGraphProps): ReactElement {
  const [range, setRange] = useState<GraphRange>(() =>
    listBodyWeightPoints(entries, 'three_months', unit, today).length > 0
      ? 'three_months'
      : 'all_time',
  );
  const points = useMemo(
    () => listBodyWeightPoints(entries, range, unit, today),
    [entries, range, unit, today],
  );
  const [latest] = entries;
  const latestText = latest ? formatWeight(latest.weightKg, latest.enteredUnit, unit) : '–';
  const changeText = formatBodyWeightChange(points, unit, today);

  return (
    <View style={styles.graph}>
      <View style={styles.headline}>
        <View accessible style={styles.figures}>
          <AppText variant="largeTitle">{latestText}</AppText>
          <AppText variant="label" tone="secondary">
            {changeText}
          </AppText>
        </View>
        {action}
      </View>
      <LineChart
        points={points}
        range={getTimeRange(range, points, today)}
        tone="primary"
        height={chartHeight}
        summary={`Body weight: ${latestText}, ${changeText}`}
        formatValue={(value) => `${value} ${unit}`}
        emptyMessage="Try a longer period"
      />
      <GraphRangeControl value={range} onChange={setRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: spacing.md },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  figures: { flexGrow: 1, flexBasis: 136 },
});
