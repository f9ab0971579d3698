import { waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { addActionListener } from '../../../store/listeners';
import { selectWorkouts } from '../../../sync/selectors';
import { syncRequested } from '../../../sync/syncSlice';
import { openTestStore } from '../../../testing/openTestStore';
import { buildUserProfile, OTHER_USER } from '../../../testing/profileBuilders';
import { buildWorkout } from '../../../testing/recordBuilders';
import { profileApi } from '../../profile/profileEndpoints';
import { addPushMessageListener, pushMessageReceived } from '../pushMessages';

async function launchStore() {
  const services = createFakeServices();
  const onSignOut = jest.fn();
  const store = await openTestStore(services, onSignOut);
  store.startBackgroundTasks();
  await waitFor(() => expect(store.getState().sync.pullProgress.hasReachedEnd).toBe(true));
  return { services, store, onSignOut };
}

test('dispatches a message as pushMessageReceived', async () => {
  const { services, store } = await launchStore();
  const listener = jest.fn();
  store.dispatch(
    addActionListener(pushMessageReceived.match, (action) => listener(action.payload)),
  );

  services.push.sendMessage({ type: 'activity_changed' });

  expect(listener.mock.calls).toEqual([[{ type: 'activity_changed' }]]);
});

test('passes a message to a push message listener', async () => {
  const { services, store } = await launchStore();
  const listener = jest.fn();
  store.dispatch(addPushMessageListener(listener));

  services.push.sendMessage({ type: 'client_log_changed', clientId: 'client-1' });

  expect(listener.mock.calls).toEqual([[{ type: 'client_log_changed', clientId: 'client-1' }]]);
});

test('pulls the record that a records_changed message announces', async () => {
  const { services, store } = await launchStore();
  services.api.storeRecord({ kind: 'workout', data: buildWorkout({ title: 'Leg Day' }) });

  services.push.sendMessage({ type: 'records_changed', cursor: 1 });

  await waitFor(() =>
    expect(selectWorkouts(store.getState())).toMatchObject([{ title: 'Leg Day' }]),
  );
});

test('requests a sync only for a cursor above that of the device', async () => {
  const { services, store } = await launchStore();
  const onSyncRequested = jest.fn();
  store.dispatch(addActionListener(syncRequested.match, onSyncRequested));

  services.push.sendMessage({ type: 'records_changed', cursor: 0 });
  services.push.sendMessage({ type: 'records_changed', cursor: 1 });

  await waitFor(() => expect(onSyncRequested).toHaveBeenCalledTimes(1));
});

test('refetches a subscribed query after a reconnection', async () => {
  const { services, store } = await launchStore();
  services.api.setRoute('get', '/users/{id}', () => buildUserProfile());
  services.push.sendMessage({ type: 'ready' });
  await store.dispatch(profileApi.endpoints.getUserProfile.initiate(OTHER_USER.id));

  services.push.sendMessage({ type: 'ready' });

  await waitFor(() => expect(services.api.listRequests('get', '/users/{id}')).toHaveLength(2));
});

test('signs out with the reason from the server when the token is revoked', async () => {
  const { services, onSignOut } = await launchStore();
  services.api.setRoute('get', '/sync', () => createErrorResponse(401, 'account_deleted'));

  services.push.revokeToken();

  await waitFor(() => expect(onSignOut).toHaveBeenCalledWith('account_deleted'));
});

test('ends the registration when the store closes', async () => {
  const { services, store } = await launchStore();
  expect(services.push.registration?.accessToken).toBe('fake-access-token');

  store.close();

  expect(services.push.registration).toBeNull();
});
