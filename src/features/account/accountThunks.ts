import { isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { ApiCall } from '../../api/apiClient';
import { baseApi } from '../../api/baseApi';
import type { Account, AccountUpdate } from '../../api/generated';
import { CACHE_KEY_PREFIX } from '../../services/scopedStorage';
import type { AppThunk, BackgroundTask } from '../../store/types';
import { startRetryingTask } from '../../sync/retryingTask';
import { weightUnitSchema } from '../../sync/storedSchemas';
import { appResumed } from '../../sync/syncSlice';
import { accountStored, type Preferences, unsentPreferencesStored } from './accountSlice';

const ACCOUNT_KEY = `${CACHE_KEY_PREFIX}account`;
const UNSENT_PREFERENCES_KEY = 'unsentPreferences';

const accountSchema: v.GenericSchema<Account> = v.object({
  id: v.string(),
  handle: v.nullable(v.string()),
  displayName: v.string(),
  avatarMediaId: v.nullable(v.string()),
  avatarUrl: v.nullable(v.string()),
  gym: v.nullable(v.string()),
  unit: weightUnitSchema,
  defaultRestSec: v.number(),
  isTrainer: v.boolean(),
  trainerBio: v.nullable(v.string()),
  approvesFollowers: v.boolean(),
  catalogueVersion: v.string(),
  createdAt: v.string(),
});

const preferencesSchema: v.GenericSchema<Preferences> = v.partial(
  v.object({ unit: weightUnitSchema, defaultRestSec: v.number() }),
);

/** Loads the cached account. Only the first launch after sign-in needs a connection. */
export function loadAccount(): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    const preferences = await userStorage.readValue(UNSENT_PREFERENCES_KEY, preferencesSchema);
    dispatch(unsentPreferencesStored(preferences));

    const account = await userStorage.readValue(ACCOUNT_KEY, accountSchema);
    if (account === null) {
      await dispatch(refreshAccount());
    } else {
      dispatch(accountStored(account));
    }
  };
}

export function refreshAccount(): AppThunk {
  return requestAccount((client) => client.GET('/me'));
}

/** Changes the profile. Needs a connection. */
export function updateAccount(update: AccountUpdate): AppThunk {
  return async (dispatch) => {
    await dispatch(requestAccount((client) => client.PATCH('/me', { body: update })));
    dispatch(baseApi.util.invalidateTags(['User', 'Post']));
  };
}

/** Changes preferences at once, also offline. `startAccountSync` sends them. */
export function updatePreferences(changes: Preferences): AppThunk {
  return (dispatch, getState, { recordMutex, userStorage }) =>
    recordMutex.runExclusive(async () => {
      const preferences = { ...getState().account.unsentPreferences, ...changes };
      await userStorage.writeValue(UNSENT_PREFERENCES_KEY, preferences);
      dispatch(unsentPreferencesStored(preferences));
    });
}

/** Sends unsent preferences, and fetches changes made on other devices. */
export function startAccountSync(): BackgroundTask {
  return startRetryingTask(syncAccount, isAnyOf(appResumed, unsentPreferencesStored));
}

/** Runs a call that returns the account, and stores the result. */
export function requestAccount(call: ApiCall<Account>): AppThunk {
  // One request at a time, so that an older response never replaces a newer one.
  return (dispatch, _getState, { accountMutex, callApi, userStorage }) =>
    accountMutex.runExclusive(async () => {
      const account = await callApi(call);
      await userStorage.writeValue(ACCOUNT_KEY, account);
      dispatch(accountStored(account));
    });
}

function syncAccount(): AppThunk {
  return async (dispatch, getState, { recordMutex, userStorage }) => {
    const sentPreferences = getState().account.unsentPreferences;
    if (sentPreferences === null) {
      await dispatch(refreshAccount());
      return;
    }
    await dispatch(requestAccount((client) => client.PATCH('/me', { body: sentPreferences })));
    await recordMutex.runExclusive(async () => {
      if (getState().account.unsentPreferences === sentPreferences) {
        await userStorage.removeValues([UNSENT_PREFERENCES_KEY]);
        dispatch(unsentPreferencesStored(null));
      }
    });
  };
}
