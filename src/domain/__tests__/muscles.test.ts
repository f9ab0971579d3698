import type { MuscleGroup } from '../../api/generated';
import { createDefaultTitle, getTrainedMuscles } from '../muscles';
import { buildExercise, indexExercises } from './builders';

it('excludes primary muscle groups from the secondary ones', () => {
  const exercisesById = indexExercises(
    buildExercise({ secondaryMuscles: ['triceps', 'shoulders'] }),
    buildExercise({ id: 'press', muscleGroup: 'shoulders', secondaryMuscles: ['triceps'] }),
  );

  const muscles = getTrainedMuscles(
    [{ exerciseId: 'bench' }, { exerciseId: 'press' }],
    exercisesById,
  );

  expect(muscles).toEqual({ primary: ['chest', 'shoulders'], secondary: ['triceps'] });
});

it.each<[MuscleGroup[], string]>([
  [[], 'Workout'],
  [['quadriceps', 'hamstrings', 'calves'], 'Legs'],
  [['back', 'traps', 'biceps'], 'Back and Biceps'],
  [['chest', 'shoulders', 'triceps'], 'Chest, Shoulders and Triceps'],
  [['chest', 'back', 'shoulders', 'biceps'], 'Upper Body'],
  [['quadriceps', 'chest', 'back', 'core'], 'Full Body'],
  [['full_body', 'quadriceps'], 'Full Body'],
])('titles %j as %p', (muscleGroups, expected) => {
  const exercises = muscleGroups.map((muscleGroup) =>
    buildExercise({ id: muscleGroup, muscleGroup }),
  );
  const items = exercises.map(({ id }) => ({ exerciseId: id }));

  expect(createDefaultTitle(items, indexExercises(...exercises))).toBe(expected);
});
