import { SessionDetailScreen } from '../features/history/screens/SessionDetailScreen';
import { ExerciseProgressScreen } from '../features/progress/screens/ExerciseProgressScreen';
import { RootStack } from './RootStack';

export type ProgressRoutes = {
  ExerciseProgress: { exerciseId: string };
  SessionDetail: { sessionId: string };
};

export const progressScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ExerciseProgress" component={ExerciseProgressScreen} />
    <RootStack.Screen name="SessionDetail" component={SessionDetailScreen} />
  </RootStack.Group>
);
