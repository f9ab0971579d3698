import type { KeyValueStorage } from '../../src/services/keyValueStorage';

/** Keeps values in memory. As on iOS, a failed write of several keys keeps the earlier ones. */
export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  shouldFailRead: (key: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => {
      if (this.shouldFailRead(key)) {
        throw new Error(`Injected read failure for key ${key}`);
      }
      return [key, this.values.get(key) ?? null];
    });
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) {
      this.checkWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.checkWrite(key);
      this.values.delete(key);
    }
  }

  private checkWrite(key: string): void {
    if (this.shouldFailWrite(key)) {
      throw new Error(`Injected write failure for key ${key}`);
    }
  }
}
