import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncConflict } from '../api/generated';

export interface PullProgress {
  cursor: number;
  /** False until a pull on this device has reached the end of the user's records. */
  hasReachedEnd: boolean;
}

interface SyncSliceState {
  isOnline: boolean;
  /** Whether the stored sessions, body entries and posts are in memory. */
  historyStatus: 'loading' | 'loaded' | 'failed';
  /** Whether `historyStatus` is `failed` because of a `CorruptValueError`. */
  isHistoryCorrupt: boolean;
  syncStatus: 'idle' | 'running' | 'failed';
  pullProgress: PullProgress;
  conflicts: SyncConflict[];
}

const initialState: SyncSliceState = {
  isOnline: true,
  historyStatus: 'loading',
  isHistoryCorrupt: false,
  syncStatus: 'idle',
  pullProgress: { cursor: 0, hasReachedEnd: false },
  conflicts: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    historyStatusChanged(state, action: PayloadAction<SyncSliceState['historyStatus']>) {
      state.historyStatus = action.payload;
      state.isHistoryCorrupt = false;
    },
    historyCorruptionFound(state) {
      state.historyStatus = 'failed';
      state.isHistoryCorrupt = true;
    },
    syncStatusChanged(state, action: PayloadAction<SyncSliceState['syncStatus']>) {
      state.syncStatus = action.payload;
    },
    pullProgressStored(state, action: PayloadAction<PullProgress>) {
      state.pullProgress = action.payload;
    },
    pullProgressReset(state) {
      state.pullProgress = initialState.pullProgress;
    },
    conflictsStored(state, { payload: conflicts }: PayloadAction<SyncConflict[]>) {
      const ids = new Set(conflicts.map(({ id }) => id));
      state.conflicts = [...state.conflicts.filter(({ id }) => !ids.has(id)), ...conflicts];
    },
    conflictsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      state.conflicts = state.conflicts.filter(({ id }) => !ids.includes(id));
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectHistoryStatus: (state) => state.historyStatus,
    selectIsHistoryCorrupt: (state) => state.isHistoryCorrupt,
    selectSyncStatus: (state) => state.syncStatus,
    /** True on a new device until its first pull ends, when an empty list proves nothing. */
    selectIsAwaitingFirstPull: (state) => !state.pullProgress.hasReachedEnd,
    selectIsFirstPullRunning: ({ isOnline, pullProgress, syncStatus }) =>
      !pullProgress.hasReachedEnd && isOnline && syncStatus !== 'failed',
    /** True once the absence of a record from memory shows that the user has no such record. */
    selectHasAllRecords: ({ historyStatus, pullProgress }) =>
      historyStatus === 'loaded' && pullProgress.hasReachedEnd,
  },
});

/** Asks the scheduler to push and pull as soon as it can. */
export const syncRequested = createAction('sync/syncRequested');

/** The device reconnected or the app returned to the foreground. */
export const appResumed = createAction('sync/appResumed');

export const {
  connectivityChanged,
  historyStatusChanged,
  historyCorruptionFound,
  syncStatusChanged,
  pullProgressStored,
  pullProgressReset,
  conflictsStored,
  conflictsRemoved,
} = syncSlice.actions;

export const {
  selectIsOnline,
  selectHistoryStatus,
  selectIsHistoryCorrupt,
  selectSyncStatus,
  selectIsAwaitingFirstPull,
  selectIsFirstPullRunning,
  selectHasAllRecords,
} = syncSlice.selectors;
