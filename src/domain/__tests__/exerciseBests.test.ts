import * as fc from 'fast-check';

import type { SetLog } from '../../api/generated';
import {
  findMostRepsAtWeight,
  isWeightFarAboveHistory,
  summarizeExerciseBests,
  type ExerciseBests,
} from '../exerciseBests';
import { areWeightsEqual } from '../weight';
import { buildSet, buildSingleExerciseSession } from './builders';

function summarizeSets(sets: SetLog[]): ExerciseBests | null {
  const session = buildSingleExerciseSession('2026-03-01', sets);
  return summarizeExerciseBests([{ session, sets }], 'weight_reps');
}

it.each([
  [750, 75, true],
  [100, 75, false],
  [12, 5, false],
  [20, 0, false],
  [750, null, true],
  [200, null, false],
])(
  'classifies %p kg against a heaviest weight of %p as far above: %p',
  (weightKg, heaviestWeightKg, expected) => {
    expect(isWeightFarAboveHistory(weightKg, heaviestWeightKg)).toBe(expected);
  },
);

it('restores the earlier best after 750 kg is corrected to 75 kg', () => {
  const earlierSet = buildSet(80, 5);
  const mistypedSet = buildSet(750, 5);

  expect(summarizeSets([earlierSet, mistypedSet])?.heaviestWeightKg).toBe(750);
  expect(summarizeSets([earlierSet, { ...mistypedSet, weightKg: 75 }])?.heaviestWeightKg).toBe(80);
});

it('finds the same reps at a weight as a linear search', () => {
  const weightArbitrary = fc.integer({ min: 200_000, max: 202_000 }).map((value) => value / 10_000);
  const setArbitrary = fc.record({
    weightKg: weightArbitrary,
    reps: fc.integer({ min: 1, max: 100 }),
  });

  fc.assert(
    fc.property(fc.array(setArbitrary), weightArbitrary, (sets, weightKg) => {
      const repCounts = sets
        .filter((set) => areWeightsEqual(set.weightKg, weightKg))
        .map((set) => set.reps);
      const expected = repCounts.length > 0 ? Math.max(...repCounts) : null;

      const bests = summarizeSets(sets.map((set) => buildSet(set.weightKg, set.reps)));

      expect(bests && findMostRepsAtWeight(bests, weightKg)).toBe(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});
