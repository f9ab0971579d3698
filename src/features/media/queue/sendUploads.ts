import { ApiError, NetworkError } from '../../../api/ApiError';
import type { Media } from '../../../api/generated';
import type { AppThunk, RootState } from '../../../store/types';
import { loadHistory } from '../../../sync/loadRecords';
import { selectIsOnline } from '../../../sync/syncSlice';
import { selectUnsentUploads } from './selectors';
import { transferFile } from './transferFile';
import type { Upload } from './upload';
import { applyServerStatus, countFailedAttempt } from './uploadTransitions';

/** These statuses say nothing about the upload, so they use no retry. */
const UNCOUNTED_STATUSES = [401, 429];

function selectNextUpload(state: RootState): Upload | undefined {
  return selectIsOnline(state)
    ? selectUnsentUploads(state).find(({ status }) => status === 'pending')
    : undefined;
}

/** Sends the pending uploads, one at a time. Rejects if one must be retried after a delay. */
export function sendPendingUploads(stopSignal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    if (selectNextUpload(getState()) === undefined) {
      return;
    }
    // A record in the history may show that an upload is no longer used.
    await dispatch(loadHistory());
    let upload = selectNextUpload(getState());
    while (upload !== undefined && !stopSignal.aborted) {
      await dispatch(attemptUpload(upload, stopSignal));
      upload = selectNextUpload(getState());
    }
  };
}

function attemptUpload(upload: Upload, stopSignal: AbortSignal): AppThunk {
  return async (dispatch) => {
    try {
      const media = await dispatch(sendUpload(upload, stopSignal));
      if (!stopSignal.aborted) {
        await dispatch(applyServerStatus(upload, media));
      }
    } catch (error) {
      const isCounted = !stopSignal.aborted && (await dispatch(shouldCountFailure(error)));
      if (!isCounted || (await dispatch(countFailedAttempt(upload))) === 'pending') {
        throw error;
      }
    }
  };
}

function sendUpload(upload: Upload, stopSignal: AbortSignal): AppThunk<Promise<Media>> {
  return async (dispatch, _getState, { callApi }) => {
    const { id, kind, contentType, byteCount, durationSec } = upload;
    const { media, uploadUrl } = await callApi((client) =>
      client.POST('/media', { body: { id, kind, contentType, byteCount, durationSec } }),
    );
    if (uploadUrl === null || stopSignal.aborted) {
      return media;
    }
    const response = await dispatch(transferFile(upload, uploadUrl, stopSignal));
    if (!response.ok) {
      throw new ApiError(response, null);
    }
    return callApi((client) => client.POST('/media/{id}/complete', { params: { path: { id } } }));
  };
}

function shouldCountFailure(error: unknown): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { callApi }) => {
    if (error instanceof ApiError) {
      return !UNCOUNTED_STATUSES.includes(error.status);
    }
    if (!(error instanceof NetworkError) || !selectIsOnline(getState())) {
      return false;
    }
    // The system reports a lost connection late, so a second request tells whether there is one.
    const [probe] = await Promise.allSettled([callApi((client) => client.GET('/health'))]);
    return probe.status === 'fulfilled' || !(probe.reason instanceof NetworkError);
  };
}
