import {
  calculatePlot,
  selectVisiblePoints,
  type ChartPoint,
  type PlotArea,
  type PlottedPoint,
} from './chartGeometry';
import { calculateDateTicks, calculateValueTicks, type TimeRange } from './chartTicks';

/** Space around the plot area that keeps markers and labels from being clipped. */
const EDGE_INSET = 10;
const VALUE_AXIS_WIDTH = 44;
const DATE_AXIS_HEIGHT = 28;
const VALUE_TICK_SPACING = 44;
const DATE_TICK_SPACING = 56;

interface ChartLayoutOptions {
  width: number;
  height: number;
  hasAxes: boolean;
  range?: TimeRange;
}

export interface ChartLayout {
  area: PlotArea;
  points: PlottedPoint[];
  valueTicks: { value: number; y: number }[];
  dateTicks: { label: string; x: number }[];
}

export function calculateChartLayout(
  points: readonly ChartPoint[],
  { width, height, hasAxes, range }: ChartLayoutOptions,
): ChartLayout {
  const visiblePoints = selectVisiblePoints(points, range);
  const area = {
    left: EDGE_INSET,
    top: EDGE_INSET,
    right: width - (hasAxes ? VALUE_AXIS_WIDTH : EDGE_INSET),
    bottom: height - (hasAxes ? DATE_AXIS_HEIGHT : EDGE_INSET),
  };
  if (!hasAxes || visiblePoints.length === 0) {
    const plot = calculatePlot(visiblePoints, area, { timeRange: range });
    return { area, points: plot.points, valueTicks: [], dateTicks: [] };
  }

  const valueIntervalCount = Math.max(2, Math.round((area.bottom - area.top) / VALUE_TICK_SPACING));
  const maxDateTickCount = Math.max(2, Math.floor((area.right - area.left) / DATE_TICK_SPACING));
  const valueTicks = calculateValueTicks(
    visiblePoints.map((point) => point.value),
    valueIntervalCount,
  );
  const plot = calculatePlot(visiblePoints, area, { timeRange: range, valueTicks });
  return {
    area,
    points: plot.points,
    valueTicks: valueTicks.map((value) => ({ value, y: plot.scaleValue(value) })),
    dateTicks: calculateDateTicks(plot.timeRange, maxDateTickCount).map(({ timestamp, label }) => ({
      label,
      x: plot.scaleTime(timestamp),
    })),
  };
}
