import type { Media } from '../../../api/generated';
import type { AppThunk } from '../../../store/types';
import { mediaApi } from '../mediaEndpoints';
import { selectFilePath } from './selectors';
import type { Upload } from './upload';
import { processingStarted, uploadsRequested } from './uploadsSlice';
import { removeUpload, updateUpload } from './uploadStorage';

const MAX_RETRY_COUNT = 3;

/** Makes a draft or a failed upload pending, with all of its retries. */
export function startUpload(id: string): AppThunk {
  return async (dispatch) => {
    await dispatch(
      updateUpload(id, { status: 'pending', failedAttemptCount: 0, rejectionReason: null }),
    );
    dispatch(uploadsRequested());
  };
}

/** Resolves to the new status: `pending` while retries remain, and `failed` afterwards. */
export function countFailedAttempt(upload: Upload): AppThunk<Promise<Upload['status']>> {
  return async (dispatch) => {
    const failedAttemptCount = upload.failedAttemptCount + 1;
    const status = failedAttemptCount > MAX_RETRY_COUNT ? 'failed' : 'pending';
    await dispatch(updateUpload(upload.id, { status, failedAttemptCount }));
    return status;
  };
}

/** Applies the server's status of a file that was sent. `media` is null if the server has none. */
export function applyServerStatus(upload: Upload, media: Media | null): AppThunk {
  return async (dispatch) => {
    if (media?.status === 'ready') {
      await dispatch(finishUpload(upload, media));
    } else if (media?.status === 'processing') {
      await dispatch(updateUpload(upload.id, { status: 'processing' }));
      dispatch(processingStarted());
    } else if (media?.status === 'failed' && media.failureReason !== 'upload_missing') {
      const rejectionReason = media.failureReason;
      await dispatch(updateUpload(upload.id, { status: 'failed', rejectionReason }));
    } else {
      await dispatch(countFailedAttempt(upload));
      dispatch(uploadsRequested());
    }
  };
}

/** Fills both caches before the file is deleted, so that the image stays visible, also offline. */
function finishUpload(upload: Upload, media: Media): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (upload.kind === 'image') {
      const fileUri = services.mediaFiles.getFileUri(selectFilePath(getState(), upload));
      await services.imageCache
        .storeImage(upload.id, fileUri)
        .catch((error: unknown) => console.warn(`Caching image ${upload.id} failed`, error));
    }
    await dispatch(mediaApi.util.upsertQueryData('getMedia', upload.id, media));
    await dispatch(removeUpload(upload));
  };
}
