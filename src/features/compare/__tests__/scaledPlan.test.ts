import type { MeasurementType, Session, SetLog } from '../../../api/generated';
import {
  buildExercise,
  buildSessionExercise,
  buildSet,
  buildSingleExerciseSession,
  indexExercises,
} from '../../../domain/__tests__/builders';
import { buildExerciseHistory } from '../../../domain/exerciseHistory';
import { planScaledExercises } from '../scaledPlan';

const NOW = new Date('2027-01-08T18:00:00.000Z');
const RECENT_SESSION = buildSingleExerciseSession('2027-01-04', [buildSet(80, 1)]);

/** Returns each planned set as `[weightKg, reps]`. `postedSets` has one list per occurrence. */
function planSets(
  postedSets: SetLog[][],
  viewerSessions: Session[],
  measurementType: MeasurementType = 'weight_reps',
) {
  const exercise = buildExercise({ measurementType });
  const plannedExercises = planScaledExercises(
    {
      exercises: [exercise],
      sessionExercises: postedSets.map((sets) => buildSessionExercise(exercise.id, sets)),
    },
    {
      matchingExercises: indexExercises(exercise),
      history: buildExerciseHistory(viewerSessions),
      unit: 'kg',
      now: NOW,
    },
  );
  return plannedExercises.flatMap(({ sets }) => sets.map(({ weightKg, reps }) => [weightKg, reps]));
}

test('scales each weight by the viewer’s best divided by the author’s, and keeps the reps', () => {
  const sets = planSets([[buildSet(125, 1), buildSet(100, 5)]], [RECENT_SESSION]);

  expect(sets).toEqual([
    [80, 1],
    [62.5, 5],
  ]);
});

test('takes the author’s best from every occurrence of the exercise', () => {
  const [firstSet] = planSets([[buildSet(100, 5)], [buildSet(125, 1)]], [RECENT_SESSION]);

  expect(firstSet).toEqual([62.5, 5]);
});

test.each([
  { ageDays: 89, date: '2026-10-11', expectedWeightKg: 110 },
  { ageDays: 91, date: '2026-10-09', expectedWeightKg: 80 },
])(
  'with a best of 110 kg $ageDays days ago, plans $expectedWeightKg kg',
  ({ date, expectedWeightKg }) => {
    const olderSession = buildSingleExerciseSession(date, [buildSet(110, 1)]);

    expect(planSets([[buildSet(125, 1)]], [olderSession, RECENT_SESSION])).toEqual([
      [expectedWeightKg, 1],
    ]);
  },
);

test('without a recent estimate, prefills working sets from the previous working sets', () => {
  const oldSession = buildSingleExerciseSession('2026-01-01', [
    buildSet(20, 12, { setType: 'warmup' }),
    buildSet(60, 8),
  ]);

  expect(planSets([[buildSet(100, 5), buildSet(100, 5)]], [oldSession])).toEqual([
    [60, 8],
    [60, 8],
  ]);
});

test('prefills a set whose scaled weight is 0', () => {
  const [firstSet] = planSets([[buildSet(2.5, 20), buildSet(125, 1)]], [RECENT_SESSION]);

  expect(firstSet).toEqual([80, 1]);
});

test('does not scale the added weight of a bodyweight exercise', () => {
  const session = buildSingleExerciseSession('2027-01-04', [buildSet(11, 6)]);

  expect(planSets([[buildSet(40, 5)]], [session], 'bodyweight_reps')).toEqual([[11, 6]]);
});

test('without history, keeps the posted reps and leaves the weight empty', () => {
  expect(planSets([[buildSet(100, 5)]], [])).toEqual([[null, 5]]);
});
