import * as v from 'valibot';

import type { UserProfile } from '../../api/generated';
import { readCachedValue, writeCachedValue } from '../../services/cachedValues';
import type { ScopedStorage } from '../../services/scopedStorage';

export type FollowCounts = Pick<UserProfile, 'followerCount' | 'followingCount'>;

const CACHE_KEY = 'followCounts';

const followCountsSchema = v.object({ followerCount: v.number(), followingCount: v.number() });

export function readOwnFollowCounts(userStorage: ScopedStorage): Promise<FollowCounts | null> {
  return readCachedValue(userStorage, CACHE_KEY, followCountsSchema);
}

export function writeOwnFollowCounts(
  userStorage: ScopedStorage,
  { followerCount, followingCount }: FollowCounts,
): Promise<void> {
  return writeCachedValue(userStorage, CACHE_KEY, { followerCount, followingCount });
}
