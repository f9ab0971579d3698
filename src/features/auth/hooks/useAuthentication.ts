import { useCallback, useEffect, useState } from 'react';

import type { AppServices } from '../../../services/AppServices';
import { useServices } from '../../../services/ServicesContext';
import { openUserStore, type UserStore } from '../../../store/userStore';
import { clearCredentials, restoreCredentials, type SignOutReason } from '../credentials';

type AuthenticationState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signed_out'; reason: SignOutReason | null }
  | { status: 'signed_in'; store: UserStore };

interface Authentication {
  state: AuthenticationState;
  /** Reads the stored credentials again, after a sign-in or a failure. */
  reloadState: () => void;
}

/** Opens the store of the signed-in user, and closes it on sign-out. */
export function useAuthentication(): Authentication {
  const services = useServices();
  const [state, setState] = useState<AuthenticationState>({ status: 'loading' });
  // Each new request object restarts the effect, which discards the previous request's result.
  const [request, setRequest] = useState<{ signOutReason: SignOutReason | null }>({
    signOutReason: null,
  });

  const restartLoading = useCallback((signOutReason: SignOutReason | null) => {
    setState({ status: 'loading' });
    setRequest({ signOutReason });
  }, []);

  useEffect(() => {
    let isCurrent = true;
    const loading = loadState(services, request.signOutReason, restartLoading).then((loaded) => {
      const store = loaded.status === 'signed_in' ? loaded.store : null;
      if (isCurrent) {
        setState(loaded);
        store?.startBackgroundTasks();
      }
      return store;
    });
    return () => {
      isCurrent = false;
      void loading.then((store) => store?.close());
    };
  }, [services, request, restartLoading]);

  return {
    state,
    // A sign-out that failed is repeated.
    reloadState: () => restartLoading(state.status === 'failed' ? request.signOutReason : null),
  };
}

async function loadState(
  services: AppServices,
  signOutReason: SignOutReason | null,
  onSignOut: (reason: SignOutReason) => void,
): Promise<AuthenticationState> {
  try {
    if (signOutReason !== null) {
      await clearCredentials(services, signOutReason);
    }
    const credentials = await restoreCredentials(services);
    if (credentials === null) {
      return { status: 'signed_out', reason: signOutReason };
    }
    return { status: 'signed_in', store: await openUserStore(services, credentials, onSignOut) };
  } catch (error) {
    return { status: 'failed', error };
  }
}
