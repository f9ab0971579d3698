import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { colors } from '../../theme';
import type { PlottedPoint } from './chartGeometry';
import type { ChartLayout } from './chartLayout';
import { ChartMarker } from './ChartMarker';
import { ChartSeries } from './ChartSeries';

/** Up to this count, every point has a marker. */
const MAX_MARKER_COUNT = 16;
/** Above this count, the line is thinner. */
const DENSE_POINT_COUNT = 100;

interface ChartPlotProps {
  layout: ChartLayout;
  color: string;
  selectedPoint?: PlottedPoint;
}

export function ChartPlot({
  layout: { area, points },
  color,
  selectedPoint,
}: ChartPlotProps): ReactElement {
  const highlightedPoint = selectedPoint ?? points.at(-1);
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <ChartSeries
        positions={points}
        baselineY={area.bottom}
        color={color}
        strokeWidth={points.length > DENSE_POINT_COUNT ? 1.5 : 2.5}
      />
      {points.length <= MAX_MARKER_COUNT &&
        points.map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={3} fill={color} />)}
      {selectedPoint && (
        <Line
          x1={selectedPoint.x}
          x2={selectedPoint.x}
          y1={0}
          y2={area.bottom}
          stroke={colors.textSecondary}
          strokeDasharray="3 4"
        />
      )}
      {highlightedPoint && <ChartMarker position={highlightedPoint} color={color} />}
    </Svg>
  );
}
