import { RootStack } from './RootStack';

export type ProgressRoutes = {
  ExerciseProgress: { exerciseId: string };
  SessionDetail: { sessionId: string };
};

export const progressScreens = <RootStack.Group>{null}</RootStack.Group>;
