import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';

import { subDays } from 'date-fns';

import { startApiServer } from '../../dev/stack/apiServer';
import type { ApiUser } from '../../dev/stack/apiUser';
import { startBackend } from '../../dev/stack/backend';
import type { RunningProcess } from '../../dev/stack/processes';
import { readTestSettings } from '../../dev/stack/settings';
import type { SyncRecord } from '../../src/api/generated';
import type { UserStore } from '../../src/store/userStore';
import { saveRecords } from '../../src/sync/editRecords';
import { startSyncScheduler } from '../../src/sync/scheduler';
import { selectUnsentRecords } from '../../src/sync/selectors';
import { buildSession, buildSessionExercise, buildSetLog } from '../../src/testing/recordBuilders';
import { createDeviceServices, createUser, launchApp, type TestUser } from '../sync/backend';
import { pullRecordIds } from './clients';
import { waitUntil } from './polling';

const MAX_WRITE_COUNT = 2000;

interface PushAttempt {
  sentAtMs: number;
  answeredAtMs: number;
  response: Response;
}

let backend: RunningProcess | undefined;

before(async () => {
  backend = await startBackend(readTestSettings(), {
    startServer: (settings, binaryDirectory) =>
      startApiServer(settings, binaryDirectory, {
        env: { RATE_LIMIT_MULTIPLIER: '1', RUST_LOG: 'error' },
      }),
  });
});
after(() => backend?.stop());

/** Each session has 21 sets. */
function buildSessions(sessionCount: number): SyncRecord[] {
  return Array.from({ length: sessionCount }, (_, index) => ({
    kind: 'session',
    data: buildSession({
      startedAt: subDays(new Date(), index + 1).toISOString(),
      exercises: Array.from({ length: 7 }, () =>
        buildSessionExercise({ sets: [buildSetLog(), buildSetLog(), buildSetLog()] }),
      ),
    }),
  }));
}

/** Exhausts the user's write limit and sends `request`. Repeats if the limit refilled meanwhile. */
async function sendUntilRateLimited(user: ApiUser, request: Request): Promise<Response> {
  for (let writeCount = 0; writeCount < MAX_WRITE_COUNT; writeCount += 1) {
    const { response: updateResponse } = await user.api.PATCH('/me', { body: {} });
    const response = updateResponse.ok ? null : await fetch(request.clone());
    if (response?.ok === false) {
      return response;
    }
  }
  throw new Error(`No request was rejected within ${MAX_WRITE_COUNT} writes.`);
}

/** Launches the app with its sync scheduler. The server answers its first push with 429. */
async function launchRateLimitedApp(
  context: TestContext,
  user: TestUser,
): Promise<{ store: UserStore; pushes: PushAttempt[] }> {
  const pushes: PushAttempt[] = [];
  async function sendRequest(request: Request): Promise<Response> {
    if (request.method !== 'POST' || !request.url.endsWith('/sync')) {
      return fetch(request);
    }
    const sentAtMs = performance.now();
    const response = await (pushes.length === 0
      ? sendUntilRateLimited(user, request)
      : fetch(request));
    pushes.push({ sentAtMs, answeredAtMs: performance.now(), response });
    return response;
  }
  const store = await launchApp({ ...createDeviceServices(user), sendRequest });
  context.after(store.dispatch(startSyncScheduler()));
  return { store, pushes };
}

function waitUntilSynced(store: UserStore): Promise<void> {
  return waitUntil('no record is unsent', () => selectUnsentRecords(store.getState()).length === 0);
}

test('an edit after a 429 is not pushed before Retry-After has elapsed', async (context) => {
  const { store, pushes } = await launchRateLimitedApp(context, await createUser());
  await store.dispatch(saveRecords(buildSessions(1)));
  await waitUntil('the first push is answered', () => pushes.length > 0);

  await store.dispatch(saveRecords(buildSessions(1)));
  await waitUntilSynced(store);

  const [rejected, retry] = pushes;
  assert(rejected && retry);
  assert.equal(rejected.response.headers.get('Retry-After'), '1');
  // A timer can fire up to a millisecond early.
  assert(retry.sentAtMs - rejected.answeredAtMs >= 999);
});

test('an import of 1,200 sessions completes although it starts at the limit', async (context) => {
  const user = await createUser();
  const { store, pushes } = await launchRateLimitedApp(context, user);

  await store.dispatch(saveRecords(buildSessions(1200)));
  await waitUntilSynced(store);

  assert.equal(pushes[0]?.response.status, 429);
  assert.equal((await pullRecordIds(user)).length, 1200);
});
