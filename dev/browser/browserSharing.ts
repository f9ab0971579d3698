import type { SharingService } from '../../src/services/sharing';

function downloadFile(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A test observes it with `page.waitForEvent('download')`. */
export const browserSharing: SharingService = {
  shareText: async (text) =>
    downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'knurl.txt'),
  shareFile: async ({ uri, mimeType }) => downloadFile(uri, `knurl.${mimeType.split('/')[1]}`),
};
