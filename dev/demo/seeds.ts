import { createHash } from 'node:crypto';

import { v5 as createNameBasedUuid } from 'uuid';

const DEMO_ID_NAMESPACE = '6f1c2b7e-52d4-4c0b-8a35-90e7d1a4c3f8';

type SeedPart = string | number;

/** Returns the same UUID for the same `seed`, so that loading a record twice stores it once. */
export function createSeededId(...seed: SeedPart[]): string {
  return createNameBasedUuid(seed.join('/'), DEMO_ID_NAMESPACE);
}

/** Returns a pseudorandom number in [0, 1) that depends only on `seed`. */
export function getSeededFraction(...seed: SeedPart[]): number {
  return createHash('sha256').update(seed.join('/')).digest().readUInt32BE() / 2 ** 32;
}
