import type { LocalMediaFile, MediaPickerService } from '../../src/services/mediaPicker';

export class FakeMediaPicker implements MediaPickerService {
  isPermissionGranted = true;
  /** The result of each pick. An empty list simulates a cancellation. */
  pickedFiles: LocalMediaFile[] = [{ kind: 'image', uri: 'file:///cache/photo.heic' }];
  interruptedFiles: LocalMediaFile[] = [];
  hasOpenedSettings = false;

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async pickFiles(): Promise<LocalMediaFile[]> {
    return this.pickedFiles;
  }

  async recoverInterruptedPick(): Promise<LocalMediaFile[]> {
    return this.interruptedFiles.splice(0);
  }

  async openSystemSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
