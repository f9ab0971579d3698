import { useCallback, useEffect, useState } from 'react';

import type { AppServices } from '../../../services/AppServices';
import { useServices } from '../../../services/ServicesContext';
import { openUserStore, type UserStore } from '../../../store/userStore';
import { runWithQuarantine } from '../../../sync/quarantine';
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
  /** Like `reloadState`, but quarantines each corrupt value that the launch reads. */
  reloadWithQuarantine: () => void;
}

interface LoadRequest {
  signOutReason: SignOutReason | null;
  shouldQuarantine?: boolean;
}

/** Opens the store of the signed-in user, and closes it on sign-out. */
export function useAuthentication(): Authentication {
  const services = useServices();
  const [state, setState] = useState<AuthenticationState>({ status: 'loading' });
  // Each new request object restarts the effect, which discards the previous request's result.
  const [request, setRequest] = useState<LoadRequest>({ signOutReason: null });

  const restartLoading = useCallback((nextRequest: LoadRequest) => {
    setState({ status: 'loading' });
    setRequest(nextRequest);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    const handleSignOut = (signOutReason: SignOutReason): void => restartLoading({ signOutReason });
    const loading = loadState(services, request, handleSignOut).then((loaded) => {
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

  // A sign-out that failed is repeated.
  const signOutReason = state.status === 'failed' ? request.signOutReason : null;
  return {
    state,
    reloadState: () => restartLoading({ signOutReason }),
    reloadWithQuarantine: () => restartLoading({ signOutReason, shouldQuarantine: true }),
  };
}

async function loadState(
  services: AppServices,
  { signOutReason, shouldQuarantine }: LoadRequest,
  onSignOut: (reason: SignOutReason) => void,
): Promise<AuthenticationState> {
  async function readState(): Promise<AuthenticationState> {
    if (signOutReason !== null) {
      await clearCredentials(services, signOutReason);
    }
    const credentials = await restoreCredentials(services);
    if (credentials === null) {
      return { status: 'signed_out', reason: signOutReason };
    }
    return { status: 'signed_in', store: await openUserStore(services, credentials, onSignOut) };
  }

  try {
    return await (shouldQuarantine ? runWithQuarantine(services, readState) : readState());
  } catch (error) {
    return { status: 'failed', error };
  }
}
