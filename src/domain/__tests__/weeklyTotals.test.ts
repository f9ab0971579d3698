import { calculateWeekTotals, listWeeklyTotals } from '../weeklyTotals';
import { buildExercise, buildSet, buildSingleExerciseSession, indexExercises } from './builders';

const FRIDAY = new Date(2027, 0, 8);
const EXERCISES_BY_ID = indexExercises(buildExercise());

it('totals the working sets from Monday to Sunday', () => {
  const sessions = [
    buildSingleExerciseSession('2027-01-10', [buildSet(100, 5)]),
    buildSingleExerciseSession('2027-01-04', [
      buildSet(60, 10, { setType: 'warmup' }),
      buildSet(80, 10),
    ]),
    buildSingleExerciseSession('2027-01-03', [buildSet(100, 5)]),
  ];

  expect(calculateWeekTotals(sessions, EXERCISES_BY_ID, FRIDAY)).toMatchObject({
    sessionCount: 2,
    setCount: 2,
    volumeKg: 1300,
  });
});

it('lists consecutive weeks oldest first, including a week without a session', () => {
  const sessions = [
    buildSingleExerciseSession('2027-01-05', [buildSet(100, 5)]),
    buildSingleExerciseSession('2026-12-21', [buildSet(100, 3)]),
  ];

  const weeks = listWeeklyTotals(sessions, EXERCISES_BY_ID, FRIDAY, 3);

  expect(weeks.map(({ volumeKg }) => volumeKg)).toEqual([300, 0, 500]);
});
