import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from '../keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('the wake lock is released with the tag that acquired it', () => {
  const releaseWakeLock = deviceKeepAwake.acquireWakeLock();

  releaseWakeLock();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('knurl');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('knurl');
});
