import type { TimeRange } from './chartTicks';

export interface ChartPoint {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  value: number;
}

export interface Position {
  x: number;
  y: number;
}

export type PlottedPoint = ChartPoint & Position;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface Plot {
  points: PlottedPoint[];
  timeRange: TimeRange;
  scaleTime: (timestamp: number) => number;
  scaleValue: (value: number) => number;
}

interface PlotDomain {
  /** Defaults to the extent of the points. */
  timeRange?: TimeRange;
  /** Values that the vertical axis includes in addition to those of the points. */
  valueTicks?: readonly number[];
}

/** Width in pt of the column within which `downsamplePositions` keeps two positions. */
const COLUMN_WIDTH = 4;

/** Returns the finite points within `range`, in ascending order of timestamp. */
export function selectVisiblePoints(
  points: readonly ChartPoint[],
  range?: TimeRange,
): ChartPoint[] {
  return points
    .filter(({ timestamp, value }) => Number.isFinite(timestamp) && Number.isFinite(value))
    .filter(({ timestamp }) => !range || (timestamp >= range.start && timestamp <= range.end))
    .sort((first, second) => first.timestamp - second.timestamp);
}

/** Maps `points`, which must be in ascending order of timestamp, to positions in `area`. */
export function calculatePlot(
  points: readonly ChartPoint[],
  area: PlotArea,
  { timeRange = calculateTimeRange(points), valueTicks = [] }: PlotDomain = {},
): Plot {
  const values = [...valueTicks, ...points.map((point) => point.value)];
  const scaleTime = createScale(timeRange.start, timeRange.end, area.left, area.right);
  const scaleValue = createScale(Math.min(...values), Math.max(...values), area.bottom, area.top);
  return {
    points: points.map((point) => ({
      ...point,
      x: scaleTime(point.timestamp),
      y: scaleValue(point.value),
    })),
    timeRange,
    scaleTime,
    scaleValue,
  };
}

export function findNearestPoint(
  points: readonly PlottedPoint[],
  x: number,
): PlottedPoint | undefined {
  return points.reduce<PlottedPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.x - x) < Math.abs(point.x - x) ? nearest : point,
    undefined,
  );
}

/** Keeps both end positions, and the highest and lowest position in each column. */
export function downsamplePositions(positions: readonly Position[]): Position[] {
  const columns = new Map<number, { top: Position; bottom: Position }>();
  for (const position of positions) {
    const columnIndex = Math.floor(position.x / COLUMN_WIDTH);
    const { top, bottom } = columns.get(columnIndex) ?? { top: position, bottom: position };
    columns.set(columnIndex, {
      top: position.y < top.y ? position : top,
      bottom: position.y > bottom.y ? position : bottom,
    });
  }
  const extremes = new Set([...columns.values()].flatMap(({ top, bottom }) => [top, bottom]));
  return positions.filter(
    (position, index) => index === 0 || index === positions.length - 1 || extremes.has(position),
  );
}

/** Returns SVG path data for the line, and for the area between the line and `baselineY`. */
export function createSeriesPaths(
  positions: readonly Position[],
  baselineY: number,
): { line: string; area: string } | null {
  const [first, second] = positions;
  if (!first || !second) {
    return null;
  }
  const vertices = downsamplePositions(positions).map(
    ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  const line = `M${vertices.join('L')}`;
  return { line, area: `${line}V${baselineY}H${first.x.toFixed(1)}Z` };
}

function calculateTimeRange(points: readonly ChartPoint[]): TimeRange {
  return { start: points[0]?.timestamp ?? 0, end: points.at(-1)?.timestamp ?? 0 };
}

/** Returns a linear scale. A domain of zero length maps to the middle of the output range. */
function createScale(
  domainStart: number,
  domainEnd: number,
  outputStart: number,
  outputEnd: number,
): (input: number) => number {
  return (input) => {
    const fraction =
      domainEnd === domainStart ? 0.5 : (input - domainStart) / (domainEnd - domainStart);
    return outputStart + fraction * (outputEnd - outputStart);
  };
}
