import type { AppThunk } from '../store/types';
import { storeServerConflicts } from './conflicts';
import { storeServerRecords } from './recordStorage';
import { PULL_PROGRESS_KEY } from './storageKeys';
import { pullProgressStored } from './syncSlice';

/** Fetches every change since the stored cursor. The caller holds `syncMutex`. */
export function pullChanges(): AppThunk {
  return async (dispatch, getState, { callApi, userStorage }) => {
    let hasMore = true;
    while (hasMore) {
      const { cursor, hasReachedEnd } = getState().sync.pullProgress;
      const page = await callApi((client) =>
        client.GET('/sync', { params: { query: { cursor } } }),
      );
      hasMore = page.hasMore;

      // The cursor is stored last, so that an interruption repeats the page and skips nothing.
      await dispatch(storeServerRecords(page.records));
      await dispatch(storeServerConflicts(page.conflicts));
      const progress = { cursor: page.cursor, hasReachedEnd: hasReachedEnd || !hasMore };
      await userStorage.writeValue(PULL_PROGRESS_KEY, progress);
      dispatch(pullProgressStored(progress));
    }
  };
}
