import { SessionEditorScreen } from '../features/sessions/screens/SessionEditorScreen';
import { SessionLoggerScreen } from '../features/sessions/screens/SessionLoggerScreen';
import { SessionSummaryScreen } from '../features/sessions/screens/SessionSummaryScreen';
import { RootStack } from './RootStack';

export type SessionRoutes = {
  SessionLogger: undefined;
  SessionSummary: { sessionId: string };
  SessionEditor: { sessionId: string };
};

export const sessionScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="SessionLogger"
      component={SessionLoggerScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen
      name="SessionSummary"
      component={SessionSummaryScreen}
      options={{ animation: 'fade' }}
    />
    <RootStack.Screen name="SessionEditor" component={SessionEditorScreen} />
  </RootStack.Group>
);
