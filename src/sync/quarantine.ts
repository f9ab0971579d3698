// Moves corrupt values out of the keys that the app reads, without changing or deleting them.
import type { AppServices } from '../services/AppServices';
import { CorruptValueError, type ScopedStorage } from '../services/scopedStorage';
import type { AppThunk } from '../store/types';
import { loadHistory } from './loadRecords';
import {
  CONFLICT_KEY_PREFIX,
  PULL_PROGRESS_KEY,
  QUARANTINE_KEY_PREFIX,
  RECORD_KEY_PREFIX,
} from './storageKeys';
import { pullProgressReset, syncRequested } from './syncSlice';

const PULLED_KEY_PREFIXES = [RECORD_KEY_PREFIX, CONFLICT_KEY_PREFIX];
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Repeats `operation`, quarantining the corrupt values that it reads, until it reads none. */
export async function runWithQuarantine<Result>(
  services: AppServices,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof CorruptValueError)) {
      throw error;
    }
    const { storage, keys } = error;
    // The pull cursor goes first. If it outlived the values, they would never be pulled again.
    if (keys.some((key) => PULLED_KEY_PREFIXES.some((prefix) => key.startsWith(prefix)))) {
      await storage.removeValues([PULL_PROGRESS_KEY]);
    }
    await storage.moveValues(keys, `${QUARANTINE_KEY_PREFIX}${services.generateId()}/`);
    return runWithQuarantine(services, operation);
  }
}

/** Loads history without its corrupt values, and requests a pull of every record. */
export function recoverHistory(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    // Reset first, because the scheduler may pull as soon as history can be loaded.
    dispatch(pullProgressReset());
    await runWithQuarantine(services, () => dispatch(loadHistory()));
    dispatch(syncRequested());
  };
}

/** Returns every id in `keys` and in the unparsed text of their values. */
export async function readRawIds(
  userStorage: ScopedStorage,
  keys: readonly string[],
): Promise<string[]> {
  const entries = await userStorage.readRawEntries(keys);
  return entries.flat().flatMap((text) => text.match(UUID_PATTERN) ?? []);
}

/** Returns every id in the quarantined keys among `keys`, and in their values. */
export function readQuarantinedIds(
  userStorage: ScopedStorage,
  keys: readonly string[],
): Promise<string[]> {
  return readRawIds(
    userStorage,
    keys.filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX)),
  );
}
