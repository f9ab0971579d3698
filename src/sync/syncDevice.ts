import * as v from 'valibot';

import type { AppThunk } from '../store/types';
import { DEVICE_KEY } from './storageKeys';

const syncDeviceSchema = v.object({ deviceId: v.string(), lastMutationId: v.number() });

type SyncDevice = v.InferOutput<typeof syncDeviceSchema>;

/** Rejects if the stored device is unreadable, which would otherwise fail every later save. */
export function verifySyncDevice(): AppThunk {
  return async (_dispatch, _getState, { userStorage }) => {
    await userStorage.readValue(DEVICE_KEY, syncDeviceSchema);
  };
}

/** Returns a mutation id above all earlier ones of this device. The caller holds `recordMutex`. */
export function allocateMutationId(): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { services, userStorage }) => {
    const device = await dispatch(readOrCreateDevice());
    // The clock keeps ids rising if a backup restores an older counter, and the counter keeps
    // them rising if the clock is set back. The server ignores an id that it has passed.
    const mutationId = Math.max(device.lastMutationId + 1, services.getCurrentTime().getTime());
    await userStorage.writeValue(DEVICE_KEY, { ...device, lastMutationId: mutationId });
    return mutationId;
  };
}

/** Returns the device id under which to push mutations with ids up to `maxMutationId`. */
export function getPushDeviceId(maxMutationId: number): AppThunk<Promise<string>> {
  return (dispatch, _getState, { recordMutex, userStorage }) =>
    recordMutex.runExclusive(async () => {
      const device = await dispatch(readOrCreateDevice());
      // Pending records are ahead of the counter if the device that queued them was quarantined.
      if (device.lastMutationId < maxMutationId) {
        await userStorage.writeValue(DEVICE_KEY, { ...device, lastMutationId: maxMutationId });
      }
      return device.deviceId;
    });
}

/** Does not store a device that it creates. */
function readOrCreateDevice(): AppThunk<Promise<SyncDevice>> {
  return async (_dispatch, _getState, { services, userStorage }) => {
    const device = await userStorage.readValue(DEVICE_KEY, syncDeviceSchema);
    return device ?? { deviceId: services.generateId(), lastMutationId: 0 };
  };
}
