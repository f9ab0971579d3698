import type { AppThunk } from '../store/types';
import { pushResolvedConflicts } from './conflicts';
import { loadHistory } from './loadRecords';
import { pullChanges } from './pull';
import { pushPendingRecords } from './push';
import { syncStatusChanged } from './syncSlice';

/** Pushes and then pulls, after any sync in progress. On failure, records stay pending. */
export function syncRecords(): AppThunk {
  return async (dispatch, _getState, { syncMutex }) => {
    // A pull must see every pending record, or it could overwrite one that is not loaded yet.
    await dispatch(loadHistory());
    await syncMutex.runExclusive(async () => {
      dispatch(syncStatusChanged('running'));
      try {
        await dispatch(pushPendingRecords());
        await dispatch(pushResolvedConflicts());
        await dispatch(pullChanges());
        dispatch(syncStatusChanged('idle'));
      } catch (error) {
        dispatch(syncStatusChanged('failed'));
        throw error;
      }
    });
  };
}
