import type { GraphRange, MeasurementType, SetLog } from '../../api/generated';
import { buildExerciseHistory } from '../exerciseHistory';
import { buildProgressGraph, type ProgressGraph } from '../progressGraph';
import { convertToKg } from '../weight';
import { buildSet, buildSingleExerciseSession, buildTimedSet } from './builders';

const NOW = new Date(2026, 5, 15, 18);

function buildGraph(
  setsByDate: Record<string, SetLog[]>,
  measurementType: MeasurementType = 'weight_reps',
  range: GraphRange = 'all_time',
): ProgressGraph {
  const sessions = Object.entries(setsByDate).map(([date, sets]) =>
    buildSingleExerciseSession(date, sets),
  );
  const entries = buildExerciseHistory(sessions).get('bench') ?? [];
  return buildProgressGraph(entries, measurementType, range, NOW);
}

it.each([
  ['estimated_max', 'weight_reps', [buildSet(105, 1), buildSet(100, 5)], 116.6667],
  ['reps', 'weight_reps', [buildSet(0, 12), buildSet(20, 40)], 40],
  ['reps', 'bodyweight_reps', [buildSet(null, 12), buildSet(10, 5)], 12],
  ['assistance', 'assisted_reps', [buildSet(35, 8), buildSet(25, 6)], 25],
  ['duration', 'duration', [buildTimedSet(60), buildTimedSet(45)], 60],
  ['distance', 'distance_duration', [buildTimedSet(1800), buildTimedSet(1500, 5000)], 5000],
  ['duration', 'distance_duration', [buildTimedSet(1800)], 1800],
] as const)('plots the best %s of a %s session', (metric, measurementType, sets, value) => {
  expect(buildGraph({ '2026-06-01': [...sets] }, measurementType)).toMatchObject({
    metric,
    points: [{ value }],
  });
});

it('plots 45 lb and 45 kg on one kg scale', () => {
  const graph = buildGraph({
    '2026-06-01': [buildSet(convertToKg(45, 'lb'), 1, { enteredUnit: 'lb' })],
    '2026-06-08': [buildSet(45, 1)],
  });

  expect(graph.points.map(({ value }) => value)).toEqual([20.4117, 45]);
});

it('omits a session without a value for the metric', () => {
  const graph = buildGraph({ '2026-06-01': [buildSet(100, 1)], '2026-06-08': [buildSet(20, 40)] });

  expect(graph.points).toMatchObject([{ value: 100 }]);
});

it.each([
  ['one_month', [105, 110]],
  ['three_months', [100, 105, 110]],
  ['one_year', [90, 100, 105, 110]],
  ['all_time', [80, 90, 100, 105, 110]],
] as const)('limits the points to %s, including its first day', (range, expected) => {
  const setsByDate = {
    '2025-06-14': [buildSet(80, 1)],
    '2025-06-15': [buildSet(90, 1)],
    '2026-03-15': [buildSet(100, 1)],
    '2026-05-15': [buildSet(105, 1)],
    '2026-06-15': [buildSet(110, 1)],
  };

  expect(buildGraph(setsByDate, 'weight_reps', range).points.map(({ value }) => value)).toEqual(
    expected,
  );
});

it('calculates the gain from the first point to the last', () => {
  const graph = buildGraph({
    '2026-06-01': [buildSet(100, 1)],
    '2026-06-04': [buildSet(120, 1)],
    '2026-06-08': [buildSet(110, 1)],
  });

  expect(graph.gain).toBe(10);
});

it('has no gain with one point', () => {
  expect(buildGraph({ '2026-06-01': [buildSet(100, 1)] }).gain).toBeNull();
});

it('has no points without history', () => {
  expect(buildGraph({})).toMatchObject({ points: [], gain: null });
});
