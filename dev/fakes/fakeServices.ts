import { v7 as generateUuidV7 } from 'uuid';

import type { AppServices } from '../../src/services/AppServices';
import { FakeApi } from './api/FakeApi';
import { FakeAppStateService } from './FakeAppStateService';
import { fakeHaptics } from './fakeHaptics';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeNetworkService } from './FakeNetworkService';
import { FakeTokenStorage } from './FakeTokenStorage';

export interface FakeServices extends AppServices {
  api: FakeApi;
  appState: FakeAppStateService;
  network: FakeNetworkService;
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
    haptics: { ...fakeHaptics },
    network,
    signIn: { requestIdToken: async () => 'fake-id-token' },
    storage: new FakeKeyValueStorage(),
    tokenStorage: new FakeTokenStorage(),
  };
}
