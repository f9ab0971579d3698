import type { AppThunk, RootState } from '../../store/types';
import { loadHistory } from '../../sync/loadRecords';
import { selectResolvedConflicts, selectUnsentRecords } from '../../sync/selectors';
import { syncRecords } from '../../sync/syncRecords';
import { selectIsOnline } from '../../sync/syncSlice';
import { selectUnsentUploads } from '../media/queue/selectors';
import { selectActiveSession } from '../sessions/activeSessionSlice';
import { selectOrphanedSets } from '../watch/watchSlice';

/** Counts what sign-out keeps on the device because the server has no copy of it. */
function countUnsentItems(state: RootState): number {
  const activeSessionCount = selectActiveSession(state) === null ? 0 : 1;
  const preferencesCount = state.account.unsentPreferences === null ? 0 : 1;
  // Restoring a conflict also edits its record, and the user sees the two as one change.
  const changedRecordIds = new Set([
    ...selectUnsentRecords(state).map(({ data }) => data.id),
    ...selectResolvedConflicts(state).map(({ record }) => record.data.id),
  ]);
  return (
    changedRecordIds.size +
    selectUnsentUploads(state).length +
    activeSessionCount +
    preferencesCount +
    selectOrphanedSets(state).length
  );
}

/** Tries to sync, and resolves to the number of items that remain unsent. */
export function prepareSignOut(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    // Both load the unsent sessions. A failed sync shows in the count.
    const operation = selectIsOnline(getState()) ? syncRecords() : loadHistory();
    await Promise.allSettled([dispatch(operation)]);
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
