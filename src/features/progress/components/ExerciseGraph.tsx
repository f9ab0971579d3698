import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GraphRange, MeasurementType, WeightUnit } from '../../../api/generated';
import { LineChart } from '../../../components/LineChart';
import type { ExerciseHistoryEntry } from '../../../domain/exerciseHistory';
import { buildProgressGraph } from '../../../domain/progressGraph';
import { spacing } from '../../../theme';
import { createChartPoints, getDefaultRange, getTimeRange, getValueAxis } from '../graphAxes';
import { formatGraphSummary } from '../graphText';
import { GraphHeadline } from './GraphHeadline';
import { GraphRangeControl } from './GraphRangeControl';

export interface RangeSelectionProps {
  /** Null selects a range that suits the history. */
  initialRange?: GraphRange | null;
  onRangeChange?: (range: GraphRange) => void;
}

interface ExerciseGraphProps extends RangeSelectionProps {
  /** The whole history of one exercise, newest first. */
  entries: readonly ExerciseHistoryEntry[];
  measurementType: MeasurementType;
  unit: WeightUnit;
  today: Date;
}

export function ExerciseGraph({
  entries,
  measurementType,
  unit,
  today,
  initialRange = null,
  onRangeChange,
}: ExerciseGraphProps): ReactElement {
  const [selectedRange, setSelectedRange] = useState(initialRange);
  const range = selectedRange ?? getDefaultRange(entries, today);
  const graph = useMemo(
    () => buildProgressGraph(entries, measurementType, range, today),
    [entries, measurementType, range, today],
  );
  const chartProps = useMemo(() => {
    const axis = getValueAxis(graph.metric, unit);
    const points = createChartPoints(graph.points, axis);
    return {
      points,
      range: getTimeRange(range, points, today),
      summary: formatGraphSummary(graph, range, unit),
      formatValue: axis.formatValue,
      formatTick: axis.formatTick,
    };
  }, [graph, range, unit, today]);

  function selectRange(nextRange: GraphRange): void {
    setSelectedRange(nextRange);
    onRangeChange?.(nextRange);
  }

  return (
    <View style={styles.graph}>
      <GraphHeadline graph={graph} unit={unit} today={today} />
      <LineChart {...chartProps} />
      <GraphRangeControl value={range} onChange={selectRange} />
    </View>
  );
}

const styles = StyleSheet.create({
  graph: { gap: spacing.md },
});
