import createClient, { type Client } from 'openapi-fetch';

import type { AccountUpdate, paths, SyncRecord } from '../../src/api/generated';
import { requestTestIdToken } from '../signIn/testIdToken';
import { getServiceUrl, OIDC_CLIENT_ID, type StackSettings } from './settings';

const MAX_PUSH_RECORD_COUNT = 100;
const DEVICE_ID = '0d5e1f0a-7c3b-4a59-9d21-6b8f4c2e7a10';

/** A signed-in user who calls the HTTP API without the app. */
export interface ApiUser {
  id: string;
  loginName: string;
  accessToken: string;
  api: Client<paths>;
}

interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the body of a successful API call, and throws for any status outside 2xx. */
export async function requireSuccess<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  // After a 2xx status, `data` is undefined only if the route has no response body.
  return data as Data;
}

/** Signs in through the OIDC stand-in. The first sign-in of `loginName` creates the account. */
export async function signInUser(settings: StackSettings, loginName: string): Promise<ApiUser> {
  const baseUrl = getServiceUrl(settings, 'api');
  const issuerUrl = getServiceUrl(settings, 'oidc');
  const idToken = await requestTestIdToken(issuerUrl, OIDC_CLIENT_ID, loginName);
  const { accessToken, account } = await requireSuccess(
    createClient<paths>({ baseUrl }).POST('/auth/signin', { body: { idToken } }),
  );
  const api = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${accessToken}` } });
  return { id: account.id, loginName, accessToken, api };
}

export async function updateAccount(user: ApiUser, update: AccountUpdate): Promise<void> {
  await requireSuccess(user.api.PATCH('/me', { body: update }));
}

/**
 * Creates `records` through the sync route, and throws if the server rejects one. Pushing a record
 * again has no effect, unless `mutationId` is higher than before.
 */
export async function pushRecords(
  user: ApiUser,
  records: SyncRecord[],
  mutationId: number = 1,
): Promise<void> {
  for (let offset = 0; offset < records.length; offset += MAX_PUSH_RECORD_COUNT) {
    const mutations = records
      .slice(offset, offset + MAX_PUSH_RECORD_COUNT)
      .map((record) => ({ mutationId, baseVersion: null, record }));
    const { results } = await requireSuccess(
      user.api.POST('/sync', { body: { deviceId: DEVICE_ID, mutations } }),
    );
    const failure = results.find(({ status }) => status !== 'applied' && status !== 'replayed');
    if (failure) {
      throw new Error(`POST /sync returned ${failure.status}: ${JSON.stringify(failure.error)}`);
    }
  }
}
