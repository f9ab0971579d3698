import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/keyValueStorage';

/** Uses IndexedDB, because AsyncStorage uses localStorage in a browser, which holds about 5 MB. */
export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries.map(([key, value]) => [key, value])),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
