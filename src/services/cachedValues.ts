import type * as v from 'valibot';

import { CACHE_KEY_PREFIX, type ScopedStorage } from './scopedStorage';

/** Resolves to null if the value is absent or unreadable. The next response replaces it. */
export async function readCachedValue<Value>(
  storage: ScopedStorage,
  key: string,
  schema: v.GenericSchema<Value>,
): Promise<Value | null> {
  try {
    return await storage.readValue(CACHE_KEY_PREFIX + key, schema);
  } catch (error) {
    console.warn(`Reading the cached value of key ${key} failed`, error);
    return null;
  }
}

/** Never rejects, because a full disk must not hide data that the server has returned. */
export async function writeCachedValue(
  storage: ScopedStorage,
  key: string,
  value: unknown,
): Promise<void> {
  try {
    await storage.writeValue(CACHE_KEY_PREFIX + key, value);
  } catch (error) {
    console.warn(`Writing the cached value of key ${key} failed`, error);
  }
}
