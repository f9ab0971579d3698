import { useNavigation } from '@react-navigation/native';

import type { Stat } from '../../../components/StatRow';
import type { FollowCounts } from '../followCounts';
import { createCountStat } from '../profileStats';

/** Returns the follower and following counts of `userId`, each of which opens its list. */
export function useFollowStats(userId: string, counts: FollowCounts | null | undefined): Stat[] {
  const navigation = useNavigation();
  return [
    {
      ...createCountStat(counts?.followerCount, 'Follower', 'Followers'),
      onPress: () => navigation.navigate('FollowList', { userId, kind: 'followers' }),
    },
    {
      ...createCountStat(counts?.followingCount, 'Following', 'Following'),
      onPress: () => navigation.navigate('FollowList', { userId, kind: 'following' }),
    },
  ];
}
