import { hasErrorCode } from '../api/ApiError';
import type { SyncConflict, SyncRecord } from '../api/generated';
import type { AppThunk, RootState } from '../store/types';
import { saveRecord } from './editRecords';
import { loadHistory } from './loadRecords';
import { selectRecordData, selectResolvedConflicts } from './selectors';
import { CONFLICT_KEY_PREFIX } from './storageKeys';
import { conflictsRemoved, conflictsStored, syncRequested } from './syncSlice';

/**
 * Makes the losing copy the current one. Works offline. `baseVersion` is the version of the copy
 * that the user chose to replace.
 */
export function restoreConflict(conflict: SyncConflict, baseVersion: number | null): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(loadHistory());
    await dispatch(saveRecord(keepCurrentAudience(getState(), conflict.record), baseVersion));
    await dispatch(discardConflict(conflict));
  };
}

/** Drops the losing copy. Works offline; the next sync tells the server. */
export function discardConflict(conflict: SyncConflict): AppThunk {
  return async (dispatch) => {
    await dispatch(writeConflicts([{ ...conflict, resolved: true }]));
    dispatch(syncRequested());
  };
}

export function pushResolvedConflicts(): AppThunk {
  return async (dispatch, getState, { callApi }) => {
    for (const { id } of selectResolvedConflicts(getState())) {
      try {
        await callApi((client) =>
          client.DELETE('/sync/conflicts/{id}', { params: { path: { id } } }),
        );
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
      await dispatch(removeConflicts([id]));
    }
  };
}

export function storeServerConflicts(conflicts: readonly SyncConflict[]): AppThunk {
  return async (dispatch, getState) => {
    if (conflicts.length === 0) {
      return;
    }
    const storedIds = new Set(getState().sync.conflicts.map(({ id }) => id));
    await dispatch(
      writeConflicts(conflicts.filter(({ id, resolved }) => !resolved && !storedIds.has(id))),
    );
    await dispatch(
      removeConflicts(conflicts.filter(({ resolved }) => resolved).map(({ id }) => id)),
    );
  };
}

/** Restoring content must not show it to people that the current copy is hidden from. */
function keepCurrentAudience(state: RootState, record: SyncRecord): SyncRecord {
  const { id } = record.data;
  switch (record.kind) {
    case 'workout': {
      const visibility = selectRecordData(state, 'workout', id)?.visibility ?? 'private';
      return { ...record, data: { ...record.data, visibility } };
    }
    case 'post': {
      const visibility = selectRecordData(state, 'post', id)?.visibility ?? 'followers';
      return { ...record, data: { ...record.data, visibility } };
    }
    case 'body_entry': {
      const shared = record.data.shared && selectRecordData(state, 'body_entry', id)?.shared;
      return { ...record, data: { ...record.data, shared: shared ?? false } };
    }
    default:
      return record;
  }
}

function writeConflicts(conflicts: SyncConflict[]): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    await userStorage.writeValues(
      conflicts.map((conflict) => [CONFLICT_KEY_PREFIX + conflict.id, conflict]),
    );
    dispatch(conflictsStored(conflicts));
  };
}

function removeConflicts(ids: string[]): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    await userStorage.removeValues(ids.map((id) => CONFLICT_KEY_PREFIX + id));
    dispatch(conflictsRemoved(ids));
  };
}
