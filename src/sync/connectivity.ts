import { baseApi } from '../api/baseApi';
import type { BackgroundTask } from '../store/types';
import { appResumed, connectivityChanged, selectIsOnline } from './syncSlice';

/** Tracks connectivity, and refreshes synced and cached data on reconnect and on foreground. */
export function startConnectivityMonitor(): BackgroundTask {
  return (dispatch, getState, { services }) => {
    const removeNetworkListener = services.network.onConnectivityChange((isOnline) => {
      if (isOnline === selectIsOnline(getState())) {
        return;
      }
      dispatch(connectivityChanged(isOnline));
      if (isOnline) {
        dispatch(appResumed());
        dispatch(baseApi.internalActions.onOnline());
      }
    });
    const removeForegroundListener = services.appState.onForeground(() => {
      dispatch(appResumed());
      dispatch(baseApi.internalActions.onFocus());
    });

    return () => {
      removeNetworkListener();
      removeForegroundListener();
    };
  };
}
