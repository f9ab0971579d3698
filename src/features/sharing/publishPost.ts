import type { Post, SyncRecord } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { saveRecords } from '../../sync/editRecords';
import { selectRecordData } from '../../sync/selectors';
import { listSharingEdits } from '../timeline/entrySharing';

/**
 * Queues `post` for sync. If it shares a private workout, the workout gets its visibility. If it
 * shares a body entry, the entry is marked as shared.
 */
export function publishPost(post: Post): AppThunk {
  return (dispatch, getState) => {
    const records: SyncRecord[] = [{ kind: 'post', data: post }];
    const workout = selectRecordData(getState(), 'workout', post.refId);
    if (workout?.visibility === 'private') {
      records.push({ kind: 'workout', data: { ...workout, visibility: post.visibility } });
    }
    if (post.type === 'timeline') {
      records.unshift(...listSharingEdits(getState(), post.refId, post.id));
    }
    return dispatch(saveRecords(records));
  };
}
