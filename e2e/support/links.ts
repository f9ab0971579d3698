import type { Page } from '@playwright/test';

import { INITIAL_URL_KEY, OPEN_URL_EVENT } from '../../dev/browser/browserLinks';

/** Opens `url` in the running app, which must have rendered its first screen. */
export async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate(([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })), [
    OPEN_URL_EVENT,
    url,
  ] as const);
}

/** Restarts the app with `url` as its launch URL. */
export async function launchWithLink(page: Page, url: string): Promise<void> {
  // The current launch reads the key before its first screen, and must not consume the URL.
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [
    INITIAL_URL_KEY,
    url,
  ] as const);
  await page.reload();
}
