import * as v from 'valibot';

import type { UserProfile } from '../../api/generated';
import { readCachedValue, writeCachedValue } from '../../services/cachedValues';
import type { AppThunk } from '../../store/types';

export type FollowCounts = Pick<UserProfile, 'followerCount' | 'followingCount'>;

const CACHE_KEY = 'followCounts';

const followCountsSchema = v.object({ followerCount: v.number(), followingCount: v.number() });

export function readOwnFollowCounts(): AppThunk<Promise<FollowCounts | null>> {
  return (_dispatch, _getState, { userStorage }) =>
    readCachedValue(userStorage, CACHE_KEY, followCountsSchema);
}

export function writeOwnFollowCounts({ followerCount, followingCount }: FollowCounts): AppThunk {
  return (_dispatch, _getState, { userStorage }) =>
    writeCachedValue(userStorage, CACHE_KEY, { followerCount, followingCount });
}
