import type { WatchConnectivityModule } from '../../modules/watch-connectivity';

/** Carries JSON messages to and from the watch. A message can be lost, repeated or delayed. */
export interface WatchService {
  /** Replaces any snapshot that is not yet delivered. Has no effect without a paired watch. */
  sendSnapshot(json: string): Promise<void>;
  /** Returns an unsubscribe function. */
  onMessage(listener: (json: string) => void): () => void;
}

export function createWatchService(nativeModule: WatchConnectivityModule): WatchService {
  return {
    sendSnapshot: (json) => nativeModule.sendSnapshot(json),
    onMessage(listener) {
      const subscription = nativeModule.addListener('onWatchMessage', ({ json }) => listener(json));
      return () => subscription.remove();
    },
  };
}
