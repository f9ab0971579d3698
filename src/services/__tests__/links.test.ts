import { Linking } from 'react-native';

import { deviceLinks } from '../links';

test('passes the URL of a url event to the listener', () => {
  const listener = jest.fn();
  deviceLinks.onUrl(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: 'knurl://post/1' });

  expect(listener.mock.calls).toEqual([['knurl://post/1']]);
});
