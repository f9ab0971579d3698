import { Linking } from 'react-native';

/** The URLs with which the system opens the app. */
export interface LinkService {
  /** Resolves to the URL that launched the app, or to null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each URL opened after launch. Returns an unsubscribe function. */
  onUrl(listener: (url: string) => void): () => void;
}

export const deviceLinks: LinkService = {
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
