import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import { startHttpServer, type RunningService } from './listeners';
import { getServiceUrl, type StackSettings } from './settings';

/** The stand-in has no login page, so the authorization code flow signs in this subject. */
const CODE_FLOW_SUBJECT = 'sam';

/**
 * Starts an OpenID Connect provider that checks no credentials. It supports the authorization code
 * flow with PKCE, and the password grant, whose `username` becomes the subject.
 */
export async function startOidcStandIn(settings: StackSettings): Promise<RunningService> {
  const issuer = new OAuth2Issuer();
  issuer.url = getServiceUrl(settings, 'oidc');
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  service.on(Events.BeforeTokenSigning, addIdentityClaims);
  return startHttpServer(settings, 'oidc', service.requestHandler);
}

function addIdentityClaims(token: MutableToken, request: TokenRequestIncomingMessage): void {
  const { username } = request.body;
  const subject = typeof username === 'string' ? username : CODE_FLOW_SUBJECT;
  token.payload.sub = subject;
  token.payload.email = `${subject.replace(/[^\w-]/g, '_')}@example.com`;
  token.payload.email_verified = true;
}
