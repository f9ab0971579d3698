import { FAKE_CATALOGUE, FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import type { ExerciseSummary, SetLog } from '../../../api/generated';
import { buildExercise, buildSetLog } from '../../../testing/recordBuilders';
import { CatalogueIndex } from '../catalogueMatching';
import { ExerciseMatcher } from '../exerciseTargets';

const catalogue = FAKE_CATALOGUE.map((entry) => ({ ...entry, isCustom: false, mediaIds: [] }));

function findTarget(
  name: string,
  setValues: Partial<SetLog> = {},
  customExercises: ExerciseSummary[] = [],
): ExerciseSummary {
  const exercisesById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  const matcher = new ExerciseMatcher({ userId: FAKE_USER_ID, catalogue, exercisesById });
  const sets = [{ ...buildSetLog(setValues), lineNumber: 2 }];
  return matcher.findTarget({ key: name, name, sets });
}

test.each([
  ['Bench Press (Barbell)', 'Bench Press'],
  ['Bench Press (Dumbbell)', 'Dumbbell Bench Press'],
  ['Squat (Smith Machine)', 'Smith Machine Squat'],
  ['Triceps Pushdown (Cable - Straight Bar)', 'Triceps Pushdown'],
  ['Pull Up (Assisted)', 'Assisted Pull Up'],
  ['DB HAMMER CURLS', 'Hammer Curl'],
  ['Woodchop', 'Cable Woodchop'],
])('%s matches %s', (importedName, expectedName) => {
  expect(findTarget(importedName)).toMatchObject({ name: expectedName, isCustom: false });
});

test.each([
  ['barbell', 'Dumbbell'],
  ['dumbbell', 'Barbell'],
])('no %s exercise matches a name that ends in (%s)', (equipment, suffix) => {
  const index = new CatalogueIndex(catalogue);
  const names = catalogue
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .map((name) => `${name.replace(/barbell|dumbbell/i, '')} (${suffix})`);

  expect(names.filter((name) => index.findExercise(name)?.equipment === equipment)).toEqual([]);
});

test('a name that fits several kinds of equipment has no match', () => {
  expect(findTarget('Curl').isCustom).toBe(true);
});

test('sets of reps do not match a timed exercise', () => {
  expect(findTarget('Plank', { weightKg: null })).toMatchObject({
    isCustom: true,
    measurementType: 'bodyweight_reps',
  });
});

test('a custom exercise with the same name is reused', () => {
  const exercise = buildExercise({ name: 'Pin Press' });

  expect(findTarget('PIN PRESS', {}, [exercise])).toBe(exercise);
});

test('a new custom exercise takes its equipment and muscle group from its name', () => {
  expect(findTarget('Tempo Front Squat (Dumbbell)')).toMatchObject({
    isCustom: true,
    equipment: 'dumbbell',
    muscleGroup: 'quadriceps',
  });
});

test.each<[string, Partial<SetLog>, string]>([
  ['Ring Row (Assisted)', {}, 'assisted_reps'],
  ['Dominadas (Asistidas)', {}, 'assisted_reps'],
  ['Klimmzug (unterstützt)', {}, 'assisted_reps'],
  ['Tractions (Assisté)', {}, 'assisted_reps'],
  ['Trazioni Assistite', {}, 'assisted_reps'],
  ['Sauna', { reps: null, durationSec: 600 }, 'duration'],
  ['Kayak', { reps: null, distanceMeters: 3000 }, 'distance_duration'],
])('%s with %j is measured as %s', (name, setValues, expectedType) => {
  expect(findTarget(name, setValues).measurementType).toBe(expectedType);
});
