import type { MeasurementType, PersonalBest, SetLog } from '../../api/generated';
import { buildExerciseHistory } from '../exerciseHistory';
import { detectSessionPersonalBests } from '../personalBests';
import { formatPersonalBest } from '../personalBestText';
import {
  buildExercise,
  buildSet,
  buildSingleExerciseSession,
  buildTimedSet,
  indexExercises,
} from './builders';

function detectBests(
  earlierSets: SetLog[],
  sets: SetLog[],
  measurementType: MeasurementType = 'weight_reps',
): PersonalBest[] {
  return detectSessionPersonalBests(
    buildSingleExerciseSession('2026-03-08', sets),
    buildExerciseHistory([buildSingleExerciseSession('2026-03-01', earlierSets)]),
    indexExercises(buildExercise({ measurementType })),
  );
}

it('finds none in the first session of an exercise', () => {
  expect(detectBests([], [buildSet(100, 5), buildSet(105, 5)])).toEqual([]);
});

it('finds none in a tie', () => {
  expect(detectBests([buildSet(100, 5)], [buildSet(100, 5)])).toEqual([]);
});

it('treats weights within 0.01 kg as a tie', () => {
  expect(detectBests([buildSet(20, 30)], [buildSet(20.01, 30)])).toEqual([]);
});

it('reports only the best set of each kind', () => {
  const sets = [buildSet(97.5, 5), buildSet(100, 5, { id: 'best' }), buildSet(100, 5)];

  expect(detectBests([buildSet(90, 5)], sets)).toMatchObject([
    { kind: 'estimated_max', setLogId: 'best', value: 116.6667, previousValue: 105 },
    { kind: 'weight', setLogId: 'best', value: 100, previousValue: 90 },
  ]);
});

it('reports a heavier weight with a lower estimate', () => {
  expect(detectBests([buildSet(100, 5)], [buildSet(105, 1)])).toMatchObject([
    { kind: 'weight', value: 105 },
  ]);
});

it('reports more reps at the same weight', () => {
  expect(
    detectBests([buildSet(100, 5), buildSet(60, 10)], [buildSet(60, 11), buildSet(60, 12)]),
  ).toMatchObject([{ kind: 'reps_at_weight', value: 12, previousValue: 10 }]);
});

it('does not report reps at a weight that was never used', () => {
  expect(detectBests([buildSet(100, 5)], [buildSet(60, 12)])).toEqual([]);
});

it.each([{ setType: 'warmup' }, { done: false }] as const)('ignores a set with %j', (overrides) => {
  expect(detectBests([buildSet(100, 5)], [buildSet(110, 5, overrides)])).toEqual([]);
});

it('ignores warm-ups in earlier sessions', () => {
  const earlierSets = [buildSet(120, 1, { setType: 'warmup' }), buildSet(100, 5)];

  expect(detectBests(earlierSets, [buildSet(105, 1)])).toMatchObject([
    { kind: 'weight', previousValue: 100 },
  ]);
});

it('reports less assistance', () => {
  expect(
    detectBests([buildSet(35, 8)], [buildSet(30, 8), buildSet(25, 8)], 'assisted_reps'),
  ).toMatchObject([{ kind: 'assistance', value: 25, previousValue: 35 }]);
});

it('does not report more assistance', () => {
  expect(detectBests([buildSet(25, 8)], [buildSet(35, 8)], 'assisted_reps')).toEqual([]);
});

it('reports most bodyweight reps once', () => {
  expect(detectBests([buildSet(null, 10)], [buildSet(null, 12)], 'bodyweight_reps')).toMatchObject([
    { kind: 'reps', value: 12 },
  ]);
});

it('reports the first added weight on a bodyweight exercise', () => {
  expect(detectBests([buildSet(null, 10)], [buildSet(10, 5)], 'bodyweight_reps')).toMatchObject([
    { kind: 'weight', value: 10, previousValue: 0 },
  ]);
});

it('reports a longer duration', () => {
  expect(detectBests([buildTimedSet(60)], [buildTimedSet(75)], 'duration')).toMatchObject([
    { kind: 'duration', value: 75 },
  ]);
});

it('reports a longer distance', () => {
  expect(
    detectBests([buildTimedSet(1500, 5000)], [buildTimedSet(1900, 6000)], 'distance_duration'),
  ).toMatchObject([{ kind: 'distance', value: 6000 }]);
});

it('does not report duration once the graph plots distance', () => {
  expect(
    detectBests([buildTimedSet(1500)], [buildTimedSet(1900, 6000)], 'distance_duration'),
  ).toEqual([]);
});

it('formats the label, value and gain of each personal best', () => {
  const personalBests = detectBests(
    [buildSet(97.5, 5), buildSet(60, 15)],
    [buildSet(100, 5), buildSet(60, 17)],
  );

  expect(personalBests.map((personalBest) => formatPersonalBest(personalBest, 'kg'))).toEqual([
    { label: 'Est. max from 100 kg × 5', value: '116.7 kg', gain: '+2.9 kg' },
    { label: 'Heaviest weight', value: '100 kg', gain: '+2.5 kg' },
    { label: 'Most reps at 60 kg', value: '17 reps', gain: '+2 reps' },
  ]);
});
