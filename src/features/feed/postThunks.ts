import { baseApi } from '../../api/baseApi';
import { addActionListener } from '../../store/listeners';
import type { AppThunk, BackgroundTask, RootState } from '../../store/types';
import { deleteRecord } from '../../sync/editRecords';
import { loadHistory } from '../../sync/loadRecords';
import type { LocalRecord } from '../../sync/localRecord';
import { recordsStored } from '../../sync/recordsSlice';
import { selectLocalRecord } from '../../sync/selectors';
import { syncRecords } from '../../sync/syncRecords';

/** Works offline, unless the post was made on another device and has not been pulled yet. */
export function deletePost(postId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    if (selectLocalRecord(getState(), 'post', postId) === undefined) {
      await dispatch(syncRecords());
    }
    await dispatch(deleteRecord('post', postId));
  };
}

/** Refetches cached queries once the server has a change to something that the user shares. */
export function startSharedContentRefresh(): BackgroundTask {
  return (dispatch) =>
    dispatch(
      addActionListener(
        (action, _state, previousState) =>
          recordsStored.match(action) &&
          action.payload.some(
            (record) => isSyncedChange(record, previousState) && isShared(record, previousState),
          ),
        () => {
          dispatch(baseApi.util.invalidateTags(['Post', 'Workout', 'User']));
        },
      ),
    );
}

/** A record that is new to the store comes from local storage or a pull, and is no change. */
function isSyncedChange({ kind, data, syncState }: LocalRecord, previousState: RootState): boolean {
  return syncState === 'synced' && selectLocalRecord(previousState, kind, data.id) !== undefined;
}

function isShared({ kind, data }: LocalRecord, state: RootState): boolean {
  // A private workout counts too, because this change may be the one that made it private.
  if (kind === 'post' || kind === 'workout') {
    return true;
  }
  return Object.values(state.records.post).some((post) => post.data.refId === data.id);
}
