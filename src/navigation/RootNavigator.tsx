import {
  createNavigationContainerRef,
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { selectAccount } from '../features/account/accountSlice';
import { ProfileSetupScreen } from '../features/account/screens/ProfileSetupScreen';
import { OrphanedSetsOffer } from '../features/watch/components/OrphanedSetsOffer';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme';
import { dataScreens } from './dataRoutes';
import { mediaScreens } from './mediaRoutes';
import { PendingLinkOpener } from './PendingLink';
import { postScreens } from './postRoutes';
import { profileScreens } from './profileRoutes';
import { progressScreens } from './progressRoutes';
import { RootStack } from './RootStack';
import { safetyScreens } from './safetyRoutes';
import { sessionScreens } from './sessionRoutes';
import { settingsScreens } from './settingsRoutes';
import { TabNavigator } from './TabNavigator';
import { timelineScreens } from './timelineRoutes';
import { trainerScreens } from './trainerRoutes';
import { workoutScreens } from './workoutRoutes';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.destructive,
  },
};

/** Gives an entry point access to navigation from outside the component tree. */
export const navigationRef = createNavigationContainerRef();

interface RootNavigatorProps {
  initialState?: InitialState;
}

export function RootNavigator({ initialState }: RootNavigatorProps): ReactElement {
  const hasProfile = useAppSelector((state) => selectAccount(state).handle !== null);
  if (!hasProfile) {
    return <ProfileSetupScreen />;
  }

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} initialState={initialState}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {dataScreens}
        {mediaScreens}
        {postScreens}
        {profileScreens}
        {progressScreens}
        {safetyScreens}
        {sessionScreens}
        {settingsScreens}
        {timelineScreens}
        {trainerScreens}
        {workoutScreens}
      </RootStack.Navigator>
      <PendingLinkOpener />
      <OrphanedSetsOffer />
    </NavigationContainer>
  );
}
