import type { SyncRecord } from '../../../api/generated';
import type { AppThunk } from '../../../store/types';
import { saveRecord } from '../../../sync/editRecords';
import { selectAccount } from '../../account/accountSlice';
import { updateAccount } from '../../account/accountThunks';
import { selectRecordUsingMedia } from './selectors';
import type { Upload } from './upload';
import { removeUpload } from './uploadStorage';

/** Detaches the media from the record or account that uses it, and deletes the queued file. */
export function discardUpload(upload: Upload): AppThunk {
  return async (dispatch, getState) => {
    if (selectAccount(getState()).avatarMediaId === upload.id) {
      await dispatch(updateAccount({ avatarMediaId: null }));
    }
    const record = selectRecordUsingMedia(getState(), upload.id);
    if (record !== undefined) {
      await dispatch(saveRecord(detachMedia(record, upload.id)));
    }
    await dispatch(removeUpload(upload));
  };
}

function detachMedia(record: SyncRecord, mediaId: string): SyncRecord {
  const { kind, data } = record;
  switch (kind) {
    case 'exercise':
      return { kind, data: { ...data, mediaIds: data.mediaIds.filter((id) => id !== mediaId) } };
    case 'body_entry':
      return { kind, data: { ...data, photoMediaId: null } };
    case 'post':
      return { kind, data: { ...data, mediaId: null } };
    default:
      return record;
  }
}
