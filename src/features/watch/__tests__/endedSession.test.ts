import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import type { UserStore } from '../../../store/userStore';
import { buildSessionPlan } from '../../../testing/sessionPlans';
import { deleteRecord } from '../../../sync/editRecords';
import { selectSessions } from '../../../sync/selectors';
import { discardActiveSession } from '../../sessions/activeSessionStorage';
import { finishActiveSession, startActiveSession } from '../../sessions/sessionThunks';
import { keepOrphanedSets, selectOldestOrphanedGroup } from '../orphanedSets';
import { editedSessionChanged } from '../watchSlice';
import {
  advanceSeconds,
  installFakeClock,
  launchPhone,
  listDoneReps,
  listFinishedReps,
  reconnectWatch,
  startWatchSession,
} from './helpers';

installFakeClock();

/** The phone has a set of 8 reps, and the unreachable watch has queued one of 5. */
async function startSessionWithQueuedSet() {
  const devices = await startWatchSession();
  devices.watch.logSet(0, { reps: 8 });
  await advanceSeconds(60);
  devices.watch.setReachable(false);
  devices.watch.logSet(0, { reps: 5 });
  return devices;
}

function keepOldestGroup(store: UserStore): Promise<void> {
  return store.dispatch(keepOrphanedSets(selectOldestOrphanedGroup(store.getState())!));
}

test('a set that arrives after Finish joins the session, with its estimate', async () => {
  const { store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(finishActiveSession(new Date()));

  await reconnectWatch(watch);

  expect(selectSessions(store.getState())).toMatchObject([
    { exercises: [{ sets: [{ reps: 8 }, { index: 1, reps: 5, estMaxKg: 116.6667 }] }] },
  ]);
});

test('a set that arrives while Finish is saving joins the session', async () => {
  const { services, store, watch } = await startSessionWithQueuedSet();
  const writeEntries = services.storage.multiSet.bind(services.storage);
  services.storage.multiSet = async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    await writeEntries(entries);
  };
  void store.dispatch(finishActiveSession(new Date()));
  await advanceSeconds(0);

  await reconnectWatch(watch);
  await advanceSeconds(5);

  expect(listFinishedReps(store)).toEqual([[8, 5]]);
});

test('a set waits on the watch until the editor of its session is closed', async () => {
  const { store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(finishActiveSession(new Date()));
  store.dispatch(editedSessionChanged(selectSessions(store.getState())[0]!.id));
  await reconnectWatch(watch);
  expect(watch.state.queue).toHaveLength(1);

  store.dispatch(editedSessionChanged(null));
  await advanceSeconds(0);

  expect(listFinishedReps(store)).toEqual([[8, 5]]);
});

test('after a reinstall of the phone app, a set waits for the pull of its session', async () => {
  const { services, store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(finishActiveSession(new Date()));
  await advanceSeconds(0);
  store.close();
  const reinstalledServices = createFakeServices(services.api);
  reinstalledServices.storage.shouldFailWrite = (key) => key.includes('session');
  const reinstalledStore = await launchPhone(reinstalledServices, watch);
  await reconnectWatch(watch);
  expect(watch.state.queue).toHaveLength(1);

  reinstalledServices.storage.shouldFailWrite = () => false;
  await advanceSeconds(2);

  expect(listFinishedReps(reinstalledStore)).toEqual([[8, 5]]);
});

test('a set of a discarded session stays out of the next session', async () => {
  const { store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(startActiveSession(buildSessionPlan()));

  await reconnectWatch(watch);

  expect(listDoneReps(store)).toEqual([]);
});

test('the sets of a discarded session can be kept after a restart', async () => {
  const { services, store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(discardActiveSession());
  await reconnectWatch(watch);
  store.close();
  const restartedStore = await launchPhone(services, watch);

  await keepOldestGroup(restartedStore);

  expect(listFinishedReps(restartedStore)).toEqual([[5]]);
});

test('a kept session lasts from its first set to its last', async () => {
  const { store, watch } = await startSessionWithQueuedSet();
  await advanceSeconds(120);
  watch.logSet(0);
  await store.dispatch(discardActiveSession());
  await advanceSeconds(600);
  await reconnectWatch(watch);

  await keepOldestGroup(store);

  expect(selectSessions(store.getState())).toMatchObject([
    { startedAt: '2026-03-03T18:06:00.000Z', endedAt: '2026-03-03T18:08:00.000Z' },
  ]);
});

test('keeping sets again after an interruption creates one session', async () => {
  const { services, store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(discardActiveSession());
  await reconnectWatch(watch);
  services.storage.shouldFailWrite = (key) => key.endsWith('/watch');
  await expect(keepOldestGroup(store)).rejects.toThrow('Local storage write failed');
  services.storage.shouldFailWrite = () => false;

  await keepOldestGroup(store);

  expect(listFinishedReps(store)).toEqual([[5]]);
});

test('keeping a set of a deleted session does not restore its other sets', async () => {
  const { store, watch } = await startSessionWithQueuedSet();
  await store.dispatch(finishActiveSession(new Date()));
  await store.dispatch(deleteRecord('session', selectSessions(store.getState())[0]!.id));
  await reconnectWatch(watch);

  await keepOldestGroup(store);

  expect(listFinishedReps(store)).toEqual([[5]]);
});
