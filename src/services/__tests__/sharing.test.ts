import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareText passes the text as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await deviceSharing.shareText('K7QM 2XPD');

  expect(share).toHaveBeenCalledWith({ message: 'K7QM 2XPD' });
});

test('shareFile passes the MIME type, which Android needs to list apps', async () => {
  await deviceSharing.shareFile({ uri: 'file:///cache/sessions.csv', mimeType: 'text/csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/sessions.csv', { mimeType: 'text/csv' });
});
