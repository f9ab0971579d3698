import { waitFor } from '@testing-library/react-native';

import { deviceHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  selectionAsync: () => Promise.reject(new Error('Haptics are unavailable')),
}));

test('a device without haptics causes a warning and no unhandled rejection', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();

  deviceHaptics.playSelection();

  await waitFor(() =>
    expect(logWarning).toHaveBeenCalledWith('Haptic feedback failed', expect.any(Error)),
  );
});
