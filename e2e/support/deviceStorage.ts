import type { Page } from '@playwright/test';

/** Returns the keys of everything that the app has stored: its token and its local store. */
export function listStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(
    () =>
      new Promise<string[]>((resolve, reject) => {
        // The default database and object store of idb-keyval.
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const database = openRequest.result;
          const request = database.transaction('keyval').objectStore('keyval').getAllKeys();
          request.onerror = () => reject(request.error);
          request.onsuccess = () =>
            resolve([...Object.keys(localStorage), ...request.result.map(String)]);
          database.close();
        };
      }),
  );
}

/** Replaces the text of `key` in the local store. The app reads it at its next launch. */
export function writeStoredText(page: Page, key: string, text: string): Promise<void> {
  return page.evaluate(
    (entry) =>
      new Promise<void>((resolve, reject) => {
        const openRequest = indexedDB.open('keyval-store');
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(entry.text, entry.key);
          transaction.onerror = () => reject(transaction.error);
          transaction.oncomplete = () => resolve();
          openRequest.result.close();
        };
      }),
    { key, text },
  );
}

/** Makes the app wait for ever on each write of a session record after the first `writeCount`. */
export function stallSessionWrites(page: Page, writeCount: number): Promise<void> {
  return page.evaluate((allowedCount) => {
    const { put } = IDBObjectStore.prototype;
    let remainingCount = allowedCount;
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).includes('/records/session/') && --remainingCount < 0) {
        // idb-keyval resolves a write from the handler that it assigns to this property.
        Object.defineProperty(this.transaction, 'oncomplete', { set() {}, configurable: true });
      }
      return put.call(this, value, key);
    };
  }, writeCount);
}
