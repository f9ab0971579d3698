import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

/** No screen uses a native modal presentation, which would cover toasts and dialogs on iOS. */
export const RootStack = createNativeStackNavigator<RootRoutes>();

type RootStackType = typeof RootStack;

// Gives `useNavigation` the types of all routes.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}
