import { useNavigation } from '@react-navigation/native';

import type { Activity } from '../../../api/generated';

/** Returns a function that opens the subject of `activity`, or else the profile of its actor. */
export function useOpenActivity(activity: Activity): () => void {
  const { kind, actor, isActorClient, postId, workoutId, sessionId } = activity;
  const navigation = useNavigation();

  function openProfile(): void {
    navigation.navigate('UserProfile', { userId: actor.id });
  }

  function openClient(): void {
    if (isActorClient) {
      navigation.navigate('ClientDetail', { clientId: actor.id });
    } else {
      openProfile();
    }
  }

  return function openActivity(): void {
    if (kind === 'trainer_link_started' || kind === 'assignment_conflict') {
      openClient();
    } else if (postId !== null) {
      navigation.navigate(kind === 'comment' ? 'PostComments' : 'PostDetail', { postId });
    } else if (sessionId !== null) {
      navigation.navigate('SessionDetail', { sessionId });
    } else if (workoutId !== null) {
      navigation.navigate('WorkoutDetail', { workoutId });
    } else if (kind === 'assignment_withdrawn') {
      navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    } else {
      openProfile();
    }
  };
}
