import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { getSessionDate } from '../../../domain/dates';
import { ScopedStorage } from '../../../services/scopedStorage';
import type { UserStore } from '../../../store/userStore';
import { clearSyncedData } from '../../../sync/clearSyncedData';
import { saveRecord } from '../../../sync/editRecords';
import { selectSessions } from '../../../sync/selectors';
import { openTestStore } from '../../../testing/openTestStore';
import { buildSingleSetRecord } from '../../../testing/sessionHistory';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';
import { prepareSignOut } from '../../auth/signOutThunks';
import { selectActiveDraft, selectRestPeriod } from '../activeSessionSlice';
import { discardActiveSession } from '../activeSessionStorage';
import type { PlannedExercise } from '../draft/sessionPlan';
import { completeSet, finishActiveSession, startActiveSession } from '../sessionThunks';

async function startSession(exercises?: PlannedExercise[], services = createFakeServices()) {
  const store = await openTestStore(services);
  await store.dispatch(startActiveSession(buildSessionPlan(exercises)));
  return { services, store };
}

function listSets(store: UserStore) {
  return selectActiveDraft(store.getState())?.exercises.flatMap(({ sets }) => sets) ?? [];
}

/** `indexes` count the sets of the whole session, and default to all of them. */
async function completeSets(store: UserStore, indexes = [...listSets(store).keys()]) {
  for (const index of indexes) {
    await store.dispatch(completeSet(listSets(store)[index]?.id ?? ''));
  }
}

async function loadDraftAfterRestart(services: FakeServices) {
  return selectActiveDraft((await openTestStore(services)).getState());
}

function getRestSec(store: UserStore): number | null {
  const rest = selectRestPeriod(store.getState());
  return rest && (Date.parse(rest.endsAt) - Date.parse(rest.startedAt)) / 1000;
}

describe('storage', () => {
  test('a restart restores the completed sets', async () => {
    const { services, store } = await startSession();
    await completeSets(store, [0, 1]);

    const sets = listSets(await openTestStore(services));

    expect(sets.map((set) => set.done)).toEqual([true, true, false]);
  });

  test('completing a set of a 5 × 4 session writes under 8,000 bytes', async () => {
    const exercise = buildPlannedExercise('Bench Press', Array(4).fill({ weightKg: 102.0583 }), {
      workoutItemId: '00000000-0000-7000-8000-000000000002',
    });
    const { services, store } = await startSession(Array(5).fill(exercise));
    await completeSets(store, [...Array(19).keys()]);
    const multiSet = jest.spyOn(services.storage, 'multiSet');

    await completeSets(store, [19]);

    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(Buffer.byteLength(multiSet.mock.calls.flat(3).join(''))).toBeLessThan(8_000);
  });

  test('a failed read rejects the launch and overwrites nothing', async () => {
    const { services } = await startSession();
    services.storage.shouldFailRead = (key) => key.endsWith('activeSession');

    await expect(openTestStore(services)).rejects.toThrow('Local storage read failed');

    services.storage.shouldFailRead = () => false;
    expect(await loadDraftAfterRestart(services)).toMatchObject({ title: 'Heavy Push' });
  });

  test('a discarded session is not restored', async () => {
    const { services, store } = await startSession();

    await store.dispatch(discardActiveSession());

    expect(await loadDraftAfterRestart(services)).toBeNull();
  });

  test('sign-out keeps the active session', async () => {
    const { services } = await startSession();

    await clearSyncedData(new ScopedStorage(services.storage, services.api.account.id));

    expect(await loadDraftAfterRestart(services)).toMatchObject({ title: 'Heavy Push' });
  });

  test('sign-out counts the active session as unsent', async () => {
    const { store } = await startSession();

    expect(await store.dispatch(prepareSignOut())).toBe(1);
  });
});

describe('finishing', () => {
  test('only the done sets are saved, with consecutive indexes and their estimates', async () => {
    const { store } = await startSession([
      buildPlannedExercise('Bench Press'),
      buildPlannedExercise('Deadlift'),
    ]);
    await completeSets(store, [0, 2]);

    await store.dispatch(finishActiveSession(new Date()));

    expect(selectSessions(store.getState())[0]?.exercises).toMatchObject([
      {
        sets: [
          { index: 0, estMaxKg: 116.6667 },
          { index: 1, estMaxKg: 116.6667 },
        ],
      },
    ]);
  });

  test('one exercise twice, with 2 and 4 sets, is saved as two entries', async () => {
    const { store } = await startSession([
      buildPlannedExercise('Bench Press', [{}, {}]),
      buildPlannedExercise('Bench Press', [{}, {}, {}, {}]),
    ]);
    await completeSets(store);

    await store.dispatch(finishActiveSession(new Date()));

    const [session] = selectSessions(store.getState());
    expect(session?.exercises.map(({ sets }) => sets.length)).toEqual([2, 4]);
  });

  test('a session started at 00:20 in UTC+5:30 is dated by that local day', async () => {
    const startTime = new Date('2027-01-08T00:20:00+05:30');
    jest.spyOn(startTime, 'getTimezoneOffset').mockReturnValue(-330);
    const services = { ...createFakeServices(), getCurrentTime: () => startTime };
    const { store } = await startSession(undefined, services);
    await completeSets(store);

    await store.dispatch(finishActiveSession(startTime));

    expect(selectSessions(store.getState()).map(getSessionDate)).toEqual(['2027-01-08']);
  });

  test('personal bests use history that had not loaded, without the network', async () => {
    const services = createFakeServices();
    const earlierStore = await openTestStore(services);
    await earlierStore.dispatch(saveRecord(buildSingleSetRecord('2026-01-05', { reps: 4 })));
    services.network.isOnline = false;
    const { store } = await startSession(undefined, services);
    await completeSets(store);

    await store.dispatch(finishActiveSession(new Date()));

    expect(selectSessions(store.getState())[0]?.personalBests).toMatchObject([
      { kind: 'estimated_max', value: 116.6667, previousValue: 113.3333 },
      { kind: 'reps_at_weight', value: 5, previousValue: 4 },
    ]);
  });

  test('a failed write of the record keeps the active session', async () => {
    const { services, store } = await startSession();
    await completeSets(store);
    services.storage.shouldFailWrite = (key) => key.includes('records/');

    await expect(store.dispatch(finishActiveSession(new Date()))).rejects.toThrow('write failed');

    expect(await loadDraftAfterRestart(services)).toMatchObject({ title: 'Heavy Push' });
  });

  test('launch drops an active session whose record is already stored', async () => {
    const { services, store } = await startSession();
    await completeSets(store);
    jest.spyOn(services.storage, 'multiRemove').mockResolvedValueOnce();
    await store.dispatch(finishActiveSession(new Date()));

    expect(await loadDraftAfterRestart(services)).toBeNull();
  });
});

describe('the rest after a set', () => {
  const superset = ['Bench Press', 'Barbell Row'].map((name) =>
    buildPlannedExercise(name, [{}, {}], { supersetGroup: 1 }),
  );

  test('uses the value of the exercise instead of the default', async () => {
    const { store } = await startSession([
      buildPlannedExercise('Deadlift', [{}], { restSec: 180 }),
    ]);

    await completeSets(store);

    expect(getRestSec(store)).toBe(180);
  });

  test('is skipped within a round of a superset', async () => {
    const { store } = await startSession(superset);

    await completeSets(store, [0]);

    expect(getRestSec(store)).toBeNull();
  });

  test('starts at the end of a round of a superset', async () => {
    const { store } = await startSession(superset);

    await completeSets(store, [0, 2]);

    expect(getRestSec(store)).toBe(90);
  });

  test('is skipped before a drop set', async () => {
    const { store } = await startSession([
      buildPlannedExercise('Bench Press', [{}, { setType: 'drop' }]),
    ]);

    await completeSets(store, [0]);

    expect(getRestSec(store)).toBeNull();
  });
});
