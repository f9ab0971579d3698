import { FAKE_USER_ID } from '../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import type { UserStore } from '../../store/userStore';
import { openTestStore } from '../../testing/openTestStore';
import { buildWorkout } from '../../testing/recordBuilders';
import { saveRecord } from '../editRecords';
import { selectWorkouts } from '../selectors';

let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  services = createFakeServices();
  store = await openTestStore(services);
  store.startBackgroundTasks();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

async function saveWorkout() {
  await store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout() }));
  await jest.advanceTimersByTimeAsync(0);
}

function countPushes() {
  return services.api.listRequests('post', '/sync').length;
}

test('a local write starts a push', async () => {
  await saveWorkout();

  expect(countPushes()).toBe(1);
});

test('reconnecting pushes what was saved offline', async () => {
  services.network.setOnline(false);
  await saveWorkout();

  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countPushes()).toBe(1);
});

test('returning to the foreground pulls', async () => {
  services.api.storeRecord({ kind: 'workout', data: buildWorkout() });

  services.appState.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectWorkouts(store.getState())).toHaveLength(1);
});

test('no push starts while another is in flight', async () => {
  services.api.setRoute('post', '/sync', () => new Promise<Response>(() => {}));

  await saveWorkout();
  await saveWorkout();

  expect(countPushes()).toBe(1);
});

test.each([
  [1_999, 1],
  [2_000, 2],
  [6_000, 3],
])('%i ms after a server error, backoff has allowed %i pushes', async (elapsedMs, expected) => {
  services.api.setRoute('post', '/sync', () => createErrorResponse(500, 'internal'));
  await saveWorkout();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(countPushes()).toBe(expected);
});

test.each([
  [29_000, 1],
  [30_000, 2],
])('%i ms into a Retry-After of 30 s, there have been %i pushes', async (elapsedMs, expected) => {
  services.api.setRoute('post', '/sync', () =>
    createErrorResponse(429, 'service_unavailable', { 'Retry-After': '30' }),
  );
  await saveWorkout();
  await saveWorkout();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(countPushes()).toBe(expected);
});

test('corrupt history is not read again on a timer', async () => {
  store.close();
  const corruptKey = `${FAKE_USER_ID}/records/session/1`;
  services.storage.values.set(corruptKey, '{');
  const multiGet = jest.spyOn(services.storage, 'multiGet');
  store = await openTestStore(services);
  store.startBackgroundTasks();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(multiGet.mock.calls.filter(([keys]) => keys.includes(corruptKey))).toHaveLength(1);
});
