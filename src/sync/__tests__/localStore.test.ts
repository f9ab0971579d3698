import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import type { Session } from '../../api/generated';
import { openTestStore } from '../../testing/openTestStore';
import { buildSession, buildWorkout } from '../../testing/recordBuilders';
import { saveRecord, saveRecords } from '../editRecords';
import { loadHistory } from '../loadRecords';
import { selectSessions, selectWorkouts } from '../selectors';
import { syncRecords } from '../syncRecords';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function restartWithSessions(sessions: Session[]) {
  const store = await openTestStore(services);
  await store.dispatch(saveRecords(sessions.map((data) => ({ kind: 'session', data }))));
  return openTestStore(services);
}

test('launch reads no session', async () => {
  const store = await restartWithSessions([buildSession()]);

  expect(selectSessions(store.getState())).toEqual([]);
});

test('history is read newest first, each session once', async () => {
  const older = buildSession({ startedAt: '2026-01-01T10:00:00.000Z' });
  const newer = buildSession({ startedAt: '2026-02-01T10:00:00.000Z' });
  const store = await restartWithSessions([older, newer]);
  const multiGet = jest.spyOn(services.storage, 'multiGet');

  await Promise.all([store.dispatch(loadHistory()), store.dispatch(loadHistory())]);

  const readIds = multiGet.mock.calls.flatMap(([keys]) => keys.map((key) => key.split('/').pop()));
  expect(readIds).toEqual([newer.id, older.id]);
});

test('a history that spans several batches loads completely', async () => {
  const store = await restartWithSessions(Array.from({ length: 340 }, () => buildSession()));

  await store.dispatch(loadHistory());

  expect(selectSessions(store.getState())).toHaveLength(340);
});

test('an edit saved during the history read is not replaced by the copy that was read', async () => {
  const session = buildSession();
  const store = await restartWithSessions([session]);
  jest.spyOn(services.storage, 'multiGet').mockImplementationOnce(async (keys) => {
    const entries = await services.storage.multiGet(keys);
    await store.dispatch(saveRecord({ kind: 'session', data: { ...session, title: 'Edited' } }));
    return entries;
  });

  await store.dispatch(loadHistory());

  expect(selectSessions(store.getState())).toMatchObject([{ title: 'Edited' }]);
});

test('a failed history read stops sync before anything is overwritten', async () => {
  const session = buildSession();
  const store = await restartWithSessions([session]);
  services.api.storeRecord({ kind: 'session', data: { ...session, title: 'Server title' } });
  services.storage.shouldFailRead = (key) => key.includes(session.id);
  const expectedValues = new Map(services.storage.values);

  await expect(store.dispatch(syncRecords())).rejects.toThrow('Local storage read failed');

  expect(services.storage.values).toEqual(expectedValues);
});

test('a failed history read can be retried', async () => {
  const store = await restartWithSessions([buildSession()]);
  services.storage.shouldFailRead = () => true;
  await expect(store.dispatch(loadHistory())).rejects.toThrow('Local storage read failed');
  services.storage.shouldFailRead = () => false;

  await store.dispatch(loadHistory());

  expect(selectSessions(store.getState())).toHaveLength(1);
});

test('a record whose write failed is not shown', async () => {
  const store = await openTestStore(services);
  services.storage.shouldFailWrite = (key) => key.includes('/records/');

  const saving = store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout() }));

  await expect(saving).rejects.toThrow('Local storage write failed');
  expect(selectWorkouts(store.getState())).toEqual([]);
});

test('a closed store cannot write', async () => {
  const store = await openTestStore(services);
  store.close();

  const saving = store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout() }));

  await expect(saving).rejects.toThrow('is closed');
});
