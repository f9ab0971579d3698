import type { AppThunk, RootState } from '../../store/types';
import { selectUnsentRecords } from '../../sync/selectors';
import { syncRecords } from '../../sync/syncRecords';
import { selectIsOnline } from '../../sync/syncSlice';
import { selectUnsentUploads } from '../media/queue/selectors';
import { selectActiveSession } from '../sessions/activeSessionSlice';
import { selectOrphanedSets } from '../watch/watchSlice';

/** Counts what sign-out keeps on the device because the server has no copy of it. */
function countUnsentItems(state: RootState): number {
  const activeSessionCount = selectActiveSession(state) === null ? 0 : 1;
  return (
    selectUnsentRecords(state).length +
    selectUnsentUploads(state).length +
    activeSessionCount +
    selectOrphanedSets(state).length
  );
}

/** Tries to sync, and resolves to the number of items that remain unsent. */
export function prepareSignOut(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      // A failure shows in the count.
      await Promise.allSettled([dispatch(syncRecords())]);
    }
    return countUnsentItems(getState());
  };
}

/** Signs out on the device at once, and revokes the token if the server is reachable. */
export function signOut(): AppThunk<void> {
  return (_dispatch, _getState, { callApi, onSignOut }) => {
    onSignOut('requested');
    callApi((client) => client.POST('/auth/signout')).catch((error: unknown) =>
      console.warn('Revoking the access token failed', error),
    );
  };
}
