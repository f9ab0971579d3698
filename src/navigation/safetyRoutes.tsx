import { BlockedUsersScreen } from '../features/safety/screens/BlockedUsersScreen';
import { RootStack } from './RootStack';

export type SafetyRoutes = {
  BlockedUsers: undefined;
};

export const safetyScreens = (
  <RootStack.Group>
    <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </RootStack.Group>
);
