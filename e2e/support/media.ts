import type { FileChooser, Locator, Page } from '@playwright/test';

import { MEDIA_PERMISSION_DENIED_KEY } from '../../dev/browser/mediaPermission';
import { renderSquat } from '../../dev/demo/artwork';

interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createImageFile(sizePx: number = 600): ImageFile {
  return { name: 'squat.png', mimeType: 'image/png', buffer: renderSquat('bottom', sizePx) };
}

/** Taps the entry of the open media menu, and answers the file chooser with `files`. */
export async function chooseFiles(
  page: Page,
  menuLabel: 'Choose a photo' | 'Choose a video',
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: menuLabel }).tap(),
  ]);
  await fileChooser.setFiles(files);
}

export function denyMediaPermission(page: Page): Promise<void> {
  return page.evaluate((key) => localStorage.setItem(key, 'true'), MEDIA_PERMISSION_DENIED_KEY);
}

/** Returns the width in pixels of the file that `image` shows, or 0 until it has loaded. */
export function getImageWidth(image: Locator): Promise<number> {
  return image.evaluate((element: HTMLImageElement) => element.naturalWidth);
}
