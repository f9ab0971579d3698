import { millisecondsInMinute } from 'date-fns/constants';
import { parse as parseUuid, v5 as createUuidV5, v7 as createUuidV7, version } from 'uuid';

import type { BodyWeightRow, ImportSource, LocalTime, ParsedSession } from './parser/types';

// A change to any derivation here makes the next import duplicate the earlier ones.

/** Returns a UUID version 7 with `time` as its timestamp and a hash as its random bits. */
function deriveTimeOrderedId(userId: string, name: string, time: LocalTime): string {
  const hash = parseUuid(createUuidV5(name, userId));
  return createUuidV7({
    msecs: time - (time % millisecondsInMinute),
    seq: new DataView(hash.buffer).getUint32(0),
    random: hash,
  });
}

export function deriveSessionId(
  userId: string,
  source: ImportSource,
  { key, startTime }: ParsedSession,
): string {
  return deriveTimeOrderedId(userId, `session/${source}/${key}`, startTime);
}

export function deriveBodyEntryId(
  userId: string,
  source: ImportSource,
  { time }: BodyWeightRow,
): string {
  return deriveTimeOrderedId(userId, `body_entry/${source}/${time}`, time);
}

/** Omits the source app, so that one name is one exercise across apps. */
export function deriveExerciseId(userId: string, exerciseKey: string): string {
  return createUuidV5(`exercise/${exerciseKey}`, userId);
}

/** An exercise that the user creates has a UUID version 7. */
export function isDerivedExerciseId(customExerciseId: string): boolean {
  return version(customExerciseId) === 5;
}

export function deriveEntryId(sessionId: string, entryKey: string): string {
  return createUuidV5(entryKey, sessionId);
}

export function deriveSetId(entryId: string, setIndex: number): string {
  return createUuidV5(String(setIndex), entryId);
}

/** Two offline devices that import one file then push equal records, which do not conflict. */
export function deriveImportId(userId: string, recordIds: readonly string[]): string {
  return createUuidV5(`import/${recordIds.length}/${recordIds[0]}/${recordIds.at(-1)}`, userId);
}
