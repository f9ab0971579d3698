import { CACHE_KEY_PREFIX, type ScopedStorage } from '../services/scopedStorage';
import { splitIntoBatches } from './batches';
import { READ_BATCH_SIZE } from './loadRecords';
import { DEVICE_KEY, getRecordKey, RECORD_KEY_PREFIX } from './storageKeys';
import { localRecordSchema } from './storedSchemas';

/** Removes what the server has a copy of, and keeps everything that is unsent. */
export async function clearSyncedData(userStorage: ScopedStorage): Promise<void> {
  const keys = await userStorage.listKeys();
  // The pull cursor goes first. If it outlived the records, they would never be pulled again.
  await userStorage.removeValues(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));

  let unsentRecordCount = 0;
  const recordKeys = keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX));
  for (const batch of splitIntoBatches(recordKeys, READ_BATCH_SIZE)) {
    const records = await userStorage.readValues(batch, localRecordSchema);
    const syncedRecords = records.filter(({ syncState }) => syncState === 'synced');
    unsentRecordCount += records.length - syncedRecords.length;
    await userStorage.removeValues(
      syncedRecords.map(({ kind, data }) => getRecordKey(kind, data.id)),
    );
  }

  // The server recognizes the replay of an unsent record by the device id.
  if (unsentRecordCount === 0) {
    await userStorage.removeValues([DEVICE_KEY]);
  }
}
