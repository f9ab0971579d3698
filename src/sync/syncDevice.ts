import * as v from 'valibot';

import type { AppThunk } from '../store/types';
import { DEVICE_KEY } from './storageKeys';

const syncDeviceSchema = v.object({ deviceId: v.string(), lastMutationId: v.number() });

/** Returns a mutation id above all earlier ones of this device. The caller holds `recordMutex`. */
export function allocateMutationId(): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { services, userStorage }) => {
    const device = await userStorage.readValue(DEVICE_KEY, syncDeviceSchema);
    // The clock keeps ids rising if a backup restores an older counter, and the counter keeps
    // them rising if the clock is set back. The server ignores an id that it has passed.
    const mutationId = Math.max(
      (device?.lastMutationId ?? 0) + 1,
      services.getCurrentTime().getTime(),
    );
    await userStorage.writeValue(DEVICE_KEY, {
      deviceId: device?.deviceId ?? services.generateId(),
      lastMutationId: mutationId,
    });
    return mutationId;
  };
}

/** The id exists from the first local edit on. */
export function readDeviceId(): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { userStorage }) => {
    const device = await userStorage.readValue(DEVICE_KEY, syncDeviceSchema);
    if (device === null) {
      throw new Error(`Local storage has pending records but no ${DEVICE_KEY} key`);
    }
    return device.deviceId;
  };
}
