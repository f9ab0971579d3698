import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { createSnapshotSender } from '../sendSnapshots';

/** Clears the watch while no user is signed in. It acknowledges nothing, so queued sets are kept. */
export function useWatchSignOut(isSignedOut: boolean): void {
  const { watch, generateId } = useServices();

  useEffect(() => {
    if (!isSignedOut || watch === null) return undefined;

    const sendSnapshot = createSnapshotSender(watch, generateId());
    function clearWatch(): void {
      sendSnapshot(null).catch((error: unknown) =>
        console.warn('Sending the signed-out snapshot failed', error),
      );
    }
    clearWatch();
    return watch.onMessage(clearWatch);
  }, [isSignedOut, watch, generateId]);
}
