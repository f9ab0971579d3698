import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { SyncConflict } from '../../../api/generated';
import { discardConflict, restoreConflict } from '../../../sync/conflicts';
import { saveRecord } from '../../../sync/editRecords';
import { selectOpenConflicts, selectWorkouts } from '../../../sync/selectors';
import { syncRecords } from '../../../sync/syncRecords';
import { connectivityChanged } from '../../../sync/syncSlice';
import { openTestStore } from '../../../testing/openTestStore';
import { buildSession, buildWorkout } from '../../../testing/recordBuilders';
import { updatePreferences } from '../../account/accountThunks';
import { clearCredentials, restoreCredentials, signIn } from '../credentials';
import { prepareSignOut } from '../signOutThunks';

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

test('an unreadable record does not block Sign-in after sign-out', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  services.storage.shouldFailRead = (key) => key.includes('/records/');
  await services.tokenStorage.deleteToken();

  expect(await restoreCredentials(services)).toBeNull();
});

test.each(['records/session/1', 'records/body_entry/1', 'cache/conflicts/1', 'uploads/1'])(
  'sign-out removes all synced data beside the corrupt value of %s',
  async (key) => {
    services.storage.values.set(`${FAKE_USER_ID}/${key}`, '{');

    await clearCredentials(services, 'requested');

    expect(await services.storage.getAllKeys()).toEqual([`${FAKE_USER_ID}/${key}`]);
  },
);

test('an interrupted sign-in never pairs its token with the previous user', async () => {
  services.api.account.id = '00000000-0000-7000-8000-000000000002';
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await expect(signIn(services)).rejects.toThrow('Disk full');

  const credentials = await restoreCredentials(services);

  expect(credentials?.userId).toBe('00000000-0000-7000-8000-000000000002');
});

test('the 401 of a proxy does not sign the user out', async () => {
  const onSignOut = jest.fn();
  const store = await openTestStore(services, onSignOut);
  services.api.setRoute('get', '/sync', () => new Response('<h1>Log in</h1>', { status: 401 }));

  await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ status: 401 });

  expect(onSignOut).not.toHaveBeenCalled();
});

test('an offline sign-out counts a pending session that is not loaded yet', async () => {
  const previousStore = await openTestStore(services);
  await previousStore.dispatch(saveRecord({ kind: 'session', data: buildSession() }));
  const store = await openTestStore(services);
  store.dispatch(connectivityChanged(false));

  expect(await store.dispatch(prepareSignOut())).toBe(1);
});

test('sign-out counts unsent preferences', async () => {
  const store = await openTestStore(services);
  await store.dispatch(updatePreferences({ unit: 'lb' }));

  expect(await store.dispatch(prepareSignOut())).toBe(1);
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

describe('with a conflict', () => {
  const losingCopy = buildWorkout({ title: 'Losing title' });
  const conflict: SyncConflict = {
    id: 'conflict-1',
    record: { kind: 'workout', data: losingCopy },
    createdAt: losingCopy.updatedAt,
    resolved: false,
  };

  async function pullConflictAndDisconnect() {
    services.api.conflicts = [conflict];
    const store = await signInAndSync();
    store.dispatch(connectivityChanged(false));
    return store;
  }

  test('sign-out removes an open conflict', async () => {
    await pullConflictAndDisconnect();

    await clearCredentials(services, 'requested');

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('a conflict resolved offline stays resolved after sign-out and sign-in', async () => {
    const previousStore = await pullConflictAndDisconnect();
    await previousStore.dispatch(discardConflict(conflict));
    await clearCredentials(services, 'requested');

    const store = await signInAndSync();

    expect(selectOpenConflicts(store.getState())).toEqual([]);
    expect(services.api.conflicts).toEqual([]);
  });

  test('sign-out counts a conflict discarded offline', async () => {
    const store = await pullConflictAndDisconnect();
    await store.dispatch(discardConflict(conflict));

    expect(await store.dispatch(prepareSignOut())).toBe(1);
  });

  test('sign-out counts a conflict restored offline once', async () => {
    const store = await pullConflictAndDisconnect();
    await store.dispatch(restoreConflict(conflict, null));

    expect(await store.dispatch(prepareSignOut())).toBe(1);
  });
});
