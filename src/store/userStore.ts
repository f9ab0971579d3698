import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { createApiCaller } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { loadAccount, startAccountSync } from '../features/account/accountThunks';
import { startPushMessages } from '../features/activity/pushMessages';
import {
  type Credentials,
  getSignOutReason,
  type SignOutReason,
} from '../features/auth/credentials';
import { loadCatalogue, startCatalogueRefresh } from '../features/exercises/catalogueThunks';
import { startHistoryCaching } from '../features/exercises/historyCaches';
import { loadCachedFeed } from '../features/feed/feedEndpoints';
import { startSharedContentRefresh } from '../features/feed/postThunks';
import { startUploadQueue } from '../features/media/queue/uploadQueue';
import { loadUploads } from '../features/media/queue/uploadStorage';
import { loadActiveSession } from '../features/sessions/activeSessionStorage';
import { startRestAlerts } from '../features/sessions/restAlerts';
import { startTrainerUpdates } from '../features/trainer/liveUpdates';
import { loadWatchState } from '../features/watch/watchStorage';
import { startWatchSync } from '../features/watch/watchSync';
import type { AppServices } from '../services/AppServices';
import { ScopedStorage } from '../services/scopedStorage';
import { startConnectivityMonitor } from '../sync/connectivity';
import { loadLocalRecords } from '../sync/loadRecords';
import { startSyncScheduler } from '../sync/scheduler';
import { verifySyncDevice } from '../sync/syncDevice';
import { rootReducer } from './rootReducer';
import type { AppDispatch, AppThunk, BackgroundTask, RootState, ThunkDependencies } from './types';

/** Run in this order before the first screen. */
const LOADERS: (() => AppThunk)[] = [
  loadAccount,
  loadCatalogue,
  loadLocalRecords,
  verifySyncDevice,
  loadUploads,
  loadActiveSession,
  loadWatchState,
  loadCachedFeed,
];

const BACKGROUND_TASKS: (() => BackgroundTask)[] = [
  startConnectivityMonitor,
  startSyncScheduler,
  startUploadQueue,
  startAccountSync,
  startPushMessages,
  startCatalogueRefresh,
  startSharedContentRefresh,
  startRestAlerts,
  startTrainerUpdates,
  startWatchSync,
  startHistoryCaching,
];

/** The state of one signed-in user. No state is shared with the next user's store. */
export interface UserStore extends Store<RootState> {
  dispatch: AppDispatch;
  startBackgroundTasks(): void;
  /** Stops the background tasks and all access to local storage. */
  close(): void;
}

/** Creates the user's store and loads what the first screen needs. */
export async function openUserStore(
  services: AppServices,
  { userId, accessToken }: Credentials,
  onSignOut: (reason: SignOutReason) => void,
): Promise<UserStore> {
  const userStorage = new ScopedStorage(services.storage, userId);
  let stopFunctions: (() => void)[] = [];
  let isClosed = false;

  function stopStore(): void {
    isClosed = true;
    stopFunctions.splice(0).forEach((stopTask) => stopTask());
    userStorage.close();
  }

  function handleSignOut(reason: SignOutReason): void {
    // A late 401 for a closed store must not sign out the next user.
    if (!isClosed) {
      stopStore();
      onSignOut(reason);
    }
  }

  const store = createStore({
    services,
    accessToken,
    callApi: createApiCaller(services, {
      accessToken,
      onUnauthorized: (error) => handleSignOut(getSignOutReason(error)),
    }),
    userStorage,
    accountMutex: new Mutex(),
    recordMutex: new Mutex(),
    syncMutex: new Mutex(),
    onSignOut: handleSignOut,
  });

  for (const createLoader of LOADERS) {
    await store.dispatch(createLoader());
  }

  return {
    ...store,
    startBackgroundTasks() {
      stopFunctions = BACKGROUND_TASKS.map((createTask) => store.dispatch(createTask()));
    },
    close() {
      stopStore();
      // Aborts running queries and clears the cache's eviction timers.
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}

function createStore(
  dependencies: ThunkDependencies,
): Store<RootState> & { dispatch: AppDispatch } {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse the whole training history on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });
}
