import { hasErrorCode } from '../../../api/ApiError';
import type { Media } from '../../../api/generated';
import type { AppThunk, RootState } from '../../../store/types';
import { selectIsOnline } from '../../../sync/syncSlice';
import { selectUploads } from './selectors';
import type { Upload } from './upload';
import { applyServerStatus } from './uploadTransitions';

const INITIAL_POLL_DELAY_MS = 500;
const MAX_POLL_DELAY_MS = 30_000;

function selectUploadsToPoll(state: RootState): Upload[] {
  return selectIsOnline(state)
    ? selectUploads(state).filter(({ status }) => status === 'processing')
    : [];
}

/** Polls the server with a growing delay until it has checked every file that was sent. */
export function pollProcessingUploads(stopSignal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    let delayMs = INITIAL_POLL_DELAY_MS;
    while (selectUploadsToPoll(getState()).length > 0 && !stopSignal.aborted) {
      await waitForDelay(delayMs, stopSignal);
      for (const upload of selectUploadsToPoll(getState())) {
        const media = await dispatch(fetchMedia(upload.id));
        if (media?.status !== 'processing' && !stopSignal.aborted) {
          await dispatch(applyServerStatus(upload, media));
        }
      }
      delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
    }
  };
}

function fetchMedia(id: string): AppThunk<Promise<Media | null>> {
  return async (_dispatch, _getState, { callApi }) => {
    try {
      return await callApi((client) => client.GET('/media/{id}', { params: { path: { id } } }));
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  };
}

/** Rejects if `signal` aborts first. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    function cancelTimer(): void {
      clearTimeout(timer);
      reject(new Error(`The delay of ${delayMs} ms was aborted`));
    }
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', cancelTimer);
      resolve();
    }, delayMs);
    signal.addEventListener('abort', cancelTimer);
  });
}
