import {
  calculateSessionTotals,
  calculateVolumeKg,
  calculateWorkoutTotals,
  countSetsByMuscleGroup,
} from '../totals';
import {
  buildExercise,
  buildSessionExercise,
  buildSet,
  buildSingleExerciseSession,
  indexExercises,
} from './builders';

it('totals the done sets of a session except warm-ups', () => {
  const session = buildSingleExerciseSession('2026-03-03', [
    buildSet(60, 8, { setType: 'warmup' }),
    buildSet(100, 5),
    buildSet(100, 3, { setType: 'failure' }),
    buildSet(80, 5, { setType: 'drop' }),
    buildSet(100, 5, { done: false }),
  ]);

  expect(calculateSessionTotals(session, indexExercises(buildExercise()))).toEqual({
    volumeKg: 1200,
    setCount: 3,
    durationSec: 3600,
  });
});

it.each([
  ['bodyweight_reps', 100],
  ['assisted_reps', 0],
] as const)('gives a %s set of 20 kg × 5 a volume of %p kg', (measurementType, expected) => {
  const exercises = [buildSessionExercise('dip', [buildSet(20, 5)])];
  const exercisesById = indexExercises(buildExercise({ id: 'dip', measurementType }));

  expect(calculateVolumeKg(exercises, exercisesById)).toBe(expected);
});

it('counts sets by muscle group in descending order', () => {
  const exercises = ['row', 'bench', 'bench'].map((id) =>
    buildSessionExercise(id, [buildSet(60, 5)]),
  );
  const exercisesById = indexExercises(
    buildExercise(),
    buildExercise({ id: 'row', muscleGroup: 'back' }),
  );

  expect(countSetsByMuscleGroup(exercises, exercisesById)).toEqual([
    { muscleGroup: 'chest', setCount: 2 },
    { muscleGroup: 'back', setCount: 1 },
  ]);
});

it('totals the target sets of a workout', () => {
  expect(calculateWorkoutTotals([{ targetSets: 4 }, { targetSets: 3 }])).toEqual({
    exerciseCount: 2,
    setCount: 7,
  });
});
