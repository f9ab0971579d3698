import { screen } from '@testing-library/react-native';

import type { Session, Workout } from '../../../api/generated';
import { selectWorkouts } from '../../../sync/selectors';
import { pressControl, renderLogger, toggleSet } from '../../../testing/loggerActions';
import {
  buildSession,
  buildSessionExercise,
  buildWorkout,
  buildWorkoutItem,
  getCatalogueId,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';

function renderSummary(session: Session, workouts: Workout[] = [], otherSessions: Session[] = []) {
  const records = [
    ...[session, ...otherSessions].map((data) => ({ kind: 'session' as const, data })),
    ...workouts.map((data) => ({ kind: 'workout' as const, data })),
  ];
  return renderScreen('SessionSummary', { sessionId: session.id }, { records });
}

function buildSessionOf(workoutId: string, exerciseNames: string[]): Session {
  const exercises = exerciseNames.map((name) =>
    buildSessionExercise({ exerciseId: getCatalogueId(name) }),
  );
  return buildSession({ workoutId, exercises });
}

test('the summary shows the duration and volume', async () => {
  await renderSummary(buildSession());

  expect(screen.getByText('1 h')).toBeOnTheScreen();
  expect(screen.getByText('500 kg')).toBeOnTheScreen();
});

test('the first session of an exercise is labelled "First time"', async () => {
  await renderSummary(buildSession());

  expect(screen.getByText('First time')).toBeOnTheScreen();
});

test('an assisted dip with 25 kg after 35 kg is a personal best', async () => {
  await renderLogger({
    plan: buildSessionPlan([buildPlannedExercise('Assisted Dip', [{ weightKg: 25 }])]),
    records: [buildSingleSetRecord('2026-01-05', { weightKg: 35 }, 'Assisted Dip')],
  });

  await toggleSet('Assisted Dip set 1');
  await pressControl('Finish');

  expect(screen.getByText('One new record')).toBeOnTheScreen();
  expect(screen.getByText('−10 kg')).toBeOnTheScreen();
});

test('the volume is compared with the previous session of the workout', async () => {
  const previousSession = buildSession({
    workoutId: 'workout',
    startedAt: '2026-01-05T12:00:00.000Z',
  });

  await renderSummary(
    buildSessionOf('workout', ['Bench Press', 'Deadlift']),
    [],
    [previousSession],
  );

  expect(screen.getByText('500 kg more volume than last time')).toBeOnTheScreen();
});

test('a session without a workout is saved as a private one, without its notes', async () => {
  const session = buildSession({ exercises: [buildSessionExercise({ note: 'Sore shoulder' })] });
  const { store } = await renderSummary(session);

  await pressControl('Save as workout');

  expect(selectWorkouts(store.getState())).toMatchObject([
    { visibility: 'private', items: [{ targetSets: 1, targetReps: 5, note: null }] },
  ]);
  expect(screen.queryByText('Save as workout')).toBeNull();
});

test('no update is offered if the exercises did not change', async () => {
  const workout = buildWorkout();

  await renderSummary(buildSessionOf(workout.id, ['Bench Press']), [workout]);

  expect(screen.queryByText('Update workout')).toBeNull();
});

test('the offer names the added and removed exercises', async () => {
  const workout = buildWorkout();

  await renderSummary(buildSessionOf(workout.id, ['Deadlift']), [workout]);

  expect(screen.getByText('Adds Deadlift. Removes Bench Press.')).toBeOnTheScreen();
});

test('updating the workout adds the new exercise and keeps the targets of the others', async () => {
  const workout = buildWorkout({ items: [buildWorkoutItem({ targetSets: 4, note: 'Pause' })] });
  const session = buildSessionOf(workout.id, ['Deadlift', 'Bench Press']);
  const { store } = await renderSummary(session, [workout]);

  await pressControl('Update workout');

  expect(selectWorkouts(store.getState())[0]?.items).toMatchObject([
    { position: 0, exerciseId: getCatalogueId('Deadlift'), targetSets: 1 },
    { position: 1, exerciseId: getCatalogueId('Bench Press'), targetSets: 4, note: 'Pause' },
  ]);
});

test('the offer states that target weights change', async () => {
  const workout = buildWorkout({ items: [buildWorkoutItem({ targetWeightKg: 60 })] });

  await renderSummary(buildSessionOf(workout.id, ['Bench Press', 'Deadlift']), [workout]);

  expect(
    screen.getByText('Adds Deadlift. Target weights become what you lifted.'),
  ).toBeOnTheScreen();
});

test('updating the workout keeps the rest of its items', async () => {
  const workout = buildWorkout({ items: [buildWorkoutItem({ restSec: 180 })] });
  const session = buildSessionOf(workout.id, ['Bench Press', 'Deadlift']);
  const { store } = await renderSummary(session, [workout]);

  await pressControl('Update workout');

  expect(selectWorkouts(store.getState())[0]?.items[0]?.restSec).toBe(180);
});
