import type { SyncRecord } from '../api/generated';
import { deriveScheduleUpdatedAt } from '../domain/workoutSchedule';
import type { AppThunk, RootState } from '../store/types';
import { copySyncRecord, type LocalRecord, type RecordKind } from './localRecord';
import { writeRecords } from './recordStorage';
import { selectLocalRecord, selectRecordData } from './selectors';
import { allocateMutationId } from './syncDevice';
import { syncRequested } from './syncSlice';

/**
 * Creates or replaces a record on the device and queues it for sync. Rejects with a
 * `StorageError` if the local write fails.
 *
 * An editor passes the `baseVersion` from `useBaseVersion`, so that a change which arrived while
 * it was open is detected as a conflict. The default is the version of the stored copy.
 */
export function saveRecord(record: SyncRecord, baseVersion?: number | null): AppThunk {
  return queueEdits([{ record, baseVersion }]);
}

/** Like `saveRecord`, in one write. The write is not atomic. */
export function saveRecords(records: readonly SyncRecord[]): AppThunk {
  return queueEdits(records.map((record) => ({ record })));
}

/** Replaces a record with its tombstone. */
export function deleteRecord(kind: RecordKind, id: string): AppThunk {
  return async (dispatch, getState) => {
    const record = selectLocalRecord(getState(), kind, id);
    if (record !== undefined) {
      await dispatch(saveRecord(copySyncRecord(record, { deleted: true })));
    }
  };
}

/** Clears `importId` if `record` is an edit of `stored`, so that undoing the import keeps it. */
function detachFromImport(record: SyncRecord, stored: LocalRecord | undefined): SyncRecord {
  if (stored === undefined || stored.data.deleted || record.data.deleted) {
    return record;
  }
  const { kind, data } = record;
  switch (kind) {
    case 'session':
      return { kind, data: { ...data, importId: null } };
    case 'body_entry':
      return { kind, data: { ...data, importId: null } };
    default:
      return record;
  }
}

function setEditTimestamps(state: RootState, record: SyncRecord, updatedAt: string): SyncRecord {
  if (record.kind !== 'workout') {
    return copySyncRecord(record, { updatedAt });
  }
  const edited = { ...record.data, updatedAt };
  const stored = selectRecordData(state, 'workout', edited.id);
  const scheduleUpdatedAt = deriveScheduleUpdatedAt(edited, stored);
  return { kind: 'workout', data: { ...edited, scheduleUpdatedAt } };
}

function queueEdits(
  edits: readonly { record: SyncRecord; baseVersion?: number | null }[],
): AppThunk {
  return async (dispatch, getState, { recordMutex, services }) => {
    // Read before the mutex: a pull that holds it stores a version that the user has not seen.
    const versionedEdits = edits.map(({ record, baseVersion }) => {
      const stored = selectLocalRecord(getState(), record.kind, record.data.id);
      return {
        record: detachFromImport(record, stored),
        version: baseVersion === undefined ? (stored?.version ?? null) : baseVersion,
      };
    });
    await recordMutex.runExclusive(async () => {
      const mutationId = await dispatch(allocateMutationId());
      const updatedAt = services.getCurrentTime().toISOString();
      const pendingRecords = versionedEdits.map(({ record, version }): LocalRecord => ({
        ...setEditTimestamps(getState(), record, updatedAt),
        syncState: 'pending',
        version,
        mutationId,
        error: null,
      }));
      await dispatch(writeRecords(pendingRecords));
    });
    dispatch(syncRequested());
  };
}
