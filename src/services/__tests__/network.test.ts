import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkService } from '../network';

const HEALTH_URL = 'https://api.knurl.test/health';

test('reachability is checked against the health route', () => {
  createNetworkService(HEALTH_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.knurl.test/health' }),
  );
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'isConnected $isConnected and isInternetReachable $isInternetReachable give isOnline $expected',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createNetworkService(HEALTH_URL).onConnectivityChange(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);
