import type { AppStateService } from '../../src/services/appState';

export class FakeAppStateService implements AppStateService {
  private readonly listeners = new Set<() => void>();

  onForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  enterForeground(): void {
    this.listeners.forEach((listener) => listener());
  }
}
