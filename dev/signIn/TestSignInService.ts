import type { AppConfig } from '../../src/services/appConfig';
import type { SignInService } from '../../src/services/signIn';
import { requestTestIdToken } from './testIdToken';

/** Resolves to the chosen login name, or to null if the developer cancels. */
type LoginPrompt = () => Promise<string | null>;

/** Signs in at the OIDC stand-in with the login that `TestLoginChooser` asks for. */
export class TestSignInService implements SignInService {
  private readonly config: AppConfig;
  private promptForLogin: LoginPrompt | null = null;

  constructor(config: AppConfig) {
    this.config = config;
  }

  setLoginPrompt(prompt: LoginPrompt): void {
    this.promptForLogin = prompt;
  }

  async requestIdToken(): Promise<string | null> {
    const subject = await this.promptForLogin?.();
    if (!subject) {
      return null;
    }
    return requestTestIdToken(this.config.oidcIssuer, this.config.oidcClientId, subject);
  }
}
