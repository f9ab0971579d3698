import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { CallApi } from '../api/apiClient';
import type { SignOutReason } from '../features/auth/credentials';
import type { AppServices } from '../services/AppServices';
import type { ScopedStorage } from '../services/scopedStorage';
import type { rootReducer } from './rootReducer';

/** The extra argument of every thunk. All of it belongs to the one user that the store serves. */
export interface ThunkDependencies {
  services: AppServices;
  accessToken: string;
  callApi: CallApi;
  userStorage: ScopedStorage;
  /** Held during a request that returns the account. */
  accountMutex: Mutex;
  /** Held while records are read from or written to the local store. */
  recordMutex: Mutex;
  /** Held while records are exchanged with the server. Acquire it before `recordMutex`. */
  syncMutex: Mutex;
  /** Closes the store, clears the user's local data and shows Sign-in. */
  onSignOut: (reason: SignOutReason) => void;
}

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

/** A thunk that starts work lasting until sign-out, and returns the function that stops it. */
export type BackgroundTask = AppThunk<() => void>;
