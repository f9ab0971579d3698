import { freeze } from '@reduxjs/toolkit';

import { cacheSessionEntries } from '../domain/exerciseHistory';
import { CorruptValueError } from '../services/scopedStorage';
import type { AppThunk } from '../store/types';
import { splitIntoBatches } from './batches';
import type { LocalRecord, RecordKind } from './localRecord';
import { recordsStored } from './recordsSlice';
import { selectLocalRecord } from './selectors';
import { CONFLICT_KEY_PREFIX, getRecordKey, listRecordIds, PULL_PROGRESS_KEY } from './storageKeys';
import { localRecordSchema, pullProgressSchema, syncConflictSchema } from './storedSchemas';
import {
  conflictsStored,
  historyCorruptionFound,
  historyStatusChanged,
  pullProgressStored,
  selectHistoryStatus,
} from './syncSlice';

/** Enough recent sessions to prefill the logger, and few enough to load within a frame or two. */
const LATEST_SESSION_COUNT = 20;
/** More than a year of training, which also prefills a workout that is seldom used. */
const RECENT_SESSION_COUNT = 270;
/** Touches and renders wait while a batch is parsed and validated. */
export const READ_BATCH_SIZE = 50;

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
      const loadSessions = (startIndex: number, endIndex?: number): Promise<void> =>
        dispatch(loadRecords('session', sessionIds.slice(startIndex, endIndex)));
      await loadSessions(0, LATEST_SESSION_COUNT);
      await loadSessions(LATEST_SESSION_COUNT, RECENT_SESSION_COUNT);
      await loadSessions(RECENT_SESSION_COUNT);
      await dispatch(loadRecords('body_entry', listRecordIds(keys, 'body_entry')));
      await dispatch(loadRecords('post', listRecordIds(keys, 'post')));
      dispatch(historyStatusChanged('loaded'));
    } catch (error) {
      const isCorrupt = error instanceof CorruptValueError;
      dispatch(isCorrupt ? historyCorruptionFound() : historyStatusChanged('failed'));
      throw error;
    }
  };
}

/** Does the work that the store's update would otherwise do for all batches in one long task. */
function prepareRecord(record: LocalRecord): LocalRecord {
  if (record.kind === 'session') {
    cacheSessionEntries(record.data);
  }
  return freeze(record, true);
}

/** Updates the store once, because each update recomputes the selectors of the whole table. */
function loadRecords(kind: RecordKind, ids: readonly string[]): AppThunk {
  return async (dispatch, getState, { recordMutex, userStorage }) => {
    const isAbsent = (id: string): boolean => selectLocalRecord(getState(), kind, id) === undefined;
    const records: LocalRecord[] = [];
    for (const batch of splitIntoBatches(ids.filter(isAbsent), READ_BATCH_SIZE)) {
      const keys = batch.map((id) => getRecordKey(kind, id));
      records.push(...(await userStorage.readValues(keys, localRecordSchema)).map(prepareRecord));
    }
    await recordMutex.runExclusive(() => {
      // A record that was written since its batch was read is already in the store, and is newer.
      dispatch(recordsStored(records.filter(({ data }) => isAbsent(data.id))));
    });
  };
}
