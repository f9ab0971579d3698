import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { PushResult } from '../../../api/generated';
import { saveRecord } from '../../../sync/editRecords';
import { syncRecords } from '../../../sync/syncRecords';
import { buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';

const TITLE_TOO_LONG: PushResult = {
  status: 'invalid',
  current: null,
  error: {
    code: 'validation_failed',
    message: 'title is invalid',
    fieldErrors: [{ field: 'title', code: 'invalid_length', message: 'got 61', min: 1, max: 60 }],
  },
};

const workout = buildWorkout({ title: 'Winning title', visibility: 'private' });
let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function renderWithLocalEdit() {
  const { store } = await renderScreen('SyncStatus', undefined, { services });
  await act(() => store.dispatch(saveRecord({ kind: 'workout', data: workout })));
}

async function renderWithConflict() {
  const data = { ...workout, title: 'Losing title', visibility: 'public' as const };
  services.api.conflicts = [
    { id: 'c1', record: { kind: 'workout', data }, createdAt: data.updatedAt, resolved: false },
  ];
  const records = [{ kind: 'workout' as const, data: workout }];
  return renderScreen('SyncStatus', undefined, { services, records });
}

async function pressAndConfirm(buttonName: string, confirmLabel: string) {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  fireEvent.press(await screen.findByRole('button', { name: confirmLabel }));
  await screen.findByText('Everything is synced');
}

function getServerWorkout() {
  return services.api.records.get(workout.id)?.record.data;
}

test('a record saved offline is listed as waiting', async () => {
  const { store } = await renderScreen('SyncStatus', undefined, { services });
  act(() => services.network.setOnline(false));

  await act(() => store.dispatch(saveRecord({ kind: 'workout', data: workout })));

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('a failed record names the limit that it exceeds', async () => {
  services.api.setRoute('post', '/sync', () => ({ results: [TITLE_TOO_LONG] }));

  await renderWithLocalEdit();

  expect(await screen.findByText('The title is outside the limit of 1 to 60.')).toBeOnTheScreen();
});

test('Retry pushes a failed record again', async () => {
  services.api.setRoute('post', '/sync', () => ({ results: [TITLE_TOO_LONG] }));
  await renderWithLocalEdit();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.api.setRoute('post', '/sync', ({ body }) => services.api.acceptPush(body));

  fireEvent.press(retryButton);

  await waitFor(() => expect(getServerWorkout()).toMatchObject({ title: 'Winning title' }));
});

test('a conflict is announced with a toast', async () => {
  await renderWithConflict();

  expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

test('keeping the current version resolves the conflict on the server', async () => {
  await renderWithConflict();

  await pressAndConfirm('Keep current', 'Keep');

  await waitFor(() => expect(services.api.conflicts).toEqual([]));
});

test('restoring the other version keeps the current, stricter visibility', async () => {
  await renderWithConflict();

  await pressAndConfirm('Restore other', 'Restore');

  expect(getServerWorkout()).toMatchObject({ title: 'Losing title', visibility: 'private' });
});

test('a restored version is based on the version that the card showed', async () => {
  const { store } = await renderWithConflict();
  fireEvent.press(await screen.findByRole('button', { name: 'Restore other' }));
  services.api.storeRecord({ kind: 'workout', data: { ...workout, title: 'Version 2' } });
  await act(() => store.dispatch(syncRecords()));

  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
  await screen.findByText('Everything is synced');

  expect(services.api.listRequests('post', '/sync')[0]?.body.mutations[0]?.baseVersion).toBe(1);
});

test('a conflict is named by the title of the current version', async () => {
  await renderWithConflict();

  fireEvent.press(await screen.findByRole('button', { name: 'Keep current' }));

  expect(await screen.findByText(/The other version of “Winning title”/)).toBeOnTheScreen();
});
