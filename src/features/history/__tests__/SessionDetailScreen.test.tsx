import { act, screen, userEvent } from '@testing-library/react-native';

import type { SyncRecord } from '../../../api/generated';
import { selectSessions } from '../../../sync/selectors';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';

function renderDetail(
  record: SyncRecord = buildSingleSetRecord('2027-01-06'),
  otherRecords: SyncRecord[] = [],
) {
  const options = { services: createFixedDateServices(), records: [record, ...otherRecords] };
  return renderScreen('SessionDetail', { sessionId: record.data.id }, options);
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

it('shows a set with its RPE and estimated max', async () => {
  await renderDetail(buildSingleSetRecord('2027-01-06', { rpe: 8.5 }));

  expect(screen.getByText('100 kg × 5')).toBeOnTheScreen();
  expect(screen.getByText('RPE 8.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated max 116.7 kg')).toBeOnTheScreen();
});

it('derives personal bests from history instead of the stored copy', async () => {
  await renderDetail(buildSingleSetRecord('2027-01-06', { weightKg: 100 }), [
    buildSingleSetRecord('2027-01-04', { weightKg: 97.5 }),
  ]);

  expect(screen.getByText('+2.9 kg')).toBeOnTheScreen();
});

it('labels the first session of an exercise', async () => {
  await renderDetail(buildSingleSetRecord('2027-01-04'), [buildSingleSetRecord('2027-01-06')]);

  expect(screen.getByText('First time')).toBeOnTheScreen();
});

it('opens the graph of an exercise', async () => {
  await renderDetail();

  await pressButton('Bench Press progress');

  expect(await screen.findByLabelText(/1 session: 116.7 kg/)).toBeOnTheScreen();
});

it('opens the share screen while offline', async () => {
  const { services } = await renderDetail();
  await act(async () => services.network.setOnline(false));

  await pressButton('Share session');

  expect(await screen.findByRole('button', { name: 'Post' })).toBeOnTheScreen();
});

it('deletes the session after confirmation', async () => {
  const { store } = await renderDetail();

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(await screen.findByText('Session deleted')).toBeOnTheScreen();
  expect(selectSessions(store.getState())).toEqual([]);
});

it('keeps the session if the confirmation is cancelled', async () => {
  const { store } = await renderDetail();

  await pressButton('Delete session');
  await pressButton('Cancel');

  expect(selectSessions(store.getState())).toHaveLength(1);
});

it('reports a deletion that cannot be stored', async () => {
  const { store, services } = await renderDetail();
  services.storage.shouldFailWrite = () => true;

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(await screen.findByText(/this phone/)).toBeOnTheScreen();
  expect(selectSessions(store.getState())).toHaveLength(1);
});

it('explains an unknown session id', async () => {
  await renderScreen('SessionDetail', { sessionId: 'unknown' });

  expect(screen.getByText('Session not found')).toBeOnTheScreen();
});
