import type { TokenStorage } from '../../src/services/tokenStorage';

export class FakeTokenStorage implements TokenStorage {
  accessToken: string | null = null;

  async readToken(): Promise<string | null> {
    return this.accessToken;
  }

  async writeToken(accessToken: string): Promise<void> {
    this.accessToken = accessToken;
  }

  async deleteToken(): Promise<void> {
    this.accessToken = null;
  }
}
