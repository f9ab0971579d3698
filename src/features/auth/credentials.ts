import * as v from 'valibot';

import { createApiCaller } from '../../api/apiClient';
import { type ApiError, hasErrorCode, hasErrorStatus } from '../../api/ApiError';
import type { AppServices } from '../../services/AppServices';
import { ScopedStorage, StorageError } from '../../services/scopedStorage';
import { clearSyncedData } from '../../sync/clearSyncedData';
import { clearSentMedia } from '../media/queue/uploadStorage';

export interface Credentials {
  userId: string;
  accessToken: string;
}

export type SignOutReason = 'requested' | 'token_rejected' | 'account_deleted';

/** Absent while a token is written, so it never names another token's user. */
const USER_ID_KEY = 'userId';

function openDeviceStorage(services: AppServices): ScopedStorage {
  return new ScopedStorage(services.storage, 'device');
}

export function getSignOutReason(error: ApiError): SignOutReason {
  return hasErrorCode(error, 'account_deleted') ? 'account_deleted' : 'token_rejected';
}

/** Runs the sign-in flow and stores the credentials. */
export async function signIn(services: AppServices): Promise<'signed_in' | 'cancelled'> {
  const idToken = await services.signIn.requestIdToken();
  if (idToken === null) {
    return 'cancelled';
  }
  const callApi = createApiCaller(services);
  const { accessToken, account } = await callApi((client) =>
    client.POST('/auth/signin', { body: { idToken } }),
  );
  const deviceStorage = openDeviceStorage(services);
  await deviceStorage.removeValues([USER_ID_KEY]);
  await services.tokenStorage.writeToken(accessToken);
  await deviceStorage.writeValue(USER_ID_KEY, account.id);
  return 'signed_in';
}

/** Resolves to null if no user is signed in. A storage failure rejects: it is not a sign-out. */
export async function restoreCredentials(services: AppServices): Promise<Credentials | null> {
  const accessToken = await services.tokenStorage.readToken();
  if (accessToken === null) {
    // Completes a sign-out that was interrupted.
    await clearCredentials(services, 'requested');
    return null;
  }
  const userId = await openDeviceStorage(services).readValue(USER_ID_KEY, v.string());
  return userId === null ? identifyUser(services, accessToken) : { userId, accessToken };
}

/** Removes the token and the user's local data. Unsent data stays, unless the account is deleted. */
export async function clearCredentials(
  services: AppServices,
  reason: SignOutReason,
): Promise<void> {
  const deviceStorage = openDeviceStorage(services);
  const userId = await deviceStorage.readValue(USER_ID_KEY, v.string());
  if (userId === null) {
    return;
  }
  const userStorage = new ScopedStorage(services.storage, userId);
  // Done before the token is deleted, so that an interrupted removal meets the same 401 again.
  if (reason === 'account_deleted') {
    await userStorage.removeValues(await userStorage.listKeys());
  }
  await services.tokenStorage.deleteToken();
  await services.documents.deleteTemporaryFiles();
  try {
    await clearSentMedia(services, userId, userStorage);
    await clearSyncedData(userStorage);
    await deviceStorage.removeValues([USER_ID_KEY]);
  } catch (error) {
    if (!(error instanceof StorageError && error.operation === 'read')) {
      throw error;
    }
    // An unreadable value must not block Sign-in for every user. The next launch tries again.
    console.error(`Clearing the local data of user ${userId} failed`, error);
  }
}

/** Asks the server whose token this is. On iOS a token survives a reinstall, and other data does not. */
async function identifyUser(
  services: AppServices,
  accessToken: string,
): Promise<Credentials | null> {
  try {
    const callApi = createApiCaller(services, { accessToken });
    const account = await callApi((client) => client.GET('/me'));
    await openDeviceStorage(services).writeValue(USER_ID_KEY, account.id);
    return { userId: account.id, accessToken };
  } catch (error) {
    if (!hasErrorStatus(error, 401)) {
      throw error;
    }
    await services.tokenStorage.deleteToken();
    return null;
  }
}
