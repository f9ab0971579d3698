import { useNavigation } from '@react-navigation/native';

import type { UserProfile } from '../../../api/generated';
import type { Stat } from '../../../components/StatRow';
import { createCountStat } from '../profileStats';

/** Returns the follower and following counts of `userId`, each of which opens its list. */
export function useFollowStats(userId: string, profile: UserProfile | undefined): Stat[] {
  const navigation = useNavigation();
  return [
    {
      ...createCountStat(profile?.followerCount, 'Follower', 'Followers'),
      onPress: () => navigation.navigate('FollowList', { userId, kind: 'followers' }),
    },
    {
      ...createCountStat(profile?.followingCount, 'Following', 'Following'),
      onPress: () => navigation.navigate('FollowList', { userId, kind: 'following' }),
    },
  ];
}
