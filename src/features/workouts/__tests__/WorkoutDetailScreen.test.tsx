import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { baseApi } from '../../../api/baseApi';
import type { Workout, WorkoutDetail } from '../../../api/generated';
import { deleteRecord } from '../../../sync/editRecords';
import { selectWorkouts } from '../../../sync/selectors';
import { buildExercise, buildWorkout, buildWorkoutItem } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, pressControl } from './helpers';

const EXERCISE = buildExercise({ name: 'Spoto Press' });
const SOURCE: WorkoutDetail = {
  id: '00000000-0000-7000-8000-0000000000aa',
  title: 'Paused Bench',
  description: null,
  visibility: 'public',
  author: {
    id: '00000000-0000-7000-8000-0000000000bb',
    handle: 'nadia',
    displayName: 'Nadia Okafor',
    avatarMediaId: null,
    avatarUrl: null,
    gym: null,
    isTrainer: false,
  },
  items: [buildWorkoutItem({ exerciseId: EXERCISE.id })],
  exercises: [EXERCISE],
  saveCount: 1204,
  savedCopyId: null,
};
const COPY = buildWorkout({
  title: 'Paused Bench',
  sourceWorkoutId: SOURCE.id,
  sourceAuthorHandle: 'nadia',
});

function createServicesWithSource() {
  const services = createFakeServices();
  services.api.setRoute('get', '/workouts/{id}', () => SOURCE);
  services.api.setRoute('post', '/workouts/{id}/save', () => ({
    workoutId: COPY.id,
    records: [services.api.storeRecord({ kind: 'workout', data: COPY })],
  }));
  return services;
}

function renderOwnWorkout(workout: Workout) {
  return renderScreen(
    'WorkoutDetail',
    { workoutId: workout.id },
    { services: createServicesWithSource(), records: [{ kind: 'workout', data: workout }] },
  );
}

function renderSource(services = createServicesWithSource()) {
  return renderScreen('WorkoutDetail', { workoutId: SOURCE.id }, { services });
}

describe('the user’s own workout', () => {
  test('is read from the local store', async () => {
    const { services } = await renderOwnWorkout(
      buildWorkout({ items: [buildWorkoutItem({ targetWeightKg: 87.5 })] }),
    );

    expect(screen.getByText('3 × 5 · 87.5 kg')).toBeOnTheScreen();
    expect(services.api.listRequests('get', '/workouts/{id}')).toEqual([]);
  });

  test('Edit opens the Builder', async () => {
    await renderOwnWorkout(buildWorkout({ title: 'Upper B' }));

    await pressButton('Edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Upper B');
  });

  test('Delete closes the screen', async () => {
    await renderOwnWorkout(buildWorkout());

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Delete workout');

    expect(await screen.findByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
  });

  test('a locked copy offers neither Share nor Duplicate', async () => {
    await renderOwnWorkout({ ...COPY, visibilityLocked: true });

    await pressButton('More options');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /^(Share|Duplicate)$/ })).toEqual([]);
  });

  test('the source link opens the source', async () => {
    await renderOwnWorkout(COPY);

    await pressControl('link', 'Saved from @nadia');

    expect(await screen.findByText('Nadia Okafor')).toBeOnTheScreen();
  });
});

describe('another user’s workout', () => {
  test('shows the author’s custom exercises', async () => {
    await renderSource();

    expect(await screen.findByText('Spoto Press')).toBeOnTheScreen();
  });

  test('the author link requests the author’s profile', async () => {
    const { services } = await renderSource();
    services.api.setRoute('get', '/users/{id}', () => createErrorResponse(404, 'not_found'));

    await pressControl('link', 'Nadia Okafor');

    expect(services.api.listRequests('get', '/users/{id}')[0]?.pathParameters.id).toBe(
      SOURCE.author.id,
    );
  });

  test('Save stores the copy', async () => {
    const { store } = await renderSource();

    await pressButton('Save');

    await screen.findByText('Added to your Library');
    expect(selectWorkouts(store.getState())).toEqual([COPY]);
  });

  test('Save is optimistic, and rolls back with a message on failure', async () => {
    const { services } = await renderSource();
    let sendResponse: (response: Response) => void = () => {};
    const response = new Promise<Response>((resolve) => (sendResponse = resolve));
    services.api.setRoute('post', '/workouts/{id}/save', () => response);
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();

    sendResponse(createErrorResponse(404, 'not_found'));

    expect(
      await screen.findByText('Workout not saved. This is no longer available.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('deleting the copy offers Save again', async () => {
    const { store } = await renderSource();
    await pressButton('Save');
    await screen.findByText('Added to your Library');

    await act(() => store.dispatch(deleteRecord('workout', COPY.id)));

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('Start saves the workout before it opens the logger', async () => {
    const { store } = await renderSource();

    await pressButton('Start');

    await screen.findByRole('button', { name: 'Finish' });
    expect(selectWorkouts(store.getState())).toEqual([COPY]);
  });

  test('a 404 hides the cached content', async () => {
    const { services, store } = await renderSource();
    await screen.findByText('Paused Bench');
    services.api.setRoute('get', '/workouts/{id}', () => createErrorResponse(404, 'not_found'));

    act(() => void store.dispatch(baseApi.util.invalidateTags(['Workout'])));

    expect(await screen.findByText('Workout unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Paused Bench')).toBeNull();
  });

  test('a failed request after a 404 does not restore the content', async () => {
    const { services, store } = await renderSource();
    await screen.findByText('Paused Bench');
    services.api.setRoute('get', '/workouts/{id}', () => createErrorResponse(404, 'not_found'));
    act(() => void store.dispatch(baseApi.util.invalidateTags(['Workout'])));
    await screen.findByText('Workout unavailable');
    services.api.setRoute('get', '/workouts/{id}', () => new Response(null, { status: 503 }));

    await act(async () => {
      store.dispatch(baseApi.util.invalidateTags(['Workout']));
      await Promise.all(store.dispatch(baseApi.util.getRunningQueriesThunk()));
    });

    expect(screen.queryByText('Paused Bench')).toBeNull();
  });

  test('Retry loads the workout after a server error', async () => {
    const services = createServicesWithSource();
    services.api.setRoute('get', '/workouts/{id}', () => new Response(null, { status: 503 }));
    await renderSource(services);
    await screen.findByText('Couldn’t load this workout');
    services.api.setRoute('get', '/workouts/{id}', () => SOURCE);

    await pressButton('Retry');

    expect(await screen.findByText('Paused Bench')).toBeOnTheScreen();
  });
});
