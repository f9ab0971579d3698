import { AppState } from 'react-native';

export interface AppStateService {
  /** Calls `listener` whenever the app returns to the foreground. Returns an unsubscribe function. */
  onForeground(listener: () => void): () => void;
}

export const deviceAppState: AppStateService = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
