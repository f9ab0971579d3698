import { RootStack } from './RootStack';

export type PostRoutes = {
  ShareWorkout: { workoutId: string };
  ShareSession: { sessionId: string };
  PostDetail: { postId: string };
};

export const postScreens = <RootStack.Group>{null}</RootStack.Group>;
