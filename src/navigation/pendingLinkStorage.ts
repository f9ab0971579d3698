import { millisecondsInHour } from 'date-fns/constants';
import * as v from 'valibot';

import type { AppServices } from '../services/AppServices';
import { ScopedStorage } from '../services/scopedStorage';

type LinkStorageServices = Pick<AppServices, 'storage' | 'getCurrentTime'>;

const STORAGE_SCOPE = 'links';
const STORAGE_KEY = 'pending';
const MAX_AGE_MS = millisecondsInHour;

const storedLinkSchema = v.object({ url: v.string(), expiresAtMs: v.number() });

/** Resolves to null if no URL is stored, or if it is older than `MAX_AGE_MS`. */
export async function readPendingUrl(services: LinkStorageServices): Promise<string | null> {
  const link = await openStorage(services).readValue(STORAGE_KEY, storedLinkSchema);
  return link && link.expiresAtMs > services.getCurrentTime().getTime() ? link.url : null;
}

export function writePendingUrl(services: LinkStorageServices, url: string): Promise<void> {
  const expiresAtMs = services.getCurrentTime().getTime() + MAX_AGE_MS;
  return openStorage(services).writeValue(STORAGE_KEY, { url, expiresAtMs });
}

export function removePendingUrl(services: LinkStorageServices): Promise<void> {
  return openStorage(services).removeValues([STORAGE_KEY]);
}

function openStorage({ storage }: LinkStorageServices): ScopedStorage {
  return new ScopedStorage(storage, STORAGE_SCOPE);
}
