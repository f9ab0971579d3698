import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import type { Session } from '../../../api/generated';
import { OTHER_USER } from '../../../testing/profileBuilders';
import {
  buildExercise,
  buildSession,
  buildSessionExercise,
  buildSetLog,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, pressControl } from '../../workouts/__tests__/helpers';
import { buildClientSummary, createTrainerServices } from './builders';

const EXERCISE = buildExercise({ name: 'Viking Press', measurementType: 'weight_reps' });
const SESSIONS = [
  buildPressSession('2027-01-04', 100),
  buildPressSession('2026-12-07', 95),
  buildPressSession('2026-10-09', 90),
  buildPressSession('2026-10-02', 85),
];
const CLIENT_DATA_PATTERN = /Nadia|Viking Press|Dawn Press/;

function buildPressSession(date: string, weightKg: number): Session {
  const sets = [buildSetLog({ weightKg, reps: 1, estMaxKg: weightKg })];
  return buildSession({
    title: 'Dawn Press',
    startedAt: `${date}T09:00:00.000Z`,
    utcOffsetMinutes: 0,
    exercises: [buildSessionExercise({ exerciseId: EXERCISE.id, sets })],
  });
}

/** A page has one session, and the progress overview has the latest session only. */
async function renderSection(name: string): ReturnType<typeof renderScreen> {
  const services = createTrainerServices();
  const { api } = services;
  api.setRoute('get', '/trainer/clients/{id}', () => ({
    summary: buildClientSummary(),
    assignments: [],
    exercises: [],
  }));
  api.setRoute('get', '/trainer/clients/{id}/sessions', ({ query }) => {
    const index = Number(query.get('cursor'));
    const nextCursor = index + 1 < SESSIONS.length ? String(index + 1) : null;
    return { sessions: SESSIONS.slice(index, index + 1), exercises: [EXERCISE], nextCursor };
  });
  api.setRoute('get', '/trainer/clients/{id}/progress', ({ query }) => ({
    sessions: query.has('exerciseId') ? SESSIONS : SESSIONS.slice(0, 1),
    exercises: [EXERCISE],
  }));
  api.setRoute('get', '/trainer/clients/{id}/body-weights', () => ({
    entries: [
      { id: 'entry-2', date: '2027-01-08', weightKg: 81.6, enteredUnit: 'kg' as const },
      { id: 'entry-1', date: '2027-01-01', weightKg: 84, enteredUnit: 'kg' as const },
    ],
  }));
  const result = await renderScreen('ClientDetail', { clientId: OTHER_USER.id }, { services });
  await pressControl('tab', name);
  return result;
}

test('History loads only the pages that cover the last 12 weeks', async () => {
  const { services } = await renderSection('History');

  expect(await screen.findAllByText('Dawn Press')).toHaveLength(3);
  expect(services.api.listRequests('get', '/trainer/clients/{id}/sessions')).toHaveLength(3);
});

test('the calendar loads the rest of an earlier month', async () => {
  await renderSection('History');

  for (let stepCount = 0; stepCount < 3; stepCount += 1) {
    await pressButton('Previous month');
  }

  expect(
    await screen.findByRole('button', { name: /^Dawn Press, Friday 2 October/ }),
  ).toBeOnTheScreen();
});

test('Graphs uses the whole history of the selected exercise', async () => {
  await renderSection('Graphs');

  expect(await screen.findByText('4 sessions')).toBeOnTheScreen();
});

test('Weight shows the change in body weight', async () => {
  await renderSection('Weight');

  expect(await screen.findByText('−2.4 kg since 1 January')).toBeOnTheScreen();
});

test('no client data is written to local storage', async () => {
  const { services } = await renderSection('History');
  await screen.findAllByText('Dawn Press');

  expect([...services.storage.values.values()].join()).not.toMatch(CLIENT_DATA_PATTERN);
});

test('the screen and the query cache are cleared when the link ends', async () => {
  const { services, store } = await renderSection('History');
  await screen.findAllByText('Dawn Press');
  for (const path of ['/trainer/clients/{id}', '/trainer/clients/{id}/sessions'] as const) {
    services.api.setRoute('get', path, () => createErrorResponse(404, 'not_found'));
  }

  await act(async () =>
    services.push.sendMessage({
      type: 'trainer_link_changed',
      trainerId: services.api.account.id,
      clientId: OTHER_USER.id,
    }),
  );

  expect(await screen.findByText('No longer shared with you')).toBeOnTheScreen();
  await waitFor(() =>
    expect(JSON.stringify(store.getState().api)).not.toMatch(CLIENT_DATA_PATTERN),
  );
});
