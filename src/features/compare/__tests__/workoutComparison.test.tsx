import { screen } from '@testing-library/react-native';

import type { SyncRecord } from '../../../api/generated';
import { buildServerPost, buildWorkoutPostContent } from '../../../testing/postBuilders';
import { OTHER_USER } from '../../../testing/profileBuilders';
import {
  buildExercise,
  buildWorkout,
  buildWorkoutItem,
  getCatalogueId,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { createFeedServices, renderFeed } from '../../feed/__tests__/renderFeed';
import { pressButton } from '../../workouts/__tests__/helpers';

const EXERCISE = buildExercise({ name: 'Bench Press' });
const WORKOUT = buildWorkout({ items: [buildWorkoutItem({ exerciseId: EXERCISE.id })] });
const SESSION_RECORD = buildSingleSetRecord('2027-01-04', { weightKg: 100, reps: 5 });

function createWorkoutServices() {
  const services = createFeedServices([
    buildServerPost({ workoutId: WORKOUT.id, content: buildWorkoutPostContent() }),
  ]);
  services.api.setRoute('get', '/workouts/{id}', () => ({
    ...WORKOUT,
    author: OTHER_USER,
    exercises: [EXERCISE],
    saveCount: 0,
    savedCopyId: null,
  }));
  return services;
}

test('Compare on a Feed card opens the workout with the viewer’s results', async () => {
  await renderFeed(createWorkoutServices(), [SESSION_RECORD]);

  await pressButton('Compare');

  expect(await screen.findByText('116.7 kg')).toBeOnTheScreen();
});

test('Compare sends no request', async () => {
  const services = createWorkoutServices();
  await renderScreen(
    'WorkoutDetail',
    { workoutId: WORKOUT.id },
    { services, records: [SESSION_RECORD] },
  );
  await screen.findByText('Bench Press');
  const sendRequest = jest.spyOn(services, 'sendRequest');

  await pressButton('Compare');

  expect(screen.getByText('116.7 kg')).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('the best of an assisted exercise is the least assistance', async () => {
  const exerciseName = 'Assisted Pull Up';
  const workout = buildWorkout({
    items: [buildWorkoutItem({ exerciseId: getCatalogueId(exerciseName) })],
  });
  const records: SyncRecord[] = [
    { kind: 'workout', data: workout },
    buildSingleSetRecord('2027-01-01', { weightKg: 25 }, exerciseName),
    buildSingleSetRecord('2027-01-04', { weightKg: 35 }, exerciseName),
  ];

  await renderScreen('WorkoutDetail', { workoutId: workout.id, isComparing: true }, { records });

  expect(screen.getByText('25 kg assist')).toBeOnTheScreen();
});
