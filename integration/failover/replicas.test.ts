import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';

import { pushRecords, requireSuccess } from '../../dev/stack/apiUser';
import { uploadImage } from '../../dev/stack/mediaUpload';
import { buildSession } from '../../src/testing/recordBuilders';
import { createUser } from '../sync/backend';
import { connectPushClient, PNG_IMAGE, waitForMessage } from './clients';
import { FIRST_SERVER_URL, registerDeploymentHooks, SECOND_SERVER_URL } from './Deployment';
import { retryOperation, waitUntil } from './polling';
import { WriteLoad } from './WriteLoad';

const deployment = registerDeploymentHooks();

async function startWriteLoad(context: TestContext): Promise<WriteLoad> {
  const load = new WriteLoad(await createUser());
  context.after(() => load.stopWriters());
  await load.waitForWrites(FIRST_SERVER_URL, SECOND_SERVER_URL);
  return load;
}

/** Afterwards, each stale connection of a server can fail one request. */
async function restartPostgres(): Promise<void> {
  await deployment.killComponent('postgres', 'SIGINT');
  await deployment.startComponent('postgres');
}

test('a write on one server reaches a socket on the other', async (context) => {
  const user = await createUser();
  const pushClient = await connectPushClient(context, user, SECOND_SERVER_URL);

  await pushRecords(user, [{ kind: 'session', data: buildSession() }]);

  await waitForMessage(pushClient, 'records_changed');
});

test('a sign-out on one server closes the socket on the other', async (context) => {
  const user = await createUser();
  const pushClient = await connectPushClient(context, user, SECOND_SERVER_URL);

  await requireSuccess(user.api.POST('/auth/signout'));

  await waitUntil('the socket is closed', () => pushClient.isRevoked);
});

test('SIGKILL of a server under write load loses no acknowledged write', async (context) => {
  const load = await startWriteLoad(context);

  await deployment.killComponent('firstServer', 'SIGKILL');
  await load.waitForWrites(SECOND_SERVER_URL);
  await deployment.startComponent('firstServer');
  await load.waitForWrites(FIRST_SERVER_URL);

  assert.deepEqual(load.statuses, new Set([200]));
  assert.deepEqual(await load.listLostRecordIds(), []);
});

for (const [event, signal] of [
  ['shutdown', 'SIGINT'],
  ['crash', 'SIGQUIT'],
] as const) {
  test(`a ${event} of PostgreSQL under write load loses no acknowledged write`, async (context) => {
    const load = await startWriteLoad(context);

    await deployment.killComponent('postgres', signal);
    await waitUntil('a write fails', () => load.statuses.size > 1);
    await deployment.startComponent('postgres');
    await load.waitForWrites(FIRST_SERVER_URL, SECOND_SERVER_URL);

    assert.deepEqual(load.statuses, new Set([200, 503]));
    assert.deepEqual(await load.listLostRecordIds(), []);
  });
}

test('events resume after a restart of PostgreSQL', async (context) => {
  const user = await createUser();
  const pushClient = await connectPushClient(context, user, SECOND_SERVER_URL);

  await restartPostgres();

  await waitForMessage(pushClient, 'ready');
  await retryOperation(async () => {
    await pushRecords(user, [{ kind: 'session', data: buildSession() }]);
    assert(pushClient.messageTypes.includes('records_changed'));
  });
});

test('jobs resume after a restart of PostgreSQL', async () => {
  const user = await createUser();
  const mediaId = randomUUID();

  await restartPostgres();

  await assert.doesNotReject(retryOperation(() => uploadImage(user, mediaId, PNG_IMAGE)));
});
