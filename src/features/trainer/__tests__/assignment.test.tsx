import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import type { FakeServices } from '../../../../dev/fakes/fakeServices';
import type { AssignmentEditStatus, NewAssignment, Workout } from '../../../api/generated';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { buildExercise, buildWorkout, buildWorkoutItem } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, pressControl, typeText } from '../../workouts/__tests__/helpers';
import { buildClientSummary, buildScheduledClient, createTrainerServices } from './builders';

describe('assigning', () => {
  async function openWorkoutSheet(overrides: Partial<Workout> = {}): Promise<FakeServices> {
    const clients = [buildScheduledClient('Ravi', []), buildScheduledClient('Tomas', [])];
    const services = createTrainerServices({ clients });
    services.api.setRoute('post', '/trainer/assignments', () => ({ copies: [] }));
    const data = buildWorkout({ title: 'Lower A', ...overrides });
    await renderScreen(
      'AssignWorkout',
      { clientId: 'Ravi' },
      { services, records: [{ kind: 'workout', data }] },
    );
    await pressButton('Choose a workout');
    return services;
  }

  function listAssignments(services: FakeServices): NewAssignment[] {
    return services.api.listRequests('post', '/trainer/assignments').map(({ body }) => body);
  }

  test('sends the selected clients and weekdays in one request', async () => {
    const services = await openWorkoutSheet();
    await pressButton('Lower A');

    await pressButton('Select all');
    await pressControl('checkbox', 'Thursday');
    await pressButton('Assign to 2 clients');

    await screen.findByText('Lower A assigned to 2 clients');
    expect(listAssignments(services)).toMatchObject([
      { clientIds: ['Ravi', 'Tomas'], content: { title: 'Lower A', scheduledWeekdays: [4] } },
    ]);
  });

  test('retries with the same idempotency key', async () => {
    const services = await openWorkoutSheet();
    await pressButton('Lower A');
    services.api.setRoute('post', '/trainer/assignments', () =>
      createErrorResponse(500, 'internal'),
    );
    await pressButton('Assign to 1 client');
    await screen.findByText(/^Knurl is having trouble/);
    services.api.setRoute('post', '/trainer/assignments', () => ({ copies: [] }));

    await pressButton('Assign to 1 client');

    await screen.findByText('Lower A assigned to 1 client');
    const [first, second] = listAssignments(services);
    expect(second).toEqual(first);
  });

  test('keeps the selected client while a new workout is built', async () => {
    const services = await openWorkoutSheet();
    await pressButton('Build a new workout');
    await typeText('Title', 'Upper A');
    await pressButton('Add exercises');
    await typeText('Search exercises', 'Bench Press');
    await pressControl('checkbox', 'Bench Press');
    await pressButton(/^Add 1/);
    await pressButton('Save');

    await pressButton('Assign to 1 client');

    expect(listAssignments(services)).toMatchObject([
      { clientIds: ['Ravi'], content: { title: 'Upper A' } },
    ]);
  });

  test('does not offer a copy of followers-only content', async () => {
    await openWorkoutSheet({ visibilityLocked: true });

    expect(await screen.findByText('Nothing to assign yet')).toBeOnTheScreen();
  });
});

describe('an assigned workout', () => {
  const EXERCISE = buildExercise({ name: 'Viking Press', mediaIds: ['media-1'] });
  const COPY = buildWorkout({
    title: 'Lower A',
    ownerId: OTHER_USER.id,
    items: [buildWorkoutItem({ exerciseId: EXERCISE.id })],
  });

  function setAssignmentVersions(services: FakeServices, versions: number[]): void {
    services.api.setRoute('get', '/trainer/clients/{id}', () => ({
      summary: buildClientSummary(),
      assignments: versions.map((version) => ({ version, workout: COPY })),
      exercises: [EXERCISE],
    }));
  }

  async function renderClient(status: AssignmentEditStatus = 'applied'): Promise<FakeServices> {
    const services = createTrainerServices();
    setAssignmentVersions(services, [7]);
    services.api.setRoute('put', '/trainer/assignments/{id}', () => ({ status }));
    services.api.setRoute('delete', '/trainer/assignments/{id}', () =>
      setAssignmentVersions(services, []),
    );
    await renderScreen('ClientDetail', { clientId: OTHER_USER.id }, { services });
    return services;
  }

  test('is saved with the version from when editing began', async () => {
    const services = await renderClient();
    await pressButton(/^Lower A/);
    await typeText('Title', 'Lower B');
    setAssignmentVersions(services, [8]);
    await act(async () =>
      services.push.sendMessage({ type: 'client_log_changed', clientId: OTHER_USER.id }),
    );

    await pressButton('Save');

    await screen.findByText('Workout updated for Nadia Okafor');
    expect(services.api.listRequests('put', '/trainer/assignments/{id}')).toMatchObject([
      { body: { baseVersion: 7, content: { title: 'Lower B' } } },
    ]);
  });

  test('does not download the exercise media of the client', async () => {
    const services = await renderClient();
    services.api.setRoute('get', '/media/{id}', () => createErrorResponse(404, 'not_found'));

    await pressButton(/^Lower A/);

    await screen.findByText('Viking Press');
    expect(services.api.listRequests('get', '/media/{id}')).toEqual([]);
  });

  test('reports an edit that lost a conflict', async () => {
    await renderClient('conflict_lost');
    await pressButton(/^Lower A/);

    await pressButton('Save');

    expect(await screen.findByText(/^Your edit wasn’t applied/)).toBeOnTheScreen();
  });

  test('is withdrawn after confirmation', async () => {
    await renderClient();

    await pressButton('Options for Lower A');
    await pressButton('Withdraw');
    await pressButton('Withdraw workout');

    expect(await screen.findByText(/^A workout you assign appears/)).toBeOnTheScreen();
  });
});
