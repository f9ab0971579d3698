import type { LinkService } from '../../src/services/links';

export class FakeLinkService implements LinkService {
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
