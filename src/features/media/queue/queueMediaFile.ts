import type { MediaFailureReason, UploadRequest } from '../../../api/generated';
import { FILE_EXTENSIONS, findLimitViolation } from '../../../domain/mediaLimits';
import type { LocalMediaFile } from '../../../services/mediaPicker';
import { StorageError } from '../../../services/scopedStorage';
import type { AppThunk } from '../../../store/types';
import { selectFilePath } from './selectors';
import type { Upload } from './upload';
import { addDraft } from './uploadStorage';

const DEFAULT_MAX_SIDE_PIXELS = 2048;

export class MediaRejectedError extends Error {
  readonly reason: MediaFailureReason;

  constructor(reason: MediaFailureReason, cause?: unknown) {
    super(`The media file was rejected with reason ${reason}`, { cause });
    this.name = 'MediaRejectedError';
    this.reason = reason;
  }
}

/**
 * Copies `file` into the queue, an image as a downscaled JPEG, and resolves to its new media id.
 * The upload starts once a saved record or the account uses that id, so a caller neither commits
 * nor cancels it. Rejects with a `MediaRejectedError` or a `StorageError`.
 */
export function queueMediaFile(
  file: LocalMediaFile,
  maxSidePixels: number = DEFAULT_MAX_SIDE_PIXELS,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    if (file.kind === 'video') {
      const { uri, kind, contentType } = file;
      const durationSec = file.durationSec === null ? null : Math.round(file.durationSec);
      return dispatch(storeDraft(uri, { kind, contentType, durationSec }));
    }

    const jpegUri = await services.imageEncoder
      .encodeJpeg(file.uri, maxSidePixels)
      .catch((error: unknown) => {
        throw new MediaRejectedError('unsupported_format', error);
      });
    try {
      return await dispatch(
        storeDraft(jpegUri, { kind: 'image', contentType: 'image/jpeg', durationSec: null }),
      );
    } finally {
      await services.mediaFiles.deleteTemporaryFile(jpegUri);
    }
  };
}

function storeDraft(
  temporaryUri: string,
  metadata: Omit<UploadRequest, 'id' | 'byteCount'>,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const byteCount = await services.mediaFiles.getByteCount(temporaryUri);
    const violation = findLimitViolation({ ...metadata, byteCount });
    if (violation !== null) {
      throw new MediaRejectedError(violation);
    }

    const id = services.generateId();
    const upload: Upload = {
      ...metadata,
      id,
      byteCount,
      fileName: `${id}.${FILE_EXTENSIONS[metadata.contentType]}`,
      status: 'draft',
      failedAttemptCount: 0,
      rejectionReason: null,
    };
    await services.mediaFiles
      .storeFile(temporaryUri, selectFilePath(getState(), upload))
      .catch((error: unknown) => {
        throw new StorageError('write', error);
      });
    await dispatch(addDraft(upload));
    return id;
  };
}
