import type { AppThunk } from '../store/types';
import { splitIntoBatches } from './batches';
import type { RecordKind } from './localRecord';
import { recordsStored } from './recordsSlice';
import { selectLocalRecord } from './selectors';
import { CONFLICT_KEY_PREFIX, getRecordKey, listRecordIds, PULL_PROGRESS_KEY } from './storageKeys';
import { localRecordSchema, pullProgressSchema, syncConflictSchema } from './storedSchemas';
import {
  conflictsStored,
  historyStatusChanged,
  pullProgressStored,
  selectHistoryStatus,
} from './syncSlice';

/** Enough recent sessions to prefill the logger, and few enough to load within a frame or two. */
const FIRST_SESSION_BATCH_SIZE = 25;
export const READ_BATCH_SIZE = 250;

/** Loads what the first screen needs, which excludes the records that grow with history. */
export function loadLocalRecords(): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    const keys = await userStorage.listKeys();
    await dispatch(loadRecords('exercise', listRecordIds(keys, 'exercise')));
    await dispatch(loadRecords('workout', listRecordIds(keys, 'workout')));

    const conflictKeys = keys.filter((key) => key.startsWith(CONFLICT_KEY_PREFIX));
    dispatch(conflictsStored(await userStorage.readValues(conflictKeys, syncConflictSchema)));

    const pullProgress = await userStorage.readValue(PULL_PROGRESS_KEY, pullProgressSchema);
    if (pullProgress !== null) {
      dispatch(pullProgressStored(pullProgress));
    }
  };
}

/**
 * Resolves once every stored session, body entry and post is in memory. Each is read once, so a
 * caller can use this to wait for the load in progress, or to retry a failed one.
 */
export function loadHistory(): AppThunk {
  return async (dispatch, getState, { syncMutex }) => {
    const isLoaded = (): boolean => selectHistoryStatus(getState()) === 'loaded';
    // Checked before the mutex too, because a sync holds it for as long as the network takes.
    if (isLoaded()) {
      return;
    }
    await syncMutex.runExclusive(async () => {
      if (!isLoaded()) {
        await dispatch(readHistory());
      }
    });
  };
}

function readHistory(): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    dispatch(historyStatusChanged('loading'));
    try {
      const keys = await userStorage.listKeys();
      // Ids sort by creation time, so this loads the newest sessions first.
      const sessionIds = listRecordIds(keys, 'session').sort().reverse();
      await dispatch(loadRecords('session', sessionIds.slice(0, FIRST_SESSION_BATCH_SIZE)));
      await dispatch(loadRecords('session', sessionIds.slice(FIRST_SESSION_BATCH_SIZE)));
      await dispatch(loadRecords('body_entry', listRecordIds(keys, 'body_entry')));
      await dispatch(loadRecords('post', listRecordIds(keys, 'post')));
      dispatch(historyStatusChanged('loaded'));
    } catch (error) {
      dispatch(historyStatusChanged('failed'));
      throw error;
    }
  };
}

function loadRecords(kind: RecordKind, ids: readonly string[]): AppThunk {
  return async (dispatch, getState, { recordMutex, userStorage }) => {
    for (const batch of splitIntoBatches(ids, READ_BATCH_SIZE)) {
      await recordMutex.runExclusive(async () => {
        const keys = batch
          .filter((id) => selectLocalRecord(getState(), kind, id) === undefined)
          .map((id) => getRecordKey(kind, id));
        dispatch(recordsStored(await userStorage.readValues(keys, localRecordSchema)));
      });
    }
  };
}
