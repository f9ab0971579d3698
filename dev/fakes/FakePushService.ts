import type { PushMessage } from '../../src/api/generated';
import type { PushService } from '../../src/services/push';

export class FakePushService implements PushService {
  registration: { accessToken: string; onUnauthorized: () => void } | null = null;
  private readonly listeners = new Set<(message: PushMessage) => void>();

  register(accessToken: string, onUnauthorized: () => void): () => void {
    this.registration = { accessToken, onUnauthorized };
    return () => {
      this.registration = null;
    };
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  sendMessage(message: PushMessage): void {
    this.listeners.forEach((listener) => listener(message));
  }

  revokeToken(): void {
    this.registration?.onUnauthorized();
  }
}
