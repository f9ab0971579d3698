import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}

const WAKE_LOCK_TAG = 'knurl';

function logWakeLockError(error: unknown): void {
  console.warn('Changing the wake lock failed', error);
}

export const deviceKeepAwake: KeepAwakeService = {
  acquireWakeLock() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(logWakeLockError);
    return () => {
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(logWakeLockError);
    };
  },
};
