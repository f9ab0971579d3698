import * as v from 'valibot';

import type { KeyValueStorage } from './keyValueStorage';

/** The version of every stored value. Raising it requires a migration of the earlier formats. */
const FORMAT_VERSION = 1;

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
  readValues<Value>(keys: readonly string[], schema: v.GenericSchema<Value>): Promise<Value[]> {
    const envelopeSchema = v.object({
      formatVersion: v.literal(FORMAT_VERSION),
      value: v.unknown(),
    });
    return this.runOperation('read', async () => {
      const entries = keys.length === 0 ? [] : await this.storage.multiGet(this.addPrefix(keys));
      return entries.flatMap(([, json]) =>
        json === null ? [] : [v.parse(schema, v.parse(envelopeSchema, JSON.parse(json)).value)],
      );
    });
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  async writeValues(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    // AsyncStorage rejects an empty list.
    if (entries.length === 0) {
      return;
    }
    const serializedEntries = entries.map(([key, value]): [string, string] => [
      this.keyPrefix + key,
      JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
    ]);
    await this.runOperation('write', () => this.storage.multiSet(serializedEntries));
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
