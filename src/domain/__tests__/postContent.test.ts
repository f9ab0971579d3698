import type { PersonalBest, SetLog } from '../../api/generated';
import {
  buildBodyEntry,
  buildExercise,
  buildSession,
  buildSessionExercise,
  buildSetLog,
  buildWorkout,
  buildWorkoutItem,
} from '../../testing/recordBuilders';
import { buildSessionContent, buildTimelineContent, buildWorkoutContent } from '../postContent';
import { indexExercises } from './builders';

const exercise = buildExercise();
const exercisesById = indexExercises(exercise);

function summarizeSets(sets: SetLog[], personalBests: PersonalBest[] = []) {
  const exercises = [buildSessionExercise({ exerciseId: exercise.id, sets })];
  return buildSessionContent(buildSession({ exercises, personalBests }), 'Chest', exercisesById);
}

test('a workout card lists the first two of three items', () => {
  const items = [5, 4, 3].map((targetSets) =>
    buildWorkoutItem({ exerciseId: exercise.id, targetSets }),
  );

  expect(buildWorkoutContent(buildWorkout({ items }), exercisesById)).toMatchObject({
    exerciseCount: 3,
    exercises: [{ targetSets: 5 }, { targetSets: 4 }],
  });
});

test('the best set of a session card has the highest estimated max', () => {
  const sets = [buildSetLog({ weightKg: 105, reps: 1 }), buildSetLog({ weightKg: 100, reps: 5 })];

  expect(summarizeSets(sets).exercises).toMatchObject([{ bestSet: { weightKg: 100, reps: 5 } }]);
});

test('a session card omits an exercise that has only warm-ups', () => {
  expect(summarizeSets([buildSetLog({ setType: 'warmup' })])).toMatchObject({
    exerciseCount: 0,
    muscleGroups: [],
  });
});

test('a session card prefers an estimated max personal best to a weight one', () => {
  const personalBests = (['weight', 'estimated_max'] as const).map((kind): PersonalBest => ({
    kind,
    exerciseId: exercise.id,
    setLogId: 'set-1',
    value: 100,
    previousValue: 95,
    weightKg: 100,
    enteredUnit: 'kg',
    reps: 1,
  }));

  expect(summarizeSets([buildSetLog()], personalBests).personalBest?.kind).toBe('estimated_max');
});

test('a timeline card omits the parts that are switched off', () => {
  const entry = buildBodyEntry({ weightKg: 80, note: 'Fasted' });

  expect(buildTimelineContent(entry, { photo: true, weight: false, note: false })).toMatchObject({
    weightKg: null,
    note: null,
  });
});
