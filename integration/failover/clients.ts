import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { TestContext } from 'node:test';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { type ApiUser, requireSuccess } from '../../dev/stack/apiUser';
import { SERVER_DIRECTORY } from '../../dev/stack/cargo';
import type { PullResponse, PushMessage } from '../../src/api/generated';
import { createPushService } from '../../src/services/push';
import { waitUntil } from './polling';

export const PNG_IMAGE = readFileSync(path.join(SERVER_DIRECTORY, 'tests/fixtures/location.png'));

export interface PushClient {
  messageTypes: PushMessage['type'][];
  isRevoked: boolean;
}

/** Connects the app's `PushService` to `apiUrl` until the test ends, and waits for `ready`. */
export async function connectPushClient(
  context: TestContext,
  user: ApiUser,
  apiUrl: string,
): Promise<PushClient> {
  const client: PushClient = { messageTypes: [], isRevoked: false };
  const service = createPushService({ ...createFakeServices(), apiUrl });
  service.onMessage(({ type }) => client.messageTypes.push(type));
  context.after(
    service.register(user.accessToken, () => {
      client.isRevoked = true;
    }),
  );
  await waitForMessage(client, 'ready');
  return client;
}

/** Waits for a message of `type`, and removes it and all earlier messages from `client`. */
export async function waitForMessage(client: PushClient, type: PushMessage['type']): Promise<void> {
  await waitUntil(`the socket receives ${type}`, () => client.messageTypes.includes(type));
  client.messageTypes.splice(0, client.messageTypes.indexOf(type) + 1);
}

/** Pulls every page of the user's records from the first server. */
export async function pullRecordIds(user: ApiUser): Promise<string[]> {
  const recordIds: string[] = [];
  let page: PullResponse | undefined;
  do {
    const query: { cursor?: number } = { cursor: page?.cursor };
    page = await requireSuccess(user.api.GET('/sync', { params: { query } }));
    recordIds.push(...page.records.map(({ record }) => record.data.id));
  } while (page.hasMore);
  return recordIds;
}
