import type { MeasurementType, SetLog } from '../../api/generated';
import { findAllTimeBests, type AllTimeBests } from '../allTimeBests';
import { buildExerciseHistory } from '../exerciseHistory';
import { buildSet, buildSingleExerciseSession, buildTimedSet } from './builders';

function findBests(
  setsByDate: Record<string, SetLog[]>,
  measurementType: MeasurementType = 'weight_reps',
) {
  const history = buildExerciseHistory(
    Object.entries(setsByDate).map(([date, sets]) => buildSingleExerciseSession(date, sets)),
  );
  return findAllTimeBests(history.get('bench') ?? [], measurementType);
}

function listRepBestValues({ repBests }: AllTimeBests) {
  return repBests.map(({ set }) => [set.weightKg, set.reps]);
}

it('finds the best estimate and the heaviest weight in different sets', () => {
  const bests = findBests({ '2026-06-01': [buildSet(100, 5)], '2026-06-08': [buildSet(110, 1)] });

  expect(bests).toMatchObject({
    metricBest: { value: 116.6667 },
    heaviest: { set: { weightKg: 110 } },
  });
});

it('ignores warm-ups', () => {
  const bests = findBests({ '2026-06-01': [buildSet(100, 5, { setType: 'warmup' })] });

  expect(bests).toMatchObject({ metricBest: null, heaviest: null, repBests: [] });
});

it('attributes weights within 0.01 kg to the earliest session', () => {
  const bests = findBests({
    '2026-06-01': [buildSet(100, 5)],
    '2026-06-08': [buildSet(100.005, 5)],
  });

  expect(bests.heaviest?.session.startedAt).toBe('2026-06-01T12:00:00.000Z');
});

it('omits a rep best that another set matches in both weight and reps', () => {
  const bests = findBests({
    '2026-06-01': [buildSet(100, 3), buildSet(95, 5), buildSet(80, 10)],
    '2026-06-08': [buildSet(100, 5), buildSet(110, 1)],
  });

  expect(listRepBestValues(bests)).toEqual([
    [110, 1],
    [100, 5],
    [80, 10],
  ]);
});

it('ranks less assistance as the greater load', () => {
  const sets = [buildSet(35, 8), buildSet(25, 8), buildSet(40, 12)];

  expect(listRepBestValues(findBests({ '2026-06-01': sets }, 'assisted_reps'))).toEqual([
    [25, 8],
    [40, 12],
  ]);
});

it.each([
  ['assisted_reps', buildSet(25, 8)],
  ['bodyweight_reps', buildSet(null, 8)],
  ['duration', buildTimedSet(60)],
] as const)('has no heaviest weight for a %s set without a load', (measurementType, set) => {
  expect(findBests({ '2026-06-01': [set] }, measurementType).heaviest).toBeNull();
});
