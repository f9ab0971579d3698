import { buildExerciseHistory, listEntriesBefore } from '../exerciseHistory';
import {
  buildSession,
  buildSessionExercise,
  buildSet,
  buildSingleExerciseSession,
} from './builders';

const january = buildSingleExerciseSession('2026-01-01', [buildSet(90, 5)]);
const february = buildSingleExerciseSession('2026-02-01', [buildSet(95, 5)]);
const march = buildSingleExerciseSession('2026-03-01', [buildSet(100, 5)]);

describe('buildExerciseHistory', () => {
  it('orders entries newest first', () => {
    const entries = buildExerciseHistory([february, march, january]).get('bench');

    expect(entries?.map(({ session }) => session)).toEqual([march, february, january]);
  });

  it('skips deleted sessions', () => {
    expect(buildExerciseHistory([{ ...january, deleted: true }]).size).toBe(0);
  });

  it('skips an exercise without a done set', () => {
    const session = buildSingleExerciseSession('2026-01-01', [buildSet(90, 5, { done: false })]);

    expect(buildExerciseHistory([session]).size).toBe(0);
  });

  it('includes the sets of both occurrences of an exercise in one session', () => {
    const session = buildSession('2026-01-01', [
      buildSessionExercise(
        'bench',
        [3, 2].map((reps) => buildSet(100, reps)),
      ),
      buildSessionExercise(
        'bench',
        [10, 9, 8, 7].map((reps) => buildSet(70, reps)),
      ),
    ]);

    const entries = buildExerciseHistory([session]).get('bench');

    expect(entries?.map(({ sets }) => sets.map((set) => set.reps))).toEqual([[3, 2, 10, 9, 8, 7]]);
  });
});

describe('listEntriesBefore', () => {
  const history = buildExerciseHistory([january, february, march]);

  it('excludes later sessions', () => {
    expect(listEntriesBefore(history, 'bench', february)).toMatchObject([{ session: january }]);
  });

  it('excludes the stored copy of a session whose start was edited', () => {
    const edited = { ...january, startedAt: '2026-01-15T12:00:00.000Z' };

    expect(listEntriesBefore(history, 'bench', edited)).toEqual([]);
  });
});
