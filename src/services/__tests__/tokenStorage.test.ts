import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from '../tokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('the token is stored so that it is readable while the phone is locked', async () => {
  await secureTokenStorage.writeToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accessToken', 'token', {
    keychainAccessible: 1,
  });
});

test('a keychain error rejects instead of reporting no token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Interaction is not allowed'));

  await expect(secureTokenStorage.readToken()).rejects.toThrow('Interaction is not allowed');
});
