import type { ReportSubject } from '../features/safety/reportSubject';
import { BlockedUsersScreen } from '../features/safety/screens/BlockedUsersScreen';
import { ReportScreen } from '../features/safety/screens/ReportScreen';
import { RootStack } from './RootStack';

export type SafetyRoutes = {
  BlockedUsers: undefined;
  Report: ReportSubject;
};

export const safetyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <RootStack.Screen
      name="Report"
      component={ReportScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
  </RootStack.Group>
);
