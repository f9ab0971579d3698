import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { spacing, toneColors } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChartAxes } from './charts/ChartAxes';
import { findNearestPoint, type ChartPoint } from './charts/chartGeometry';
import { calculateChartLayout } from './charts/chartLayout';
import { ChartPlot } from './charts/ChartPlot';
import type { TimeRange } from './charts/chartTicks';
import { ChartTooltip } from './charts/ChartTooltip';
import { Icon } from './Icon';

/** A drag selects points if it moves this far horizontally first; otherwise the parent scrolls. */
const DRAG_THRESHOLD = 8;

interface LineChartProps {
  points: readonly ChartPoint[];
  /** What screen readers announce instead of the picture. */
  summary: string;
  /** Fixes the time axis and omits the points outside it. Defaults to the extent of `points`. */
  range?: TimeRange;
  tone?: 'accent' | 'primary';
  height?: number;
  hasAxes?: boolean;
  /** Set to false in a pressable card or an exported image. */
  isInteractive?: boolean;
  /** Formats the value of the selected point, with its unit. */
  formatValue?: (value: number) => string;
  /** Formats a label of the value axis, which has room for about five characters. */
  formatTick?: (value: number) => string;
  emptyMessage?: string;
}

export function LineChart({
  points,
  summary,
  range,
  tone = 'accent',
  height = 220,
  hasAxes = true,
  isInteractive = true,
  formatValue = String,
  formatTick = String,
  emptyMessage = 'Nothing logged in this period',
}: LineChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<ChartPoint>();
  const layout = useMemo(
    () => calculateChartLayout(points, { width, height, hasAxes, range }),
    [points, width, height, hasAxes, range],
  );

  if (layout.points.length === 0) {
    return (
      <Card variant="dashed" style={[styles.empty, { minHeight: height }]}>
        <Icon name="analytics-outline" tone="secondary" />
        <AppText variant="label" tone="secondary" align="center">
          {emptyMessage}
        </AppText>
      </Card>
    );
  }

  const selectedPoint = layout.points.find(
    ({ timestamp, value }) => timestamp === selection?.timestamp && value === selection.value,
  );
  const dragGesture = Gesture.Pan()
    .enabled(isInteractive)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setSelection(findNearestPoint(layout.points, x)));
  const tapGesture = Gesture.Tap()
    .enabled(isInteractive)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => {
      const nearestPoint = findNearestPoint(layout.points, x);
      setSelection(nearestPoint === selectedPoint ? undefined : nearestPoint);
    });

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <>
            <ChartAxes layout={layout} formatTick={formatTick} />
            <ChartPlot layout={layout} color={toneColors[tone]} selectedPoint={selectedPoint} />
            {selectedPoint && (
              <ChartTooltip point={selectedPoint} chartWidth={width} formatValue={formatValue} />
            )}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
