import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { FakeWatch } from '../../../../dev/watch/FakeWatch';
import setBatch from '../../../../targets/watchTests/Fixtures/setBatch.json';
import snapshot from '../../../../targets/watchTests/Fixtures/snapshot.json';
import { App } from '../../../App';
import { createDeferredResponse } from '../../../testing/deferredResponse';
import { pressControl } from '../../../testing/loggerActions';
import { buildSession } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSessionPlan } from '../../../testing/sessionPlans';
import { signIn } from '../../auth/credentials';
import { discardActiveSession } from '../../sessions/activeSessionStorage';
import { startActiveSession } from '../../sessions/sessionThunks';
import { selectOrphanedSets } from '../watchSlice';
import { listDoneReps, listFinishedReps } from './helpers';

/** The unreachable watch has queued two sets of the active session. */
async function renderWithQueuedSets() {
  const watch = new FakeWatch();
  const services = { ...createFakeServices(), watch };
  const { store } = await renderScreen('SessionLogger', undefined, { services });
  await act(() => store.dispatch(startActiveSession(buildSessionPlan())));
  watch.setReachable(false);
  [8, 7].forEach((reps) => watch.logSet(0, { reps }));
  return { services, store, watch };
}

async function renderOffer() {
  const { services, store, watch } = await renderWithQueuedSets();
  await act(() => store.dispatch(discardActiveSession()));
  await act(async () => watch.setReachable(true));
  await screen.findByText('100 kg × 8, 7');
  return { services, store };
}

test('Keep saves the sets of a discarded session', async () => {
  const { store } = await renderOffer();

  fireEvent.press(screen.getByRole('button', { name: 'Keep 2 sets' }));

  await screen.findByText('2 sets saved to your history.');
  expect(listFinishedReps(store)).toEqual([[8, 7]]);
});

test('the offer stays open if the save fails', async () => {
  const { services } = await renderOffer();
  services.storage.shouldFailWrite = () => true;

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Keep 2 sets' })));

  expect(screen.getByRole('button', { name: 'Keep 2 sets' })).toBeEnabled();
});

test('Discard deletes the sets after a confirmation', async () => {
  const { store } = await renderOffer();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard 2 sets' }));

  await waitFor(() => expect(selectOrphanedSets(store.getState())).toEqual([]));
  expect(listFinishedReps(store)).toEqual([]);
});

test('closing the offer deletes nothing', async () => {
  const { store } = await renderOffer();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Sets from your watch')).toBeNull();
  expect(selectOrphanedSets(store.getState())).toHaveLength(2);
});

test('sets that arrive during the confirmation of Discard are not deleted', async () => {
  const { store, watch } = await renderWithQueuedSets();
  fireEvent.press(await screen.findByRole('button', { name: 'Finish' }));
  await act(async () => watch.setReachable(true));

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await screen.findByText('Sets just arrived from your watch, so nothing was discarded.');
  expect(listDoneReps(store)).toEqual([8, 7]);
});

test('sets that arrive during the prompt to start another session are not deleted', async () => {
  const { store, watch } = await renderWithQueuedSets();
  await pressControl('Minimize session');
  await act(async () => fireEvent.press(screen.getByLabelText('Library')));
  await pressControl('Start empty');
  await act(async () => watch.setReachable(true));

  await pressControl('Discard it and start');

  expect(listDoneReps(store)).toEqual([8, 7]);
});

test('sets that arrive while their session is being edited survive its save', async () => {
  const watch = new FakeWatch();
  const services = { ...createFakeServices(), watch };
  const sessionId = setBatch.sets[0]!.sessionId;
  services.api.storeRecord({ kind: 'session', data: buildSession({ id: sessionId }) });
  const { store } = await renderScreen('SessionEditor', { sessionId }, { services });
  fireEvent.changeText(await screen.findByLabelText('Bench Press set 1 reps'), '6');
  await act(async () => watch.sendMessage(JSON.stringify(setBatch)));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  await waitFor(() => expect(listFinishedReps(store)).toEqual([[6, 12, 8]]));
});

test('a signed-out phone clears the watch and leaves its queue', async () => {
  const watch = new FakeWatch();
  await watch.sendSnapshot(JSON.stringify(snapshot));
  watch.logSet(0);

  render(<App services={{ ...createFakeServices(), watch }} />);

  await waitFor(() => expect(watch.state.user).toBeNull());
  expect(watch.state.queue).toHaveLength(1);
});

test('an account deletion empties the queue of the watch', async () => {
  const { services, store, watch } = await renderWithQueuedSets();
  screen.unmount();
  store.close();
  await signIn(services);
  const { response, sendResponse } = createDeferredResponse();
  services.api.setRoute('get', '/sync', () => response);
  render(<App services={services} />);
  await screen.findByLabelText('Library');
  await sendResponse(createErrorResponse(401, 'account_deleted'));
  await screen.findByText(/Your account was deleted/);

  await act(async () => watch.setReachable(true));

  expect(watch.state.queue).toEqual([]);
});
