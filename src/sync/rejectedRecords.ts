import { hasErrorCode } from '../api/ApiError';
import type { VersionedRecord } from '../api/generated';
import type { AppThunk } from '../store/types';
import { createSyncedRecord, type LocalRecord } from './localRecord';
import { removeRecord, writeRecords } from './recordStorage';
import { selectIsExerciseInUse, selectLocalRecord } from './selectors';
import { syncRequested } from './syncSlice';

/** Queues a failed edit again, unchanged. */
export function retryRejectedRecord({ kind, data }: LocalRecord): AppThunk {
  return async (dispatch, getState, { recordMutex }) => {
    await recordMutex.runExclusive(async () => {
      const stored = selectLocalRecord(getState(), kind, data.id);
      if (stored?.syncState === 'failed') {
        await dispatch(writeRecords([{ ...stored, syncState: 'pending', error: null }]));
      }
    });
    dispatch(syncRequested());
  };
}

/**
 * Replaces an edit that the server did not accept with the server's copy, or removes the record
 * if the server has none. Needs a connection.
 */
export function discardRejectedRecord({
  kind,
  data,
  mutationId,
}: LocalRecord): AppThunk<Promise<'discarded' | 'edited_again' | 'exercise_in_use'>> {
  return (dispatch, getState, { recordMutex, syncMutex }) =>
    syncMutex.runExclusive(async () => {
      const serverRecord = await dispatch(fetchServerRecord(data.id));
      return recordMutex.runExclusive(async () => {
        if (selectLocalRecord(getState(), kind, data.id)?.mutationId !== mutationId) {
          return 'edited_again';
        }
        if (serverRecord !== null) {
          await dispatch(writeRecords([createSyncedRecord(serverRecord)]));
          return 'discarded';
        }
        if (kind === 'exercise' && selectIsExerciseInUse(getState(), data.id)) {
          return 'exercise_in_use';
        }
        await dispatch(removeRecord(kind, data.id));
        return 'discarded';
      });
    });
}

function fetchServerRecord(id: string): AppThunk<Promise<VersionedRecord | null>> {
  return async (_dispatch, _getState, { callApi }) => {
    try {
      return await callApi((client) =>
        client.GET('/sync/records/{id}', { params: { path: { id } } }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) {
        return null;
      }
      throw error;
    }
  };
}
