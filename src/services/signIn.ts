import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';

export interface SignInService {
  /** Resolves to an OpenID Connect ID token, or to null if the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Signs in with the authorization code flow and PKCE, in the system browser. */
export function createOidcSignInService(issuer: string, clientId: string): SignInService {
  return {
    async requestIdToken() {
      const discovery = await fetchDiscoveryAsync(issuer);
      const redirectUri = makeRedirectUri({ native: 'knurl://sign-in' });
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        // Without a prompt, the provider's cookie would sign the previous user in again.
        prompt: Prompt.Login,
      });

      const result = await request.promptAsync(discovery);
      if (result.type === 'error') {
        throw new Error(`Authorization at ${issuer} failed`, { cause: result.error });
      }
      if (result.type !== 'success') {
        return null;
      }
      if (result.params.code === undefined || request.codeVerifier === undefined) {
        throw new Error(`Authorization at ${issuer} produced no code or code verifier`);
      }

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code,
          extraParams: { code_verifier: request.codeVerifier },
        },
        discovery,
      );
      if (idToken === undefined) {
        throw new Error(`The token response of ${issuer} has no id_token`);
      }
      return idToken;
    },
  };
}
