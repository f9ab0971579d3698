import { ApiError } from '../api/ApiError';
import type { PushResult } from '../api/generated';
import type { AppThunk } from '../store/types';
import { splitIntoBatches } from './batches';
import { copySyncRecord, createSyncedRecord, type LocalRecord } from './localRecord';
import { writeRecords } from './recordStorage';
import { selectLocalRecord, selectUnsentRecords } from './selectors';
import { getPushDeviceId } from './syncDevice';

const MAX_BATCH_RECORD_COUNT = 100;
/** Half of the server's body limit, so that a batch also uploads in time on a weak connection. */
const MAX_BATCH_BYTES = 1_000_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Sends the pending records in creation order. The caller holds `syncMutex`. */
export function pushPendingRecords(): AppThunk {
  return async (dispatch, getState) => {
    const pendingRecords = selectUnsentRecords(getState()).filter(
      (record) => record.syncState === 'pending',
    );
    const results = await dispatch(pushInBatches(pendingRecords, MAX_BATCH_RECORD_COUNT));

    // A record can refer to one that was created after it, and that the server has only now.
    const deferredCount = results.filter(({ status }) => status === 'missing_reference').length;
    if (deferredCount > 0 && deferredCount < results.length) {
      await dispatch(pushPendingRecords());
    }
  };
}

function pushInBatches(
  records: readonly LocalRecord[],
  batchSize: number,
): AppThunk<Promise<PushResult[]>> {
  return async (dispatch) => {
    const results: PushResult[] = [];
    for (const batch of splitIntoBatches(records, batchSize)) {
      results.push(...(await dispatch(pushBatch(batch))));
    }
    return results;
  };
}

/** Halves a batch that is too large or is refused as a whole, down to the record at fault. */
function pushBatch(batch: readonly LocalRecord[]): AppThunk<Promise<PushResult[]>> {
  return async (dispatch) => {
    const pushHalves = pushInBatches(batch, Math.ceil(batch.length / 2));
    if (batch.length > 1 && countJsonBytes(batch) > MAX_BATCH_BYTES) {
      return dispatch(pushHalves);
    }

    let results: PushResult[];
    try {
      results = await dispatch(sendBatch(batch));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      if (batch.length > 1) {
        return dispatch(pushHalves);
      }
      results = [{ status: 'invalid', current: null, error: error.body }];
    }
    await dispatch(storePushResults(batch, results));
    return results;
  };
}

function sendBatch(batch: readonly LocalRecord[]): AppThunk<Promise<PushResult[]>> {
  return async (dispatch, _getState, { callApi }) => {
    const maxMutationId = Math.max(...batch.map(({ mutationId }) => mutationId));
    const deviceId = await dispatch(getPushDeviceId(maxMutationId));
    const mutations = batch.map((record) => ({
      mutationId: record.mutationId,
      baseVersion: record.version,
      record: copySyncRecord(record),
    }));
    const { results } = await callApi((client) =>
      client.POST('/sync', { body: { deviceId, mutations } }),
    );
    return results;
  };
}

function storePushResults(batch: readonly LocalRecord[], results: PushResult[]): AppThunk {
  return (dispatch, getState, { recordMutex }) =>
    recordMutex.runExclusive(() => {
      const updatedRecords = batch.flatMap((sent, index) => {
        const result = results[index];
        const stored = selectLocalRecord(getState(), sent.kind, sent.data.id);
        const isEditedSinceSending = stored?.mutationId !== sent.mutationId;
        return result === undefined || isEditedSinceSending ? [] : [applyResult(sent, result)];
      });
      return dispatch(writeRecords(updatedRecords));
    });
}

function applyResult(sent: LocalRecord, { status, current, error }: PushResult): LocalRecord {
  if (status === 'invalid') {
    return { ...sent, syncState: 'failed', error };
  }
  if (status === 'missing_reference') {
    return { ...sent, error };
  }
  return current ? createSyncedRecord(current) : { ...sent, syncState: 'synced', error: null };
}

/** Whether the Knurl server rejected the request itself, so that repeating it cannot succeed. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.body !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
