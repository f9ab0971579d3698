import { isAnyOf } from '@reduxjs/toolkit';

import type { AppThunk, BackgroundTask } from '../store/types';
import { loadHistory } from './loadRecords';
import { startRetryingTask } from './retryingTask';
import { syncRecords } from './syncRecords';
import { appResumed, selectIsOnline, syncRequested } from './syncSlice';

/** Loads history, then syncs: at once, after each local write, on reconnect and on foreground. */
export function startSyncScheduler(): BackgroundTask {
  return startRetryingTask(syncIfOnline, isAnyOf(syncRequested, appResumed));
}

function syncIfOnline(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    if (selectIsOnline(getState())) {
      await dispatch(syncRecords());
    }
  };
}
