import type { NetworkService } from '../../src/services/network';

export class FakeNetworkService implements NetworkService {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  onConnectivityChange(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
