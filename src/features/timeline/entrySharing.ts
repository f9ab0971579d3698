import type { SyncRecord } from '../../api/generated';
import type { AppThunk, RootState } from '../../store/types';
import { saveRecords } from '../../sync/editRecords';
import { selectRecordData } from '../../sync/selectors';
import { selectEntryPosts } from './selectors';

/**
 * Lists the edits that share an entry through the post `postId`, or unshare it if that is null.
 * They delete its other posts, which would reappear whenever `shared` becomes true.
 */
export function listSharingEdits(
  state: RootState,
  entryId: string,
  postId: string | null,
): SyncRecord[] {
  const entry = selectRecordData(state, 'body_entry', entryId);
  if (entry === undefined) {
    return [];
  }
  const tombstones = selectEntryPosts(state, entryId)
    .filter(({ id }) => id !== postId)
    .map((post): SyncRecord => ({ kind: 'post', data: { ...post, deleted: true } }));
  return [...tombstones, { kind: 'body_entry', data: { ...entry, shared: postId !== null } }];
}

export function unshareEntry(entryId: string): AppThunk {
  return (dispatch, getState) => dispatch(saveRecords(listSharingEdits(getState(), entryId, null)));
}
