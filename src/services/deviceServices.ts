import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { v7 as generateUuidV7 } from 'uuid';

import type { AppConfig } from './appConfig';
import type { AppServices } from './AppServices';
import { deviceAppState } from './appState';
import { deviceHaptics } from './haptics';
import { createNetworkService } from './network';
import { createOidcSignInService } from './signIn';
import { secureTokenStorage } from './tokenStorage';

export function createDeviceServices(config: AppConfig): AppServices {
  return {
    apiUrl: config.apiUrl,
    sendRequest: (request, signal) => fetch(request, { signal }),
    generateId: () => generateUuidV7({ random: getRandomBytes(16) }),
    getCurrentTime: () => new Date(),
    appState: deviceAppState,
    haptics: deviceHaptics,
    network: createNetworkService(`${config.apiUrl}/health`),
    signIn: createOidcSignInService(config.oidcIssuer, config.oidcClientId),
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
  };
}
