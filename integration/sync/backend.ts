import { randomBytes } from 'node:crypto';
import { after, before } from 'node:test';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { requestTestIdToken } from '../../dev/signIn/testIdToken';
import { type ApiUser, requireSuccess, signInUser, updateAccount } from '../../dev/stack/apiUser';
import { startBackend } from '../../dev/stack/backend';
import type { RunningProcess } from '../../dev/stack/processes';
import { getServiceUrl, OIDC_CLIENT_ID, readTestSettings } from '../../dev/stack/settings';
import type { SyncConflict, VersionedRecord } from '../../src/api/generated';
import {
  restoreCredentials,
  signIn,
  type SignOutReason,
} from '../../src/features/auth/credentials';
import type { AppServices } from '../../src/services/AppServices';
import { openUserStore, type UserStore } from '../../src/store/userStore';

export interface TestUser extends ApiUser {
  idToken: string;
}

export interface ServerState {
  records: VersionedRecord[];
  conflicts: SyncConflict[];
}

const settings = readTestSettings();

/** Starts the backend before the tests of the calling file, and stops it after them. */
export function registerBackendHooks(): void {
  let backend: RunningProcess | undefined;
  before(async () => {
    backend = await startBackend(settings);
  });
  after(() => backend?.stop());
}

export async function createUser(): Promise<TestUser> {
  const loginName = `user_${randomBytes(6).toString('hex')}`;
  const user = await signInUser(settings, loginName);
  await updateAccount(user, { handle: loginName, displayName: loginName });
  const issuerUrl = getServiceUrl(settings, 'oidc');
  return { ...user, idToken: await requestTestIdToken(issuerUrl, OIDC_CLIENT_ID, loginName) };
}

/** Returns the services of a new device that signs in as `user` on the real server. */
export function createDeviceServices(user: TestUser): AppServices {
  return {
    ...createFakeServices(),
    apiUrl: getServiceUrl(settings, 'api'),
    sendRequest: (request) => fetch(request),
    signIn: { requestIdToken: async () => user.idToken },
  };
}

/** Opens the app's store without its background tasks, and signs in first if necessary. */
export async function launchApp(
  services: AppServices,
  onSignOut: (reason: SignOutReason) => void = () => {},
): Promise<UserStore> {
  let credentials = await restoreCredentials(services);
  while (credentials === null) {
    await signIn(services);
    credentials = await restoreCredentials(services);
  }
  return openUserStore(services, credentials, onSignOut);
}

/** Reads everything that the server has for `user`, without the app's sync code. */
export async function fetchServerState(user: ApiUser): Promise<ServerState> {
  const { records, conflicts, hasMore } = await requireSuccess(user.api.GET('/sync'));
  if (hasMore) {
    throw new Error(`The changes of user ${user.id} exceed one page of GET /sync`);
  }
  return { records, conflicts };
}
