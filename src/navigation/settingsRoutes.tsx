import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { SyncStatusScreen } from '../features/syncStatus/screens/SyncStatusScreen';
import { RootStack } from './RootStack';

export type SettingsRoutes = {
  Settings: undefined;
  SyncStatus: undefined;
};

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </RootStack.Group>
);
