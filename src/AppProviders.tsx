import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PendingLinkProvider } from './navigation/PendingLink';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { colors } from './theme';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

/** The providers that do not depend on the signed-in user. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PendingLinkProvider>{children}</PendingLinkProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
