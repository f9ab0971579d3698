import { deviceMediaPicker, type MediaPickerService } from '../../src/services/mediaPicker';
import { MEDIA_PERMISSION_DENIED_KEY } from './mediaPermission';

/** Opens a file chooser for both sources. Opening the system settings grants the permission. */
export const browserMediaPicker: MediaPickerService = {
  ...deviceMediaPicker,

  requestPermission: async () => localStorage.getItem(MEDIA_PERMISSION_DENIED_KEY) === null,

  async pickFiles(options) {
    const files = await deviceMediaPicker.pickFiles(options);
    // In a browser, expo-image-picker reports seconds instead of milliseconds.
    return files.map((file) =>
      file.kind === 'video' && file.durationSec !== null
        ? { ...file, durationSec: file.durationSec * 1000 }
        : file,
    );
  },

  openSystemSettings: async () => localStorage.removeItem(MEDIA_PERMISSION_DENIED_KEY),
};
