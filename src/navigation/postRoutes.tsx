import { PostCommentsScreen } from '../features/comments/screens/PostCommentsScreen';
import { PostComparisonScreen } from '../features/compare/screens/PostComparisonScreen';
import { PostDetailScreen } from '../features/feed/screens/PostDetailScreen';
import { PostLikesScreen } from '../features/feed/screens/PostLikesScreen';
import { ShareSessionScreen } from '../features/sharing/screens/ShareSessionScreen';
import { ShareWorkoutScreen } from '../features/sharing/screens/ShareWorkoutScreen';
import { RootStack } from './RootStack';

export type PostRoutes = {
  ShareWorkout: { workoutId: string };
  ShareSession: { sessionId: string };
  PostDetail: { postId: string };
  PostComments: { postId: string };
  PostLikes: { postId: string };
  /** `postId` must name a session post. */
  PostComparison: { postId: string };
};

export const postScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PostDetail" component={PostDetailScreen} />
    <RootStack.Screen name="PostComments" component={PostCommentsScreen} />
    <RootStack.Screen name="PostLikes" component={PostLikesScreen} />
    <RootStack.Screen name="PostComparison" component={PostComparisonScreen} />
    <RootStack.Screen name="ShareSession" component={ShareSessionScreen} />
    <RootStack.Screen name="ShareWorkout" component={ShareWorkoutScreen} />
  </RootStack.Group>
);
