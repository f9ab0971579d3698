import { v7 as generateUuidV7 } from 'uuid';

import type { AppServices } from '../../src/services/AppServices';
import { FakeApi } from './api/FakeApi';
import { FakeAppStateService } from './FakeAppStateService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDocumentService } from './FakeDocumentService';
import { fakeHaptics } from './fakeHaptics';
import { FakeImageCache } from './FakeImageCache';
import { FakeKeepAwakeService } from './FakeKeepAwakeService';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLinkService } from './FakeLinkService';
import { FakeMediaFiles } from './FakeMediaFiles';
import { FakeMediaPicker } from './FakeMediaPicker';
import { FakeNetworkService } from './FakeNetworkService';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePushService } from './FakePushService';
import { FakeSharingService } from './FakeSharingService';
import { FakeTokenStorage } from './FakeTokenStorage';

export interface FakeServices extends AppServices {
  api: FakeApi;
  appState: FakeAppStateService;
  documents: FakeDocumentService;
  imageCache: FakeImageCache;
  keepAwake: FakeKeepAwakeService;
  links: FakeLinkService;
  mediaFiles: FakeMediaFiles;
  mediaPicker: FakeMediaPicker;
  network: FakeNetworkService;
  notifications: FakeNotificationService;
  push: FakePushService;
  sharing: FakeSharingService;
  storage: FakeKeyValueStorage;
  tokenStorage: FakeTokenStorage;
}

/** Returns the services of one device, all in memory. Devices that share `api` share a user. */
export function createFakeServices(api: FakeApi = new FakeApi()): FakeServices {
  const network = new FakeNetworkService();
  return {
    api,
    apiUrl: 'http://api.knurl.test',
    async sendRequest(request) {
      if (!network.isOnline) {
        throw new TypeError('Network request failed');
      }
      return api.handleRequest(request);
    },
    generateId: () => generateUuidV7(),
    getCurrentTime: () => new Date(),
    appState: new FakeAppStateService(),
    DateTimePicker: FakeDateTimePicker,
    documents: new FakeDocumentService(),
    haptics: { ...fakeHaptics },
    imageCache: new FakeImageCache(),
    imageEncoder: { encodeJpeg: async (uri, maxSidePixels) => `${uri}.${maxSidePixels}.jpg` },
    keepAwake: new FakeKeepAwakeService(),
    links: new FakeLinkService(),
    mediaFiles: new FakeMediaFiles(),
    mediaPicker: new FakeMediaPicker(),
    network,
    notifications: new FakeNotificationService(),
    push: new FakePushService(),
    sharing: new FakeSharingService(),
    signIn: { requestIdToken: async () => 'fake-id-token' },
    storage: new FakeKeyValueStorage(),
    tokenStorage: new FakeTokenStorage(),
    viewCapture: { capturePng: async () => 'file:///cache/capture.png' },
    watch: null,
  };
}
