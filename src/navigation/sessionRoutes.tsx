import { RootStack } from './RootStack';

export type SessionRoutes = {
  SessionLogger: undefined;
  SessionSummary: { sessionId: string };
  SessionEditor: { sessionId: string };
};

export const sessionScreens = <RootStack.Group>{null}</RootStack.Group>;
