import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

/** Taps `shareButton` and returns the text or file that the app passes to the share sheet. */
export async function captureSharedContent(shareButton: Locator): Promise<Buffer> {
  const [download] = await Promise.all([
    shareButton.page().waitForEvent('download'),
    shareButton.tap(),
  ]);
  return readFile(await download.path());
}
