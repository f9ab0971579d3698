import type { AppServices } from '../../src/services/AppServices';
import { fakeHaptics } from '../fakes/fakeHaptics';
import { browserTokenStorage } from './browserTokenStorage';

/** Returns stand-ins for the device services that a browser lacks. */
export function createBrowserServices(): Partial<AppServices> {
  return {
    haptics: fakeHaptics,
    tokenStorage: browserTokenStorage,
  };
}
