// The fixture is what a phone has stored under format version 1. Do not edit it: a change of format
// needs a migration that keeps these tests passing, and a fixture of its own.
import { FAKE_USER_ID } from '../../../dev/fakes/api/FakeApi';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import { selectAccount } from '../../features/account/accountSlice';
import { restoreCredentials } from '../../features/auth/credentials';
import { readCachedPosts } from '../../features/feed/feedCache';
import { selectUpload } from '../../features/media/queue/uploadsSlice';
import { selectActiveSession } from '../../features/sessions/activeSessionSlice';
import { ScopedStorage } from '../../services/scopedStorage';
import { loadHistory } from '../../sync/loadRecords';
import { selectOpenConflicts } from '../../sync/selectors';
import { syncRecords } from '../../sync/syncRecords';
import { openTestStore } from '../../testing/openTestStore';
import type { UserStore } from '../userStore';
import storedValues from './fixtures/formatVersion1.json';

let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  services = createFakeServices();
  services.network.setOnline(false);
  await services.storage.multiSet(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  store = await openTestStore(services);
  await store.dispatch(loadHistory());
});

function listFixtureValues(keyPrefix: string) {
  return Object.entries(storedValues)
    .filter(([key]) => key.startsWith(`${FAKE_USER_ID}/${keyPrefix}`))
    .map(([, { value }]) => value);
}

test('the user stays signed in', async () => {
  await services.tokenStorage.writeToken('token');

  expect(await restoreCredentials(services)).toMatchObject({ userId: FAKE_USER_ID });
});

test('the account opens with its unsent preferences', () => {
  expect(selectAccount(store.getState())).toMatchObject({ handle: 'lift_ok', unit: 'lb' });
});

test('a record of each kind opens with every field', () => {
  const records = Object.values(store.getState().records).flatMap(Object.values);

  expect(records).toMatchObject(listFixtureValues('records/'));
});

test('the pending records are pushed', async () => {
  services.network.setOnline(true);

  await store.dispatch(syncRecords());

  const pushedKinds = [...services.api.records.values()].map(({ record }) => record.kind);
  expect(pushedKinds).toEqual(['session', 'body_entry']);
});

test('the pull cursor is kept', () => {
  expect(store.getState().sync.pullProgress.cursor).toBe(4);
});

test('the conflict opens', () => {
  expect(selectOpenConflicts(store.getState())).toMatchObject([
    { record: { data: { title: 'Light Push' } } },
  ]);
});

test('the active session opens with every field', () => {
  expect([selectActiveSession(store.getState())]).toMatchObject(listFixtureValues('activeSession'));
});

test('the queued upload opens', () => {
  const upload = selectUpload(store.getState(), '01a2f6a6-c6a5-76c9-8fba-dc84cc04814d');

  expect(upload).toMatchObject({ status: 'pending', byteCount: 204800 });
});

test('the watch set without a session opens', () => {
  expect(store.getState().watch.stored.orphanedSets).toMatchObject([{ weightKg: 60, reps: 8 }]);
});

test('the cached Feed page opens', async () => {
  const userStorage = new ScopedStorage(services.storage, FAKE_USER_ID);

  expect(await readCachedPosts(userStorage, 'following')).toMatchObject([{ caption: 'New block' }]);
});
