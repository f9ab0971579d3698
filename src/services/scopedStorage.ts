import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

/** The version of every stored value. Raising it requires a migration of the earlier formats. */
const FORMAT_VERSION = 1;

// `value` is optional, because a later format may have another envelope.
const envelopeSchema = v.object({
  formatVersion: v.pipe(v.number(), v.minValue(1)),
  value: v.optional(v.unknown()),
});

/** Keys with this prefix hold copies of server data. `clearSyncedData` removes them at sign-out. */
export const CACHE_KEY_PREFIX = 'cache/';

export class StorageError extends Error {
  readonly operation: 'read' | 'write';

  constructor(operation: 'read' | 'write', cause: unknown) {
    super(`Local storage ${operation} failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
    this.operation = operation;
  }
}

/** Values that no retry can read: malformed, or invalid in the current format version. */
export class CorruptValueError extends StorageError {
  readonly storage: ScopedStorage;
  readonly keys: readonly string[];

  constructor(storage: ScopedStorage, keys: readonly string[]) {
    super('read', `corrupt value of ${keys.join(', ')}`);
    this.name = 'CorruptValueError';
    this.storage = storage;
    this.keys = keys;
  }
}

/** Returns null if `json` is malformed or has no format version. */
function parseEnvelope(json: string): v.InferOutput<typeof envelopeSchema> | null {
  try {
    return v.parse(envelopeSchema, JSON.parse(json));
  } catch {
    return null;
  }
}

/** Stores versioned JSON values under one key prefix. Every failure is a `StorageError`. */
export class ScopedStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(storage: KeyValueStorage, scope: string) {
    this.storage = storage;
    this.keyPrefix = `${scope}/`;
  }

  listKeys(): Promise<string[]> {
    return this.runOperation('read', async () => {
      const keys = await this.storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(this.keyPrefix))
        .map((key) => key.slice(this.keyPrefix.length));
    });
  }

  /** Resolves to null if `key` is absent. Rejects if its value does not match `schema`. */
  async readValue<Value>(key: string, schema: v.GenericSchema<Value>): Promise<Value | null> {
    const [value] = await this.readValues([key], schema);
    return value ?? null;
  }

  /** Resolves to the values of those `keys` that are present. */
  async readValues<Value>(
    keys: readonly string[],
    schema: v.GenericSchema<Value>,
  ): Promise<Value[]> {
    const { values, corruptKeys } = await this.readValidValues(keys, schema);
    if (corruptKeys.length > 0) {
      throw new CorruptValueError(this, corruptKeys);
    }
    return values;
  }

  /** Like `readValues`, but lists the keys of corrupt values instead of rejecting. */
  async readValidValues<Value>(
    keys: readonly string[],
    schema: v.GenericSchema<Value>,
  ): Promise<{ values: Value[]; corruptKeys: string[] }> {
    const values: Value[] = [];
    const corruptKeys: string[] = [];
    for (const [key, json] of await this.readRawEntries(keys)) {
      const envelope = parseEnvelope(json);
      if (envelope !== null && envelope.formatVersion > FORMAT_VERSION) {
        throw new StorageError(
          'read',
          `${key} has formatVersion ${envelope.formatVersion}, expected ${FORMAT_VERSION}`,
        );
      }
      const result = envelope && v.safeParse(schema, envelope.value);
      if (result?.success) {
        values.push(result.output);
      } else {
        corruptKeys.push(key);
      }
    }
    return { values, corruptKeys };
  }

  /** Resolves to those `keys` that are present, each with its unparsed text. */
  readRawEntries(keys: readonly string[]): Promise<[key: string, text: string][]> {
    return this.runOperation('read', async () => {
      const entries = keys.length === 0 ? [] : await this.storage.multiGet(this.addPrefix(keys));
      return entries.flatMap(([key, text]): [string, string][] =>
        text === null ? [] : [[key.slice(this.keyPrefix.length), text]],
      );
    });
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  writeValues(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    return this.writeRawEntries(
      entries.map(([key, value]) => [
        key,
        JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
      ]),
    );
  }

  /** Copies the text of each key to `targetPrefix` + key, and then removes the originals. */
  async moveValues(keys: readonly string[], targetPrefix: string): Promise<void> {
    const entries = await this.readRawEntries(keys);
    await this.writeRawEntries(entries.map(([key, text]) => [targetPrefix + key, text]));
    await this.removeValues(keys);
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      await this.runOperation('write', () => this.storage.multiRemove(this.addPrefix(keys)));
    }
  }

  /** Makes every later operation fail, so that a late response cannot write after sign-out. */
  close(): void {
    this.isClosed = true;
  }

  private async writeRawEntries(entries: readonly [key: string, text: string][]): Promise<void> {
    // AsyncStorage rejects an empty list.
    if (entries.length > 0) {
      await this.runOperation('write', () =>
        this.storage.multiSet(entries.map(([key, text]) => [this.keyPrefix + key, text])),
      );
    }
  }

  private addPrefix(keys: readonly string[]): string[] {
    return keys.map((key) => this.keyPrefix + key);
  }

  private async runOperation<Result>(
    operation: 'read' | 'write',
    task: () => Promise<Result>,
  ): Promise<Result> {
    if (this.isClosed) {
      throw new StorageError(operation, `the storage for ${this.keyPrefix} is closed`);
    }
    try {
      return await task();
    } catch (error) {
      throw new StorageError(operation, error);
    }
  }
}
