import { useNavigation } from '@react-navigation/native';

import type { Activity } from '../../../api/generated';

/** Returns a function that opens the subject of `activity`, or else the profile of its actor. */
export function useOpenActivity(activity: Activity): () => void {
  const { kind, actor, postId, workoutId, sessionId } = activity;
  const navigation = useNavigation();

  return function openActivity(): void {
    if (postId !== null) {
      navigation.navigate('PostDetail', { postId });
    } else if (sessionId !== null) {
      navigation.navigate('SessionDetail', { sessionId });
    } else if (workoutId !== null) {
      navigation.navigate('WorkoutDetail', { workoutId });
    } else if (kind === 'assignment_withdrawn') {
      navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    } else {
      navigation.navigate('UserProfile', { userId: actor.id });
    }
  };
}
