import * as v from 'valibot';

import type { VersionedRecord } from '../api/generated';
import type { AppThunk } from '../store/types';
import { createSyncedRecord, type LocalRecord, type RecordKind } from './localRecord';
import { recordRemoved, recordsStored } from './recordsSlice';
import { selectLocalRecord } from './selectors';
import { getRecordKey } from './storageKeys';
import { localRecordSchema } from './storedSchemas';

/**
 * Writes `records` to local storage and then to the store, so that the screen never shows a
 * record that a restart would lose. The caller holds `recordMutex`.
 */
export function writeRecords(records: readonly LocalRecord[]): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    // A record that fails validation on read would block every later launch.
    const validRecords = v.parse(v.array(localRecordSchema), records);
    await userStorage.writeValues(
      validRecords.map((record) => [getRecordKey(record.kind, record.data.id), record]),
    );
    dispatch(recordsStored(validRecords));
  };
}

/** The caller holds `recordMutex`. */
export function removeRecord(kind: RecordKind, id: string): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    await userStorage.removeValues([getRecordKey(kind, id)]);
    dispatch(recordRemoved({ kind, id }));
  };
}

/** Stores records from the server, except over a pending, failed or newer local copy. */
export function storeServerRecords(serverRecords: readonly VersionedRecord[]): AppThunk {
  return (dispatch, getState, { recordMutex }) =>
    recordMutex.runExclusive(() => {
      const newerRecords = serverRecords.filter(({ record, version }) => {
        const local = selectLocalRecord(getState(), record.kind, record.data.id);
        return !local || (local.syncState === 'synced' && version > (local.version ?? 0));
      });
      return dispatch(writeRecords(newerRecords.map(createSyncedRecord)));
    });
}
