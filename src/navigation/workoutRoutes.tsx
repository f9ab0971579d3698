import { RootStack } from './RootStack';

export type WorkoutRoutes = {
  WorkoutDetail: { workoutId: string };
  WorkoutBuilder: { workoutId?: string };
};

export const workoutScreens = <RootStack.Group>{null}</RootStack.Group>;
