import { DeleteAccountScreen } from '../features/accountDeletion/screens/DeleteAccountScreen';
import { ExportScreen } from '../features/export/screens/ExportScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { RootStack } from './RootStack';

export type DataRoutes = {
  Import: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export const dataScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Import" component={ImportScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
