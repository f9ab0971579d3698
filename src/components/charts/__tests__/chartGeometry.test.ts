import {
  calculatePlot,
  createSeriesPaths,
  downsamplePositions,
  findNearestPoint,
  selectVisiblePoints,
} from '../chartGeometry';

const AREA = { left: 0, right: 100, top: 0, bottom: 50 };
const POINTS = [
  { timestamp: 0, value: 60 },
  { timestamp: 100, value: 70 },
  { timestamp: 1000, value: 80 },
];

describe('selectVisiblePoints', () => {
  it('sorts by timestamp', () => {
    const points = selectVisiblePoints([...POINTS].reverse());

    expect(points.map((point) => point.timestamp)).toEqual([0, 100, 1000]);
  });

  it('omits points outside the range', () => {
    expect(selectVisiblePoints(POINTS, { start: 100, end: 999 })).toEqual([
      { timestamp: 100, value: 70 },
    ]);
  });

  it('omits non-finite values', () => {
    expect(selectVisiblePoints([{ timestamp: 0, value: NaN }])).toEqual([]);
  });
});

describe('calculatePlot', () => {
  it('spaces points in proportion to time', () => {
    expect(calculatePlot(POINTS, AREA).points.map((point) => point.x)).toEqual([0, 10, 100]);
  });

  it('scales time to a fixed range', () => {
    const { points } = calculatePlot(POINTS, AREA, { timeRange: { start: 0, end: 2000 } });

    expect(points.map((point) => point.x)).toEqual([0, 5, 50]);
  });

  it('scales values to the ticks, with larger values at smaller y', () => {
    const { points } = calculatePlot(POINTS, AREA, { valueTicks: [60, 100] });

    expect(points.map((point) => point.y)).toEqual([50, 37.5, 25]);
  });

  it('centres a single point', () => {
    expect(calculatePlot([{ timestamp: 7, value: 60 }], AREA).points).toMatchObject([
      { x: 50, y: 25 },
    ]);
  });
});

describe('findNearestPoint', () => {
  it.each([
    [-20, 60],
    [54, 70],
    [56, 80],
  ])('at x = %d returns the point with value %d', (x, expected) => {
    expect(findNearestPoint(calculatePlot(POINTS, AREA).points, x)?.value).toBe(expected);
  });
});

describe('downsamplePositions', () => {
  const positions = Array.from({ length: 1000 }, (_, index) => ({ x: index / 10, y: index }));

  it('keeps two positions per 4 pt column', () => {
    expect(downsamplePositions(positions)).toHaveLength(50);
  });

  it('keeps an outlier', () => {
    const positionsWithOutlier = positions.map(({ x, y }) => ({ x, y: x === 50 ? -1 : y }));

    expect(downsamplePositions(positionsWithOutlier)).toContainEqual({ x: 50, y: -1 });
  });
});

describe('createSeriesPaths', () => {
  it('closes the area along the baseline', () => {
    expect(
      createSeriesPaths(
        [
          { x: 10, y: 40 },
          { x: 90, y: 5 },
        ],
        50,
      )?.area,
    ).toBe('M10.0 40.0L90.0 5.0V50H10.0Z');
  });

  it('returns null for a single position', () => {
    expect(createSeriesPaths([{ x: 10, y: 40 }], 50)).toBeNull();
  });
});
