import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { draftActions } from '../../sessions/draft/draftReducer';
import { changeActiveSession } from '../../sessions/sessionThunks';
import {
  advanceSeconds,
  installFakeClock,
  launchPhone,
  listActiveSets,
  listDoneReps,
  reconnectWatch,
  startWatchSession,
} from './helpers';

installFakeClock();

afterEach(() => jest.restoreAllMocks());

function createOtherUserServices() {
  const services = createFakeServices();
  services.api.account.id = '00000000-0000-7000-8000-000000000002';
  return services;
}

test('an acknowledged set survives a restart of the phone', async () => {
  const { services, store, watch } = await startWatchSession();
  watch.logSet(0, { reps: 8 });
  await advanceSeconds(0);
  expect(watch.state.queue).toEqual([]);

  store.close();

  expect(listDoneReps(await launchPhone(services, watch))).toEqual([8]);
});

test('a set is not acknowledged while its write fails', async () => {
  const { services, watch } = await startWatchSession();
  services.storage.shouldFailWrite = (key) => key.endsWith('activeSession');

  watch.logSet(0);
  await advanceSeconds(60);

  expect(watch.state.queue).toHaveLength(1);
});

test('a failed write is retried without another message', async () => {
  const { services, watch } = await startWatchSession();
  services.storage.shouldFailWrite = () => true;
  watch.logSet(0);
  await advanceSeconds(0);

  services.storage.shouldFailWrite = () => false;
  await advanceSeconds(2);

  expect(watch.state.queue).toEqual([]);
});

test('an extra set is stored once if the phone stops before its acknowledgement', async () => {
  const { services, store, watch } = await startWatchSession();
  services.storage.shouldFailWrite = (key) => key.endsWith('/watch');
  watch.logSet(0, { setLogId: services.generateId(), reps: 8 });
  await advanceSeconds(0);
  store.close();
  services.storage.shouldFailWrite = () => false;

  expect(listDoneReps(await launchPhone(services, watch))).toEqual([8]);
});

test('a message repeated after a restart does not restore a set that the user removed', async () => {
  const { services, store, watch } = await startWatchSession();
  watch.logSet(0);
  const message = watch.sentMessages.at(-1)!;
  await advanceSeconds(0);
  const setId = listActiveSets(store)[0]!.id;
  await store.dispatch(changeActiveSession(draftActions.setRemoved({ setId })));
  store.close();
  const restartedStore = await launchPhone(services, watch);

  watch.sendMessage(message);
  await advanceSeconds(0);

  expect(listDoneReps(restartedStore)).toEqual([]);
});

test('sets logged while the app is not running arrive in order at its launch', async () => {
  const { services, store, watch } = await startWatchSession();
  store.close();

  [8, 7, 6].forEach((reps) => watch.logSet(0, { reps }));

  expect(listDoneReps(await launchPhone(services, watch))).toEqual([8, 7, 6]);
});

test('the first set of a reinstalled watch app is not taken for a duplicate', async () => {
  const { store, watch } = await startWatchSession();
  watch.logSet(0, { reps: 8 });
  await advanceSeconds(0);
  watch.reinstallApp();
  await advanceSeconds(0);

  watch.logSet(0, { reps: 7 });
  await advanceSeconds(0);

  expect(listDoneReps(store)).toEqual([8, 7]);
});

test.each([
  { reps: 0 },
  { reps: 303 },
  { weightKg: 1000.5 },
  { setLogId: 'set-1' },
  { completedAt: '2026-02-31T18:05:00.000Z' },
])('a set with %j is rejected without blocking the next', async (invalidValues) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  watch.logSet(0, invalidValues);
  watch.logSet(0, { reps: 7 });

  await reconnectWatch(watch);

  expect(listDoneReps(store)).toEqual([7]);
  expect(watch.state.user?.acknowledgements).toMatchObject([
    { sequenceNumber: 2, lastRejectedSequenceNumber: 1 },
  ]);
});

test.each(['{', 'null', '{"version":2}'])(
  'the message %s does not block the next',
  async (json) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { store, watch } = await startWatchSession();

    watch.sendMessage(json);
    watch.logSet(0, { reps: 7 });
    await advanceSeconds(0);

    expect(listDoneReps(store)).toEqual([7]);
  },
);

test('sets of another user are neither stored nor acknowledged', async () => {
  const { store, watch } = await startWatchSession();
  store.close();
  watch.logSet(0);
  const message = watch.sentMessages.at(-1)!;
  const otherStore = await launchPhone(createOtherUserServices(), watch);

  watch.sendMessage(message);
  await advanceSeconds(0);

  expect(otherStore.getState().watch.stored).toEqual({ acknowledgements: [], orphanedSets: [] });
});

test('queued sets arrive when their user signs in again', async () => {
  const { services, store, watch } = await startWatchSession();
  store.close();
  watch.logSet(0, { reps: 8 });
  const otherStore = await launchPhone(createOtherUserServices(), watch);

  otherStore.close();

  expect(listDoneReps(await launchPhone(services, watch))).toEqual([8]);
});
