import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { addActionListener } from '../../../store/listeners';
import type { AppThunk, BackgroundTask } from '../../../store/types';
import { readQuarantinedIds } from '../../../sync/quarantine';
import { recordsStored } from '../../../sync/recordsSlice';
import { startRetryingTask } from '../../../sync/retryingTask';
import { appResumed, conflictsStored, syncStatusChanged } from '../../../sync/syncSlice';
import { accountStored } from '../../account/accountSlice';
import { pollProcessingUploads } from './pollUploads';
import { selectAcknowledgedMediaIds, selectUnsentUploads, selectUploads } from './selectors';
import { sendPendingUploads } from './sendUploads';
import { processingStarted, uploadsRequested } from './uploadsSlice';
import { removeUpload } from './uploadStorage';
import { startUpload } from './uploadTransitions';

/** Uploads each queued file that a saved record or the account uses, and deletes the others. */
export function startUploadQueue(): BackgroundTask {
  return (dispatch) => {
    const controller = new AbortController();
    const { signal } = controller;
    const stopFunctions = [
      startRetryingTask(startUsedDrafts, isAnyOf(recordsStored, conflictsStored, accountStored)),
      startRetryingTask(() => sendPendingUploads(signal), isAnyOf(uploadsRequested, appResumed)),
      startRetryingTask(
        () => pollProcessingUploads(signal),
        isAnyOf(processingStarted, appResumed),
      ),
      // Until its pull ends, a sync may lack the losing copy of a conflict, which can use a file.
      addActionListener(isSyncSuccess, () => dispatch(removeUnusedUploads())),
    ].map((task) => dispatch(task));

    return () => {
      stopFunctions.forEach((stopTask) => stopTask());
      controller.abort();
    };
  };
}

function isSyncSuccess(action: UnknownAction): boolean {
  return syncStatusChanged.match(action) && action.payload === 'idle';
}

function startUsedDrafts(): AppThunk {
  return async (dispatch, getState) => {
    for (const { id, status } of selectUploads(getState())) {
      if (status === 'draft' && selectAcknowledgedMediaIds(getState()).has(id)) {
        await dispatch(startUpload(id));
      }
    }
  };
}

function removeUnusedUploads(): AppThunk {
  return async (dispatch, getState, { userStorage }) => {
    const state = getState();
    const unusedUploads = selectUploads(state).filter((upload) => {
      const mayBeInForm = upload.status === 'draft' && state.uploads.recentIds.includes(upload.id);
      return !mayBeInForm && !selectUnsentUploads(state).includes(upload);
    });
    if (unusedUploads.length === 0) {
      return;
    }
    const quarantinedIds = await readQuarantinedIds(userStorage, await userStorage.listKeys());
    for (const upload of unusedUploads.filter(({ id }) => !quarantinedIds.includes(id))) {
      await dispatch(removeUpload(upload));
    }
  };
}
