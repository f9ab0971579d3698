import { NetworkError } from '../../../api/ApiError';
import { addActionListener } from '../../../store/listeners';
import type { AppThunk } from '../../../store/types';
import { selectIsOnline } from '../../../sync/syncSlice';
import { selectFilePath } from './selectors';
import type { Upload } from './upload';
import { selectUpload, selectUploadProgress, transferChanged } from './uploadsSlice';

/** A large file may take any time, so the timeout applies to the interval between progress events. */
const STALL_TIMEOUT_MS = 60_000;
/**
 * The system continues a transfer while the app is suspended, and a timer that came due meanwhile
 * fires on resume. Counting short intervals keeps that time out of the timeout.
 */
const STALL_CHECK_INTERVAL_MS = 10_000;

/**
 * Sends the file of `upload` to `url` and reports progress to the store. Rejects with a
 * `NetworkError` if the transfer fails or stalls, the device goes offline, the upload is removed,
 * or `stopSignal` aborts.
 */
export function transferFile(
  upload: Upload,
  url: string,
  stopSignal: AbortSignal,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState, { services }) => {
    const { id, byteCount, contentType } = upload;
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    let stallDurationMs = 0;
    const stallTimer = setInterval(() => {
      stallDurationMs += STALL_CHECK_INTERVAL_MS;
      if (stallDurationMs >= STALL_TIMEOUT_MS) {
        abortTransfer();
      }
    }, STALL_CHECK_INTERVAL_MS);

    function reportProgress(sentByteCount: number): void {
      stallDurationMs = 0;
      // Whole percentages limit the number of store updates.
      const progress = Math.floor((sentByteCount / byteCount) * 100) / 100;
      if (progress !== selectUploadProgress(getState(), id)) {
        dispatch(transferChanged({ id, progress }));
      }
    }

    stopSignal.addEventListener('abort', abortTransfer);
    const removeStoreListener = dispatch(
      addActionListener(
        (_action, state) => !selectIsOnline(state) || selectUpload(state, id) === undefined,
        abortTransfer,
      ),
    );
    reportProgress(0);
    try {
      return await services.mediaFiles.uploadFile(selectFilePath(getState(), upload), {
        url,
        contentType,
        signal: controller.signal,
        onProgress: reportProgress,
      });
    } catch (error) {
      throw new NetworkError(error);
    } finally {
      clearInterval(stallTimer);
      removeStoreListener();
      stopSignal.removeEventListener('abort', abortTransfer);
      dispatch(transferChanged(null));
    }
  };
}
