import type { TokenStorage } from '../../src/services/tokenStorage';

export const ACCESS_TOKEN_KEY = 'knurl.accessToken';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(ACCESS_TOKEN_KEY),
  writeToken: async (accessToken) => localStorage.setItem(ACCESS_TOKEN_KEY, accessToken),
  deleteToken: async () => localStorage.removeItem(ACCESS_TOKEN_KEY),
};
