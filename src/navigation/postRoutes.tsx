import { PostDetailScreen } from '../features/feed/screens/PostDetailScreen';
import { ShareSessionScreen } from '../features/sharing/screens/ShareSessionScreen';
import { ShareWorkoutScreen } from '../features/sharing/screens/ShareWorkoutScreen';
import { RootStack } from './RootStack';

export type PostRoutes = {
  ShareWorkout: { workoutId: string };
  ShareSession: { sessionId: string };
  PostDetail: { postId: string };
};

export const postScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PostDetail" component={PostDetailScreen} />
    <RootStack.Screen name="ShareSession" component={ShareSessionScreen} />
    <RootStack.Screen name="ShareWorkout" component={ShareWorkoutScreen} />
  </RootStack.Group>
);
