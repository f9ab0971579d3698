import { AppState } from 'react-native';

import { deviceAppState } from '../appState';

test.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('a change to %s calls the foreground listener %i times', (status, expected) => {
  const listener = jest.fn();
  deviceAppState.onForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledTimes(expected);
});
