import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clearCredentials } from '../../src/features/auth/credentials';
import type { UserStore } from '../../src/store/userStore';
import { restoreConflict } from '../../src/sync/conflicts';
import { deleteRecord, saveRecord, saveRecords } from '../../src/sync/editRecords';
import { selectOpenConflicts, selectSessions, selectSyncState } from '../../src/sync/selectors';
import { syncRecords } from '../../src/sync/syncRecords';
import { buildSession, buildSessionExercise, buildSetLog } from '../../src/testing/recordBuilders';
import {
  createDeviceServices,
  createUser,
  fetchServerState,
  launchApp,
  registerBackendHooks,
} from './backend';

registerBackendHooks();

async function launchTwoPhones(): Promise<[UserStore, UserStore]> {
  const user = await createUser();
  return [await launchApp(createDeviceServices(user)), await launchApp(createDeviceServices(user))];
}

async function syncInOrder(...stores: UserStore[]) {
  for (const store of stores) {
    await store.dispatch(syncRecords());
  }
}

function saveSession(store: UserStore, data = buildSession()) {
  return store.dispatch(saveRecord({ kind: 'session', data }));
}

function listSessionTitles(store: UserStore) {
  return selectSessions(store.getState())
    .map(({ title }) => title)
    .sort();
}

test('one push delivered 3 times stores one record and no conflict', async () => {
  const user = await createUser();
  const services = createDeviceServices(user);
  const store = await launchApp(services);
  services.sendRequest = async (request) => {
    await Promise.all([fetch(request.clone()), fetch(request.clone())]);
    return fetch(request);
  };
  await saveSession(store);

  await store.dispatch(syncRecords());

  const { records, conflicts } = await fetchServerState(user);
  assert.deepEqual(
    records.map(({ version }) => version),
    [1],
  );
  assert.deepEqual(conflicts, []);
});

test('two phones that each log a session offline both end with both sessions', async () => {
  const [firstPhone, secondPhone] = await launchTwoPhones();
  await saveSession(firstPhone, buildSession({ title: 'Legs' }));
  await saveSession(secondPhone, buildSession({ title: 'Push' }));

  await syncInOrder(firstPhone, secondPhone, firstPhone);

  assert.deepEqual(listSessionTitles(firstPhone), ['Legs', 'Push']);
  assert.deepEqual(listSessionTitles(secondPhone), ['Legs', 'Push']);
});

test('a history of several batches and pages reaches a second phone', async () => {
  const [firstPhone, secondPhone] = await launchTwoPhones();
  const sessions = Array.from({ length: 450 }, () => buildSession());
  await firstPhone.dispatch(saveRecords(sessions.map((data) => ({ kind: 'session', data }))));

  await syncInOrder(firstPhone, secondPhone);

  assert.equal(listSessionTitles(secondPhone).length, 450);
});

test('a session with 303 reps fails without blocking the next', async () => {
  const [firstPhone, secondPhone] = await launchTwoPhones();
  const exercises = [buildSessionExercise({ sets: [buildSetLog({ reps: 303 })] })];
  const invalidSession = buildSession({ exercises });
  await saveSession(firstPhone, invalidSession);
  await saveSession(firstPhone, buildSession({ title: 'Valid' }));

  await syncInOrder(firstPhone, secondPhone);

  assert.equal(selectSyncState(firstPhone.getState(), 'session', invalidSession.id), 'failed');
  assert.deepEqual(listSessionTitles(secondPhone), ['Valid']);
});

test('an edit that lost to a deletion can be restored', async () => {
  const [firstPhone, secondPhone] = await launchTwoPhones();
  const session = buildSession();
  await saveSession(firstPhone, session);
  await syncInOrder(firstPhone, secondPhone);
  await firstPhone.dispatch(deleteRecord('session', session.id));
  await saveSession(secondPhone, { ...session, title: 'Edited' });
  await syncInOrder(firstPhone, secondPhone);
  const [conflict] = selectOpenConflicts(secondPhone.getState());

  await secondPhone.dispatch(restoreConflict(conflict!, 2));
  await syncInOrder(secondPhone, firstPhone);

  assert.deepEqual(listSessionTitles(firstPhone), ['Edited']);
});

test('a session that is pending at a 401 syncs after the same user signs in again', async () => {
  const user = await createUser();
  const services = createDeviceServices(user);
  await saveSession(await launchApp(services));
  await services.tokenStorage.writeToken('revoked-token');
  await assert.rejects(syncInOrder(await launchApp(services)), { status: 401 });
  await clearCredentials(services, 'token_rejected');

  await syncInOrder(await launchApp(services));

  assert.equal((await fetchServerState(user)).records.length, 1);
});

test('a pending session never syncs under the next user of the phone', async () => {
  const services = createDeviceServices(await createUser());
  await saveSession(await launchApp(services));
  await clearCredentials(services, 'token_rejected');
  const nextUser = await createUser();
  services.signIn = createDeviceServices(nextUser).signIn;

  await syncInOrder(await launchApp(services));

  assert.deepEqual((await fetchServerState(nextUser)).records, []);
});
