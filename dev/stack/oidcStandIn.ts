import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import { executeStatement } from './database';
import { startHttpServer, type RunningService } from './listeners';
import { getServiceUrl, type StackSettings } from './settings';

/** The stand-in has no login page, so the authorization code flow signs in this subject. */
const CODE_FLOW_SUBJECT = 'sam';
const EMAIL_DOMAIN = 'example.com';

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

/**
 * Assigns the stand-in's accounts to its current URL. The server identifies a user by issuer and
 * subject, so a change of DEV_HOST or DEV_BASE_PORT would otherwise give each login a new account.
 */
export async function updateStandInAccounts(settings: StackSettings): Promise<void> {
  await executeStatement(
    settings.databaseUrl,
    `UPDATE users SET oidc_issuer = $1
     WHERE oidc_issuer <> $1 AND oidc_issuer LIKE 'http://%' AND verified_email LIKE $2`,
    [getServiceUrl(settings, 'oidc'), `%@${EMAIL_DOMAIN}`],
  );
}

function addIdentityClaims(token: MutableToken, request: TokenRequestIncomingMessage): void {
  const { username } = request.body;
  const subject = typeof username === 'string' ? username : CODE_FLOW_SUBJECT;
  token.payload.sub = subject;
  token.payload.email = `${subject.replace(/[^\w-]/g, '_')}@${EMAIL_DOMAIN}`;
  token.payload.email_verified = true;
}
