import { CACHE_KEY_PREFIX, type ScopedStorage } from '../services/scopedStorage';
import { splitIntoBatches } from './batches';
import { READ_BATCH_SIZE } from './loadRecords';
import { CONFLICT_KEY_PREFIX, DEVICE_KEY, getRecordKey, RECORD_KEY_PREFIX } from './storageKeys';
import { localRecordSchema, syncConflictSchema } from './storedSchemas';

/** Removes what the server has a copy of, and keeps everything that is unsent or corrupt. */
export async function clearSyncedData(userStorage: ScopedStorage): Promise<void> {
  const keys = await userStorage.listKeys();
  const isConflictKey = (key: string): boolean => key.startsWith(CONFLICT_KEY_PREFIX);
  // The pull cursor goes first. If it outlived the records, they would never be pulled again.
  await userStorage.removeValues(
    keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX) && !isConflictKey(key)),
  );

  // A stored conflict with `resolved` set is a decision that the server has not received.
  const { values: conflicts } = await userStorage.readValidValues(
    keys.filter(isConflictKey),
    syncConflictSchema,
  );
  await userStorage.removeValues(
    conflicts.filter(({ resolved }) => !resolved).map(({ id }) => CONFLICT_KEY_PREFIX + id),
  );

  let unsentRecordCount = 0;
  const recordKeys = keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX));
  for (const batch of splitIntoBatches(recordKeys, READ_BATCH_SIZE)) {
    const { values: records } = await userStorage.readValidValues(batch, localRecordSchema);
    const syncedRecords = records.filter(({ syncState }) => syncState === 'synced');
    unsentRecordCount += batch.length - syncedRecords.length;
    await userStorage.removeValues(
      syncedRecords.map(({ kind, data }) => getRecordKey(kind, data.id)),
    );
  }

  // The server recognizes the replay of an unsent record by the device id.
  if (unsentRecordCount === 0) {
    await userStorage.removeValues([DEVICE_KEY]);
  }
}
