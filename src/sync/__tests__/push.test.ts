import { createErrorResponse } from '../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import type { PushResult } from '../../api/generated';
import type { UserStore } from '../../store/userStore';
import { openTestStore } from '../../testing/openTestStore';
import { buildExercise, buildWorkout, buildWorkoutItem } from '../../testing/recordBuilders';
import { saveRecord, saveRecords } from '../editRecords';
import { storeServerRecords } from '../recordStorage';
import { selectRecordData, selectSyncState } from '../selectors';
import { syncRecords } from '../syncRecords';

const INVALID_RESULT: PushResult = {
  status: 'invalid',
  current: null,
  error: { code: 'validation_failed', message: 'title is too long', fieldErrors: [] },
};
const MISSING_REFERENCE_RESULT: PushResult = {
  status: 'missing_reference',
  current: null,
  error: { code: 'missing_reference', message: 'exerciseId is unknown', fieldErrors: [] },
};

const workout = buildWorkout({ createdAt: '2026-05-01T10:00:00.000Z' });
let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  services = createFakeServices();
  store = await openTestStore(services);
});

function saveWorkout(data = workout) {
  return store.dispatch(saveRecord({ kind: 'workout', data }));
}

function getSyncState(id = workout.id) {
  return selectSyncState(store.getState(), 'workout', id);
}

function listPushedBatches() {
  return services.api.listRequests('post', '/sync').map(({ body }) => body.mutations);
}

test('a saved record is pending', async () => {
  await saveWorkout();

  expect(getSyncState()).toBe('pending');
});

test('an applied record is synced', async () => {
  await saveWorkout();

  await store.dispatch(syncRecords());

  expect(getSyncState()).toBe('synced');
});

test('records are pushed in creation order, whatever their kind', async () => {
  const laterExercise = buildExercise({ createdAt: '2026-05-02T10:00:00.000Z' });
  await store.dispatch(saveRecord({ kind: 'exercise', data: laterExercise }));
  await saveWorkout();

  await store.dispatch(syncRecords());

  expect(listPushedBatches()[0]?.map(({ record }) => record.kind)).toEqual(['workout', 'exercise']);
});

test('a batch holds at most 100 records', async () => {
  const workouts = Array.from({ length: 130 }, () => buildWorkout());
  await store.dispatch(saveRecords(workouts.map((data) => ({ kind: 'workout', data }))));

  await store.dispatch(syncRecords());

  expect(listPushedBatches().map((batch) => batch.length)).toEqual([100, 30]);
});

test('a batch is split by its size in UTF-8 bytes', async () => {
  const items = Array.from({ length: 40 }, () => buildWorkoutItem({ note: '💪'.repeat(2000) }));
  const workouts = Array.from({ length: 4 }, () => buildWorkout({ items }));
  await store.dispatch(saveRecords(workouts.map((data) => ({ kind: 'workout', data }))));

  await store.dispatch(syncRecords());

  expect(listPushedBatches().map((batch) => batch.length)).toEqual([2, 2]);
});

test.each([401, 408, 429, 500, 503])('status %i leaves the record pending', async (status) => {
  services.api.setRoute('post', '/sync', () => createErrorResponse(status, 'internal'));
  await saveWorkout();

  await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ status });

  expect(getSyncState()).toBe('pending');
});

test('an error page of a proxy leaves the record pending', async () => {
  services.api.setRoute('post', '/sync', () => new Response('<h1>Blocked</h1>', { status: 403 }));
  await saveWorkout();

  await expect(store.dispatch(syncRecords())).rejects.toMatchObject({ status: 403 });

  expect(getSyncState()).toBe('pending');
});

test('a push repeated after a restart has the same device id and mutation id', async () => {
  services.api.setRoute('post', '/sync', () => createErrorResponse(503, 'service_unavailable'));
  await saveWorkout();
  await expect(store.dispatch(syncRecords())).rejects.toThrow();

  const restartedStore = await openTestStore(services);
  await expect(restartedStore.dispatch(syncRecords())).rejects.toThrow();

  const [firstPush, secondPush] = services.api.listRequests('post', '/sync');
  expect(secondPush?.body).toEqual(firstPush?.body);
});

test('mutation ids rise when the clock is set back', async () => {
  services.getCurrentTime = () => new Date(5000);
  await saveWorkout();
  services.getCurrentTime = () => new Date(1000);
  await saveWorkout();

  await store.dispatch(syncRecords());

  expect(listPushedBatches()[0]?.[0]?.mutationId).toBe(5001);
});

test('an edit carries the version from when editing began', async () => {
  services.api.storeRecord({ kind: 'workout', data: workout });
  services.api.storeRecord({ kind: 'workout', data: { ...workout, title: 'Version 2' } });
  await store.dispatch(syncRecords());
  await store.dispatch(saveRecord({ kind: 'workout', data: workout }, 1));

  await store.dispatch(syncRecords());

  expect(listPushedBatches()[0]?.[0]?.baseVersion).toBe(1);
});

test('an edit made while a pull is being stored carries the version that the user saw', async () => {
  const record = { kind: 'workout' as const, data: workout };
  await store.dispatch(storeServerRecords([{ version: 1, record }]));
  await Promise.all([store.dispatch(storeServerRecords([{ version: 2, record }])), saveWorkout()]);

  await store.dispatch(syncRecords());

  expect(listPushedBatches()[0]?.[0]?.baseVersion).toBe(1);
});

test('an invalid record fails without blocking the next', async () => {
  const nextWorkout = buildWorkout();
  services.api.setRoute('post', '/sync', ({ body }) => ({
    results: [INVALID_RESULT, ...services.api.acceptPush(body).results.slice(1)],
  }));
  await saveWorkout();
  await saveWorkout(nextWorkout);

  await store.dispatch(syncRecords());

  expect([getSyncState(), getSyncState(nextWorkout.id)]).toEqual(['failed', 'synced']);
});

test('a batch refused as a whole fails only the record at fault', async () => {
  const nextWorkout = buildWorkout();
  services.api.setRoute('post', '/sync', ({ body }) =>
    body.mutations.some(({ record }) => record.data.id === workout.id)
      ? createErrorResponse(413, 'payload_too_large')
      : services.api.acceptPush(body),
  );
  await saveWorkout();
  await saveWorkout(nextWorkout);

  await store.dispatch(syncRecords());

  expect([getSyncState(), getSyncState(nextWorkout.id)]).toEqual(['failed', 'synced']);
});

test('a record with a missing reference is sent again after the rest', async () => {
  services.api.setRoute('post', '/sync', ({ body }) => {
    const { results } = services.api.acceptPush(body);
    return { results: results.length === 2 ? [MISSING_REFERENCE_RESULT, results[1]!] : results };
  });
  await saveWorkout();
  await store.dispatch(saveRecord({ kind: 'exercise', data: buildExercise() }));

  await store.dispatch(syncRecords());

  expect(getSyncState()).toBe('synced');
});

test('a record whose reference stays missing remains pending', async () => {
  services.api.setRoute('post', '/sync', () => ({ results: [MISSING_REFERENCE_RESULT] }));
  await saveWorkout();

  await store.dispatch(syncRecords());

  expect(getSyncState()).toBe('pending');
});

test('an edit made while its record is in flight stays pending', async () => {
  services.api.setRoute('post', '/sync', async ({ body }) => {
    await saveWorkout({ ...workout, title: 'Edited in flight' });
    return services.api.acceptPush(body);
  });
  await saveWorkout();

  await store.dispatch(syncRecords());

  expect(store.getState().records.workout[workout.id]).toMatchObject({
    syncState: 'pending',
    data: { title: 'Edited in flight' },
  });
});

test.each(['replayed', 'conflict'] as const)(
  'a %s result replaces the local copy with the server record',
  async (status) => {
    const record = { kind: 'workout' as const, data: { ...workout, title: 'Server title' } };
    services.api.setRoute('post', '/sync', () => ({
      results: [{ status, current: { version: 7, record }, error: null }],
    }));
    await saveWorkout();

    await store.dispatch(syncRecords());

    expect(selectRecordData(store.getState(), 'workout', workout.id)?.title).toBe('Server title');
  },
);
