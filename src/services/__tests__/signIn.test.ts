import { exchangeCodeAsync, type TokenResponse } from 'expo-auth-session';

import { createOidcSignInService } from '../signIn';

const mockPromptAsync = jest.fn();

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ promptAsync: mockPromptAsync, codeVerifier: 'verifier' })),
  Prompt: { Login: 'login' },
  exchangeCodeAsync: jest.fn(),
  fetchDiscoveryAsync: async () => ({}),
  makeRedirectUri: ({ native }: { native: string }) => native,
}));

const signIn = createOidcSignInService('https://id.knurl.test', 'knurl-app');

beforeEach(() => {
  mockPromptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as TokenResponse);
});

test('a completed flow resolves to the ID token', async () => {
  expect(await signIn.requestIdToken()).toBe('id-token');
});

test('the code is exchanged with the PKCE verifier', async () => {
  await signIn.requestIdToken();

  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toEqual({
    clientId: 'knurl-app',
    redirectUri: 'knurl://sign-in',
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

test.each(['cancel', 'dismiss'])('a %s result resolves to null', async (type) => {
  mockPromptAsync.mockResolvedValue({ type });

  expect(await signIn.requestIdToken()).toBeNull();
});

test('a refusal by the provider rejects', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'error', error: new Error('access_denied') });

  await expect(signIn.requestIdToken()).rejects.toThrow(
    'Authorization at https://id.knurl.test failed',
  );
});
