import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { saveRecord } from '../../../sync/editRecords';
import { selectWorkouts } from '../../../sync/selectors';
import { syncRecords } from '../../../sync/syncRecords';
import { openTestStore } from '../../../testing/openTestStore';
import { buildWorkout } from '../../../testing/recordBuilders';
import { clearCredentials, restoreCredentials, signIn } from '../credentials';

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  services.api.storeRecord({ kind: 'workout', data: buildWorkout({ title: 'Synced' }) });
  await signIn(services);
  const store = await openTestStore(services);
  await store.dispatch(syncRecords());
});

async function savePendingWorkout() {
  const store = await openTestStore(services);
  await store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout({ title: 'Pending' }) }));
}

async function signInAndSync() {
  await signIn(services);
  const store = await openTestStore(services);
  await store.dispatch(syncRecords());
  return store;
}

test('credentials are restored offline', async () => {
  services.network.setOnline(false);

  expect(await restoreCredentials(services)).toEqual({
    userId: '00000000-0000-7000-8000-000000000001',
    accessToken: 'fake-access-token',
  });
});

test('sign-out with nothing unsent leaves no data', async () => {
  await clearCredentials(services, 'requested');

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('an interrupted sign-out is completed at the next launch', async () => {
  await services.tokenStorage.deleteToken();

  await restoreCredentials(services);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('signing in again pulls the records that sign-out removed', async () => {
  await clearCredentials(services, 'requested');

  const store = await signInAndSync();

  expect(selectWorkouts(store.getState()).map(({ title }) => title)).toEqual(['Synced']);
});

test('pending records sync after the same user signs in again', async () => {
  await savePendingWorkout();
  await clearCredentials(services, 'token_rejected');

  await signInAndSync();

  expect(services.api.records.size).toBe(2);
});

test('pending records never sync under another user', async () => {
  await savePendingWorkout();
  await clearCredentials(services, 'token_rejected');
  services.api.account.id = '00000000-0000-7000-8000-000000000002';

  await signInAndSync();

  expect(services.api.listRequests('post', '/sync')).toEqual([]);
});

test('account deletion also removes pending records', async () => {
  await savePendingWorkout();

  await clearCredentials(services, 'account_deleted');

  expect(await services.storage.getAllKeys()).toEqual([]);
});
