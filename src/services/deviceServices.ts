import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { Platform } from 'react-native';
import { v7 as generateUuidV7 } from 'uuid';

import { watchConnectivityModule } from '../../modules/watch-connectivity';
import type { AppConfig } from './appConfig';
import type { AppServices } from './AppServices';
import { deviceAppState } from './appState';
import { AndroidDateTimePicker, IosDateTimePicker } from './DeviceDateTimePicker';
import { deviceDocuments } from './documents';
import { deviceHaptics } from './haptics';
import { deviceImageCache } from './imageCache';
import { deviceImageEncoder } from './imageEncoder';
import { deviceKeepAwake } from './keepAwake';
import { deviceLinks } from './links';
import { deviceMediaFiles } from './mediaFiles';
import { deviceMediaPicker } from './mediaPicker';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPushService } from './push';
import { deviceSharing } from './sharing';
import { createOidcSignInService } from './signIn';
import { secureTokenStorage } from './tokenStorage';
import { deviceViewCapture } from './viewCapture';
import { createWatchService } from './watch';

export function createDeviceServices(config: AppConfig): AppServices {
  const network = createNetworkService(`${config.apiUrl}/health`);
  return {
    apiUrl: config.apiUrl,
    sendRequest: (request, signal) => fetch(request, { signal }),
    generateId: () => generateUuidV7({ random: getRandomBytes(16) }),
    getCurrentTime: () => new Date(),
    appState: deviceAppState,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    documents: deviceDocuments,
    haptics: deviceHaptics,
    imageCache: deviceImageCache,
    imageEncoder: deviceImageEncoder,
    keepAwake: deviceKeepAwake,
    links: deviceLinks,
    mediaFiles: deviceMediaFiles,
    mediaPicker: deviceMediaPicker,
    network,
    notifications: createNotificationService(),
    push: createPushService({ apiUrl: config.apiUrl, appState: deviceAppState, network }),
    sharing: deviceSharing,
    signIn: createOidcSignInService(config.oidcIssuer, config.oidcClientId),
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    viewCapture: deviceViewCapture,
    watch: watchConnectivityModule && createWatchService(watchConnectivityModule),
  };
}
