import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import { AppProviders } from './AppProviders';
import { OverlayProvider } from './components/OverlayProvider';
import { useAuthentication } from './features/auth/hooks/useAuthentication';
import {
  LaunchCorruptDataScreen,
  LaunchErrorScreen,
  LaunchScreen,
} from './features/auth/screens/LaunchScreen';
import { SignInScreen } from './features/auth/screens/SignInScreen';
import { useWatchSignOut } from './features/watch/hooks/useWatchSignOut';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/AppServices';
import { CorruptValueError } from './services/scopedStorage';
import { fontAssets } from './theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <LaunchErrorScreen error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  );
}

function AppContent(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { state, reloadState, reloadWithQuarantine } = useAuthentication();
  useWatchSignOut(state);
  // LaunchScreen continues the native splash screen.
  useEffect(() => SplashScreen.hide(), []);

  if (state.status === 'loading' || (!areFontsLoaded && fontError === null)) {
    return <LaunchScreen />;
  }
  if (state.status === 'failed' && state.error instanceof CorruptValueError) {
    return <LaunchCorruptDataScreen onQuarantine={reloadWithQuarantine} onRetry={reloadState} />;
  }
  if (state.status === 'failed') {
    return <LaunchErrorScreen error={state.error} onRetry={reloadState} />;
  }
  if (state.status === 'signed_out') {
    return (
      <OverlayProvider>
        <SignInScreen signOutReason={state.reason} onSignedIn={reloadState} />
      </OverlayProvider>
    );
  }
  return (
    <Provider store={state.store}>
      <OverlayProvider>
        <RootNavigator />
      </OverlayProvider>
    </Provider>
  );
}
