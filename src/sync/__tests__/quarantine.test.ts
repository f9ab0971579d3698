import { FAKE_USER_ID } from '../../../dev/fakes/api/FakeApi';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import { clearCredentials, signIn } from '../../features/auth/credentials';
import type { UserStore } from '../../store/userStore';
import { openTestStore } from '../../testing/openTestStore';
import { buildSession, buildWorkout } from '../../testing/recordBuilders';
import { saveRecord, saveRecords } from '../editRecords';
import { recoverHistory, runWithQuarantine } from '../quarantine';
import { selectSessions, selectWorkouts } from '../selectors';
import { syncRecords } from '../syncRecords';

const CORRUPT_TEXT = '{"formatVersion":1,"value":{"kind":"wor';

const workout = buildWorkout({ title: 'Synced workout' });
const session = buildSession({ title: 'Synced session' });
const workoutKey = `${FAKE_USER_ID}/records/workout/${workout.id}`;
const sessionKey = `${FAKE_USER_ID}/records/session/${session.id}`;
let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  services = createFakeServices();
  services.api.storeRecord({ kind: 'workout', data: workout });
  services.api.storeRecord({ kind: 'session', data: session });
  await signIn(services);
  store = await openTestStore(services);
  await store.dispatch(syncRecords());
});

function restartWithQuarantine() {
  return runWithQuarantine(services, () => openTestStore(services));
}

function listQuarantinedTexts() {
  return [...services.storage.values]
    .filter(([key]) => key.startsWith(`${FAKE_USER_ID}/quarantine/`))
    .map(([, text]) => text);
}

function listWorkoutTitles() {
  return selectWorkouts(store.getState()).map(({ title }) => title);
}

test('a corrupt value is kept unchanged under a quarantine key', async () => {
  services.storage.values.set(workoutKey, CORRUPT_TEXT);

  await restartWithQuarantine();

  expect(listQuarantinedTexts()).toEqual([CORRUPT_TEXT]);
});

test('a second corruption of a key does not replace the first', async () => {
  services.storage.values.set(workoutKey, 'first');
  await restartWithQuarantine();
  services.storage.values.set(workoutKey, 'second');

  await restartWithQuarantine();

  expect(listQuarantinedTexts()).toEqual(['first', 'second']);
});

test('a value whose copy cannot be written stays under its key', async () => {
  services.storage.values.set(workoutKey, CORRUPT_TEXT);
  services.storage.shouldFailWrite = (key) => key.includes('/quarantine/');

  await expect(restartWithQuarantine()).rejects.toThrow('Local storage write failed');

  expect(services.storage.values.get(workoutKey)).toBe(CORRUPT_TEXT);
});

test('a storage failure quarantines nothing', async () => {
  services.storage.shouldFailRead = (key) => key === workoutKey;
  const expectedValues = new Map(services.storage.values);

  await expect(restartWithQuarantine()).rejects.toThrow('Local storage read failed');

  expect(services.storage.values).toEqual(expectedValues);
});

test('a quarantined workout is pulled again', async () => {
  services.storage.values.set(workoutKey, CORRUPT_TEXT);
  store = await restartWithQuarantine();

  await store.dispatch(syncRecords());

  expect(listWorkoutTitles()).toEqual(['Synced workout']);
});

test('a pending record in the batch of a corrupt one is kept', async () => {
  await store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout({ title: 'Pending' }) }));
  services.storage.values.set(workoutKey, CORRUPT_TEXT);

  store = await restartWithQuarantine();

  expect(listWorkoutTitles()).toEqual(['Pending']);
});

test('a quarantined session is pulled again without a restart', async () => {
  services.storage.values.set(sessionKey, CORRUPT_TEXT);
  store = await openTestStore(services);
  await store.dispatch(recoverHistory());

  await store.dispatch(syncRecords());

  expect(selectSessions(store.getState())).toMatchObject([{ title: 'Synced session' }]);
});

test('one recovery quarantines the corrupt values of every batch', async () => {
  const sessions = Array.from({ length: 120 }, () => buildSession());
  await store.dispatch(saveRecords(sessions.map((data) => ({ kind: 'session', data }))));
  for (const { id } of sessions.filter((_session, index) => index % 40 === 0)) {
    services.storage.values.set(`${FAKE_USER_ID}/records/session/${id}`, CORRUPT_TEXT);
  }
  store = await openTestStore(services);

  await store.dispatch(recoverHistory());

  expect(selectSessions(store.getState())).toHaveLength(118);
});

describe('after the sync device is quarantined', () => {
  beforeEach(async () => {
    await store.dispatch(saveRecord({ kind: 'workout', data: { ...workout, title: 'Pending' } }));
    services.storage.values.set(`${FAKE_USER_ID}/syncDevice`, CORRUPT_TEXT);
    store = await restartWithQuarantine();
    await store.dispatch(syncRecords());
  });

  test('a pending record is pushed', () => {
    expect(services.api.records.get(workout.id)?.record.data).toMatchObject({ title: 'Pending' });
  });

  test('mutation ids keep rising although the clock is set back', async () => {
    jest.spyOn(services, 'getCurrentTime').mockReturnValue(new Date('2020-01-01T00:00:00Z'));
    await store.dispatch(saveRecord({ kind: 'workout', data: workout }));

    await store.dispatch(syncRecords());

    const [first, second] = services.api.listRequests('post', '/sync').map(({ body }) => body);
    expect(second?.deviceId).toBe(first?.deviceId);
    expect(second?.mutations[0]?.mutationId).toBeGreaterThan(first!.mutations[0]!.mutationId);
  });
});

test('sign-out keeps a quarantined value', async () => {
  services.storage.values.set(workoutKey, CORRUPT_TEXT);
  await restartWithQuarantine();

  await clearCredentials(services, 'requested');

  expect([...services.storage.values.values()]).toEqual([CORRUPT_TEXT]);
});

test('account deletion removes a quarantined value', async () => {
  services.storage.values.set(workoutKey, CORRUPT_TEXT);
  await restartWithQuarantine();

  await clearCredentials(services, 'account_deleted');

  expect(await services.storage.getAllKeys()).toEqual([]);
});
