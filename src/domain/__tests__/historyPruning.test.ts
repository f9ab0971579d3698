import fc from 'fast-check';

import type { MeasurementType, SetLog } from '../../api/generated';
import { buildExerciseHistory } from '../exerciseHistory';
import { pruneExerciseHistory } from '../historyPruning';
import { detectSessionPersonalBests } from '../personalBests';
import { buildExercise, buildSet, buildSingleExerciseSession, indexExercises } from './builders';

const setArbitrary = fc
  .record({
    weightKg: fc.constantFrom(null, 0, 60, 60.005, 80),
    reps: fc.constantFrom(null, 1, 5, 30, 35),
    durationSec: fc.constantFrom(null, 30, 60),
    distanceMeters: fc.constantFrom(null, 1000, 2000),
    setType: fc.constantFrom('normal', 'warmup', 'drop'),
  })
  .map(({ weightKg, reps, ...overrides }) => buildSet(weightKg, reps, overrides));

function buildDailySessions(setsByDay: SetLog[][]) {
  return setsByDay.map((sets, index) => buildSingleExerciseSession(`2026-06-${10 + index}`, sets));
}

it('drops a session that exceeds no earlier set', () => {
  const sessions = buildDailySessions([[buildSet(100, 5)], [buildSet(100, 4)], [buildSet(100, 6)]]);

  expect(pruneExerciseHistory(buildExerciseHistory(sessions)).get('bench')).toMatchObject([
    { sets: [{ reps: 6 }] },
    { sets: [{ reps: 5 }] },
  ]);
});

it.each<MeasurementType>([
  'weight_reps',
  'bodyweight_reps',
  'assisted_reps',
  'duration',
  'distance_duration',
])('preserves the personal bests of every %s session', (measurementType) => {
  const exercisesById = indexExercises(buildExercise({ measurementType }));
  const daysArbitrary = fc.array(fc.array(setArbitrary, { maxLength: 3 }), {
    minLength: 10,
    maxLength: 20,
  });

  fc.assert(
    fc.property(daysArbitrary, (setsByDay) => {
      const sessions = buildDailySessions(setsByDay);
      const history = buildExerciseHistory(sessions);
      const prunedHistory = pruneExerciseHistory(history);
      for (const session of sessions) {
        const expected = detectSessionPersonalBests(session, history, exercisesById).map(
          (best) => ({ ...best, previousValue: expect.closeTo(best.previousValue, 1) }),
        );
        expect(detectSessionPersonalBests(session, prunedHistory, exercisesById)).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});
