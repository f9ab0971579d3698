import type { AppThunk } from '../store/types';
import { loadHistory } from './loadRecords';
import { syncRecords } from './syncRecords';
import { selectIsAwaitingFirstPull, selectIsOnline } from './syncSlice';

/**
 * Resolves once all of the user's records are in memory, as current as the connection allows.
 * Rejects on a device that has not finished its first pull and cannot finish it now.
 */
export function loadCompleteHistory(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    if (selectIsAwaitingFirstPull(getState())) {
      await dispatch(syncRecords());
    } else if (selectIsOnline(getState())) {
      // A failure shows in the sync status, and the records of the last pull are still complete.
      await Promise.allSettled([dispatch(syncRecords())]);
    }
  };
}
