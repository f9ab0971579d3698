import type { ComponentType } from 'react';

import type { AppStateService } from './appState';
import type { DateTimePickerProps } from './DeviceDateTimePicker';
import type { DocumentService } from './documents';
import type { HapticsService } from './haptics';
import type { ImageCache } from './imageCache';
import type { ImageEncoder } from './imageEncoder';
import type { KeepAwakeService } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkService } from './links';
import type { MediaFileService } from './mediaFiles';
import type { MediaPickerService } from './mediaPicker';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { PushService } from './push';
import type { SharingService } from './sharing';
import type { SignInService } from './signIn';
import type { TokenStorage } from './tokenStorage';
import type { ViewCaptureService } from './viewCapture';
import type { WatchService } from './watch';

/** The platform capabilities that an entry point passes to the app. */
export interface AppServices {
  apiUrl: string;
  sendRequest: (request: Request, signal: AbortSignal) => Promise<Response>;
  /** Returns a UUID version 7, so that ids sort by creation time. */
  generateId: () => string;
  getCurrentTime: () => Date;
  appState: AppStateService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documents: DocumentService;
  haptics: HapticsService;
  imageCache: ImageCache;
  imageEncoder: ImageEncoder;
  keepAwake: KeepAwakeService;
  links: LinkService;
  mediaFiles: MediaFileService;
  mediaPicker: MediaPickerService;
  network: NetworkService;
  notifications: NotificationService;
  push: PushService;
  sharing: SharingService;
  signIn: SignInService;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  viewCapture: ViewCaptureService;
  /** Null on a platform that has no watch app. */
  watch: WatchService | null;
}
