import type { Post, SyncRecord } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { saveRecords } from '../../sync/editRecords';
import { selectRecordData } from '../../sync/selectors';

/** Queues `post` for sync. If it shares a private workout, the workout gets its visibility. */
export function publishPost(post: Post): AppThunk {
  return (dispatch, getState) => {
    const records: SyncRecord[] = [{ kind: 'post', data: post }];
    const workout = selectRecordData(getState(), 'workout', post.refId);
    if (workout?.visibility === 'private') {
      records.push({ kind: 'workout', data: { ...workout, visibility: post.visibility } });
    }
    return dispatch(saveRecords(records));
  };
}
