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
