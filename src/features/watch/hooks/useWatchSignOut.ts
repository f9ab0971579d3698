import { useEffect, useRef } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../account/accountSlice';
import type { useAuthentication } from '../../auth/hooks/useAuthentication';
import { createSnapshotSender } from '../sendSnapshots';

type AuthenticationState = ReturnType<typeof useAuthentication>['state'];

/** Clears the watch while no user is signed in. Queued sets stay, unless the account was deleted. */
export function useWatchSignOut(state: AuthenticationState): void {
  const { watch, generateId } = useServices();
  const lastUserIdRef = useRef<string>(null);

  useEffect(() => {
    if (state.status === 'signed_in') lastUserIdRef.current = selectUserId(state.store.getState());
    if (state.status !== 'signed_out' || watch === null) return undefined;

    const deletedUserId = state.reason === 'account_deleted' ? lastUserIdRef.current : null;
    // The next user can be rejected as deleted before their store opens.
    lastUserIdRef.current = null;
    const sendSnapshot = createSnapshotSender(watch, generateId());
    function clearWatch(): void {
      sendSnapshot({ user: null, deletedUserId }).catch((error: unknown) =>
        console.warn('Sending the signed-out snapshot failed', error),
      );
    }
    clearWatch();
    return watch.onMessage(clearWatch);
  }, [state, watch, generateId]);
}
