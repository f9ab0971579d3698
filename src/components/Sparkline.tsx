import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { toneColors, type Tone } from '../theme';
import { calculatePlot, selectVisiblePoints, type ChartPoint } from './charts/chartGeometry';
import { ChartSeries } from './charts/ChartSeries';

const MARKER_RADIUS = 3;

interface SparklineProps {
  points: readonly ChartPoint[];
  width?: number;
  height?: number;
  tone?: Tone;
}

/** A decorative trend line for a list row. The row states the figures in text. */
export function Sparkline({
  points,
  width = 64,
  height = 28,
  tone = 'accent',
}: SparklineProps): ReactElement {
  const area = {
    left: MARKER_RADIUS,
    top: MARKER_RADIUS,
    right: width - MARKER_RADIUS,
    bottom: height - MARKER_RADIUS,
  };
  const positions = calculatePlot(selectVisiblePoints(points), area).points;
  const lastPosition = positions.at(-1);
  const color = toneColors[tone];
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <ChartSeries positions={positions} baselineY={height} color={color} strokeWidth={1.75} />
        {lastPosition && (
          <Circle cx={lastPosition.x} cy={lastPosition.y} r={MARKER_RADIUS} fill={color} />
        )}
      </Svg>
    </View>
  );
}
