import type { AppServices } from '../../src/services/AppServices';
import { fakeHaptics } from '../fakes/fakeHaptics';
import { FakeKeepAwakeService } from '../fakes/FakeKeepAwakeService';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocuments } from './browserDocuments';
import { browserImageCache } from './browserImageCache';
import { browserLinks } from './browserLinks';
import { BrowserMediaFiles } from './BrowserMediaFiles';
import { browserMediaPicker } from './browserMediaPicker';
import { browserSharing } from './browserSharing';
import { browserStorage } from './browserStorage';
import { browserTokenStorage } from './browserTokenStorage';

/** Returns stand-ins for the device services that a browser lacks. */
export function createBrowserServices(): Partial<AppServices> {
  return {
    DateTimePicker: BrowserDateTimePicker,
    documents: browserDocuments,
    haptics: fakeHaptics,
    imageCache: browserImageCache,
    keepAwake: new FakeKeepAwakeService(),
    links: browserLinks,
    mediaFiles: new BrowserMediaFiles(),
    mediaPicker: browserMediaPicker,
    notifications: new FakeNotificationService(),
    sharing: browserSharing,
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
  };
}
