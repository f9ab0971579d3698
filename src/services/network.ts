import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` with the current state and each change. Returns an unsubscribe function. */
  onConnectivityChange(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkService(healthUrl: string): NetworkService {
  // NetInfo's default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });

  return {
    onConnectivityChange: (listener) =>
      // A null value means unknown, in which case the app tries the request.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
