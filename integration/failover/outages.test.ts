import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { type ApiUser, requireSuccess } from '../../dev/stack/apiUser';
import { executeStatement } from '../../dev/stack/database';
import { sendImage, uploadImage } from '../../dev/stack/mediaUpload';
import { S3_ENVIRONMENT } from '../../dev/stack/s3StandIn';
import type { Media } from '../../src/api/generated';
import { saveRecord } from '../../src/sync/editRecords';
import { syncRecords } from '../../src/sync/syncRecords';
import { buildBodyEntry, buildSession } from '../../src/testing/recordBuilders';
import { createDeviceServices, createUser, launchApp } from '../sync/backend';
import { connectPushClient, PNG_IMAGE, pullRecordIds } from './clients';
import { FIRST_SERVER_URL, registerDeploymentHooks, SETTINGS } from './Deployment';
import { waitUntil } from './polling';

const deployment = registerDeploymentHooks();

/** Discards what the server has cached, such as the issuer's keys. */
async function restartFirstServer(): Promise<void> {
  await deployment.stopComponent('firstServer');
  await deployment.startComponent('firstServer');
}

function fetchMedia(user: ApiUser, id: string): Promise<Media> {
  return requireSuccess(user.api.GET('/media/{id}', { params: { path: { id } } }));
}

function waitForLog(pattern: RegExp): Promise<void> {
  return waitUntil(`the log matches ${pattern}`, () => pattern.test(deployment.readServerLog()));
}

/** Stops S3 between the upload of an image and its job. Returns the media id. */
async function failMediaJob(user: ApiUser): Promise<string> {
  const id = randomUUID();
  await sendImage(user, id, PNG_IMAGE);
  await deployment.stopComponent('s3');
  await requireSuccess(user.api.POST('/media/{id}/complete', { params: { path: { id } } }));
  await waitForLog(new RegExp(`${id} } failed`));
  return id;
}

for (const name of ['s3', 'smtp', 'oidc'] as const) {
  test(`a signed-in user syncs on a server that started while ${name} was down`, async (context) => {
    const user = await createUser();
    const store = await launchApp(createDeviceServices(user));
    context.after(() => store.close());
    const session = buildSession();
    const entry = buildBodyEntry({ photoMediaId: randomUUID() });
    await deployment.stopComponent(name);
    await restartFirstServer();

    await store.dispatch(saveRecord({ kind: 'session', data: session }));
    await store.dispatch(saveRecord({ kind: 'body_entry', data: entry }));
    await store.dispatch(syncRecords());

    assert.deepEqual(await pullRecordIds(user), [session.id, entry.id]);
  });
}

test('sign-in returns 503 while the issuer is down', async () => {
  const { api, idToken } = await createUser();
  await deployment.stopComponent('oidc');
  await restartFirstServer();

  const { response } = await api.POST('/auth/signin', { body: { idToken } });

  assert.equal(response.status, 503);
  // The server caches the failure for a second, which would affect the next test.
  await restartFirstServer();
});

test('an upload is processed after an outage of S3', async () => {
  const user = await createUser();
  const mediaId = await failMediaJob(user);

  await deployment.startComponent('s3');

  await waitUntil('the media is ready', async () => {
    const media = await fetchMedia(user, mediaId);
    return media.status === 'ready';
  });
});

test('a report is mailed after an outage of SMTP', async () => {
  const [reporter, target] = [await createUser(), await createUser()];
  await deployment.stopComponent('smtp');
  await requireSuccess(
    reporter.api.POST('/reports', {
      body: { target: 'user', targetId: target.id, reason: 'spam', details: null },
    }),
  );
  await waitForLog(/MailReport .* failed/);

  await deployment.startComponent('smtp');

  await waitUntil('the report is mailed', async () => {
    const statement = 'SELECT FROM reports WHERE mailed_at IS NOT NULL';
    const rows = await executeStatement(SETTINGS.databaseUrl, statement);
    return rows.length === 1;
  });
});

test('the log contains no token, secret or signed URL', async (context) => {
  const user = await createUser();
  await connectPushClient(context, user, FIRST_SERVER_URL);
  await user.api.POST('/auth/signin', { body: { idToken: `${user.idToken}invalid` } });
  await uploadImage(user, randomUUID(), PNG_IMAGE);
  await failMediaJob(user);
  await deployment.killComponent('postgres', 'SIGINT');
  await user.api.POST('/auth/signout');
  await waitForLog(/\/auth\/signout.*status=503/);

  const log = deployment.readServerLog();

  const secrets = [user.accessToken, user.idToken, S3_ENVIRONMENT.S3_SECRET_ACCESS_KEY];
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
  assert.doesNotMatch(log, /Signature=|Credential=/i);
});
