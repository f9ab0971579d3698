import { CACHE_KEY_PREFIX } from '../services/scopedStorage';
import type { RecordKind } from './localRecord';

export const RECORD_KEY_PREFIX = 'records/';
export const CONFLICT_KEY_PREFIX = `${CACHE_KEY_PREFIX}conflicts/`;
export const PULL_PROGRESS_KEY = `${CACHE_KEY_PREFIX}pullProgress`;
export const DEVICE_KEY = 'syncDevice';
export const QUARANTINE_KEY_PREFIX = 'quarantine/';

export function getRecordKey(kind: RecordKind, id: string): string {
  return `${RECORD_KEY_PREFIX}${kind}/${id}`;
}

/** Returns the ids in those `keys` that belong to records of `kind`. */
export function listRecordIds(keys: readonly string[], kind: RecordKind): string[] {
  const prefix = getRecordKey(kind, '');
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
