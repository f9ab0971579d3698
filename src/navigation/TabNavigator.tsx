import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { ExploreScreen } from '../features/explore/screens/ExploreScreen';
import { FeedScreen } from '../features/feed/screens/FeedScreen';
import { OwnProfileScreen } from '../features/profile/screens/OwnProfileScreen';
import { ProgressScreen } from '../features/progress/screens/ProgressScreen';
import { ActiveSessionBar } from '../features/sessions/components/ActiveSessionBar';
import { useSyncProblemToast } from '../features/syncStatus/hooks/useSyncProblemToast';
import { LibraryScreen } from '../features/workouts/screens/LibraryScreen';
import { colors, spacing, typography } from '../theme';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 60;

const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Feed: { active: 'home', inactive: 'home-outline' },
  Explore: { active: 'search', inactive: 'search-outline' },
  Library: { active: 'barbell', inactive: 'barbell-outline' },
  Progress: { active: 'stats-chart', inactive: 'stats-chart-outline' },
  Profile: { active: 'person', inactive: 'person-outline' },
};

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  useSyncProblemToast();

  return (
    <Tabs.Navigator
      tabBar={(tabBarProps) => (
        <>
          <ActiveSessionBar />
          <BottomTabBar {...tabBarProps} />
        </>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name].active} />
          ) : (
            <Icon name={TAB_ICONS[route.name].inactive} tone="secondary" />
          ),
      })}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Explore" component={ExploreScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
