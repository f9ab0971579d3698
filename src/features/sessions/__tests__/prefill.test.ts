import type { Session, SetLog, Workout, WorkoutItem } from '../../../api/generated';
import { buildExerciseHistory } from '../../../domain/exerciseHistory';
import { formatSetList } from '../../../domain/setText';
import {
  buildSession,
  buildSessionExercise,
  buildSetLog,
  buildWorkout,
  buildWorkoutItem,
} from '../../../testing/recordBuilders';
import { planWorkoutSession } from '../draft/prefill';

const WORKOUT_ID = 'workout';
const WORKOUT_UPDATED_AT = '2027-01-03T12:00:00.000Z';

function buildPastSession(date: string, ...occurrences: Partial<SetLog>[][]): Session {
  const exercises = occurrences.map((sets) =>
    buildSessionExercise({ sets: sets.map(buildSetLog) }),
  );
  return buildSession({ startedAt: `${date}T12:00:00.000Z`, exercises });
}

function buildWorkoutSession(date: string, weightKg: number): Session {
  return { ...buildPastSession(date, [{ weightKg }]), workoutId: WORKOUT_ID };
}

/** Each item defaults to 3 × 5 of the bench press. */
function formatPrefill(
  items: Partial<WorkoutItem>[],
  sessions: Session[],
  overrides: Partial<Workout> = {},
): string[] {
  const workout = buildWorkout({
    ...overrides,
    id: WORKOUT_ID,
    updatedAt: WORKOUT_UPDATED_AT,
    items: items.map(buildWorkoutItem),
  });
  const plan = planWorkoutSession(workout, buildExerciseHistory(sessions));
  return plan.exercises.map(({ sets }) => formatSetList(sets, 'weight_reps', 'kg'));
}

test('the targets are prefilled without history', () => {
  expect(formatPrefill([{ targetWeightKg: 60 }], [])).toEqual(['60 kg × 5, 5, 5']);
});

test('the previous sets are prefilled, and the last one fills the remaining sets', () => {
  const session = buildPastSession('2027-01-05', [{ reps: 8 }, { reps: 7 }]);

  expect(formatPrefill([{}], [session])).toEqual(['100 kg × 8, 7, 7']);
});

test('previous warm-ups are added to the target sets', () => {
  const session = buildPastSession('2027-01-05', [{ setType: 'warmup', weightKg: 60 }, {}]);

  expect(formatPrefill([{}], [session])).toEqual(['60 kg × 5 · 100 kg × 5, 5, 5']);
});

test('a session of the same workout is preferred to a later one', () => {
  const lightDay = buildWorkoutSession('2027-01-04', 70);
  const heavyDay = buildPastSession('2027-01-06', [{ weightKg: 110 }]);

  expect(formatPrefill([{}], [lightDay, heavyDay])).toEqual(['70 kg × 5, 5, 5']);
});

test('a target weight that is newer than the previous sets is prefilled', () => {
  const session = buildWorkoutSession('2027-01-01', 100);

  expect(formatPrefill([{ targetWeightKg: 80 }], [session])).toEqual(['80 kg × 5, 5, 5']);
});

test('previous sets that are newer than the target weight are prefilled', () => {
  const session = buildWorkoutSession('2027-01-05', 100);

  expect(formatPrefill([{ targetWeightKg: 80 }], [session])).toEqual(['100 kg × 5, 5, 5']);
});

test('the first session of a workout prefers its target weight to another workout’s sets', () => {
  const heavyDay = buildPastSession('2027-01-05', [{ weightKg: 110 }]);

  expect(formatPrefill([{ targetWeightKg: 70 }], [heavyDay])).toEqual(['70 kg × 5, 5, 5']);
});

describe('a target weight that was lifted before the last edit of the workout', () => {
  const sessions = [buildWorkoutSession('2026-06-01', 60), buildWorkoutSession('2027-01-01', 100)];

  test('does not replace the previous sets', () => {
    expect(formatPrefill([{ targetWeightKg: 60 }], sessions)).toEqual(['100 kg × 5, 5, 5']);
  });

  test('is prefilled in an assigned workout', () => {
    expect(formatPrefill([{ targetWeightKg: 60 }], sessions, { assignedById: 'trainer' })).toEqual([
      '60 kg × 5, 5, 5',
    ]);
  });
});

test('each occurrence of an exercise gets its own previous sets', () => {
  const session = buildPastSession('2027-01-05', [{ weightKg: 120 }], [{ weightKg: 80 }]);

  expect(formatPrefill([{ targetSets: 1 }, { targetSets: 2 }], [session])).toEqual([
    '120 kg × 5',
    '80 kg × 5, 5',
  ]);
});
