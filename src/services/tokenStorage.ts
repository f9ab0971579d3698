import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  /** Resolves to null if no token is stored. Rejects if the storage is unreadable. */
  readToken(): Promise<string | null>;
  writeToken(accessToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const ACCESS_TOKEN_KEY = 'accessToken';

// The watch can launch the app while the phone is locked, when the default class is unreadable.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(ACCESS_TOKEN_KEY, OPTIONS),
  writeToken: (accessToken) => SecureStore.setItemAsync(ACCESS_TOKEN_KEY, accessToken, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(ACCESS_TOKEN_KEY, OPTIONS),
};
