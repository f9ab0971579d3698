import { createRef } from 'react';
import { captureRef } from 'react-native-view-shot';

import { deviceViewCapture } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('capturePng converts the path that iOS returns to a URI', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/ReactNative/1.png');

  expect(await deviceViewCapture.capturePng(createRef())).toBe('file:///tmp/ReactNative/1.png');
});

test('capturePng keeps the URI that Android returns', async () => {
  jest.mocked(captureRef).mockResolvedValue('file:///cache/1.png');

  expect(await deviceViewCapture.capturePng(createRef())).toBe('file:///cache/1.png');
});
