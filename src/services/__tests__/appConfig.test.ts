import { readAppConfig } from '../appConfig';

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.knurl.test';
  process.env.EXPO_PUBLIC_OIDC_ISSUER = 'https://login.knurl.test';
  process.env.EXPO_PUBLIC_OIDC_CLIENT_ID = 'knurl';
});

test('the settings come from the environment', () => {
  expect(readAppConfig()).toEqual({
    apiUrl: 'https://api.knurl.test',
    oidcIssuer: 'https://login.knurl.test',
    oidcClientId: 'knurl',
  });
});

test.each([
  ['EXPO_PUBLIC_API_URL', 'api.knurl.test'],
  ['EXPO_PUBLIC_OIDC_ISSUER', ''],
  ['EXPO_PUBLIC_OIDC_CLIENT_ID', ''],
])('the error for %s=%s names the variable', (name, value) => {
  Object.assign(process.env, { [name]: value });

  expect(readAppConfig).toThrow(name);
});
