import { buildSetLog } from '../../../testing/recordBuilders';
import { findOutlierSets } from '../outliers';

function findOutlierWeights(weightsBySession: number[][], storedWeights: number[] = []): unknown[] {
  const buildSets = (weights: number[]) => weights.map((weightKg) => buildSetLog({ weightKg }));
  return findOutlierSets(
    weightsBySession.map(buildSets),
    buildSets(storedWeights),
    'weight_reps',
  ).map(({ weightKg }) => weightKg);
}

test('750 kg among sessions of 75 kg is flagged', () => {
  expect(findOutlierWeights([[75], [75, 750], [77.5]])).toEqual([750]);
});

test('a typo that the next session repeats is flagged in both', () => {
  expect(findOutlierWeights([[20], [200], [200], [22], [24]])).toEqual([200, 200]);
});

test('gradual progress to four times the first weight is not flagged', () => {
  expect(findOutlierWeights([[40], [60], [80], [110], [160]])).toEqual([]);
});

test('a single session is compared with the stored history', () => {
  expect(findOutlierWeights([[250]], [100])).toEqual([250]);
});

test('the ramp of a first session is not flagged', () => {
  expect(findOutlierWeights([[20, 100]])).toEqual([]);
});

test('mistyped reps at a usual weight are flagged', () => {
  const sessions = [5, 25, 6].map((reps) => [buildSetLog({ reps })]);

  expect(findOutlierSets(sessions, [], 'weight_reps')).toMatchObject([{ reps: 25 }]);
});

test('mistyped reps of a bodyweight exercise are flagged', () => {
  const sessions = [8, 88, 9].map((reps) => [buildSetLog({ reps, weightKg: null })]);

  expect(findOutlierSets(sessions, [], 'bodyweight_reps')).toMatchObject([{ reps: 88 }]);
});
