import type { AppServices } from '../../src/services/AppServices';
import { fakeHaptics } from '../fakes/fakeHaptics';
import { FakeKeepAwakeService } from '../fakes/FakeKeepAwakeService';
import { FakeNotificationService } from '../fakes/FakeNotificationService';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDocuments } from './browserDocuments';
import { browserLinks } from './browserLinks';
import { browserSharing } from './browserSharing';
import { browserStorage } from './browserStorage';
import { browserTokenStorage } from './browserTokenStorage';

/** Returns stand-ins for the device services that a browser lacks. */
export function createBrowserServices(): Partial<AppServices> {
  return {
    DateTimePicker: BrowserDateTimePicker,
    documents: browserDocuments,
    haptics: fakeHaptics,
    keepAwake: new FakeKeepAwakeService(),
    links: browserLinks,
    notifications: new FakeNotificationService(),
    sharing: browserSharing,
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
  };
}
