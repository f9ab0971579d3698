import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import type { FeedPost, FeedScope } from '../../api/generated';
import { readCachedValue, writeCachedValue } from '../../services/cachedValues';
import type { ScopedStorage } from '../../services/scopedStorage';
import { feedPostSchema } from './feedPostSchema';

export const FEED_SCOPES: readonly FeedScope[] = ['following', 'latest'];

const pageSchema = v.array(feedPostSchema);

/** Serializes access, so that no concurrent read or update restores a removed post. */
const cacheMutex = new Mutex();

function getCacheKey(scope: FeedScope): string {
  return `feed/${scope}`;
}

export function readCachedPosts(
  userStorage: ScopedStorage,
  scope: FeedScope,
): Promise<FeedPost[] | null> {
  return cacheMutex.runExclusive(() =>
    readCachedValue(userStorage, getCacheKey(scope), pageSchema),
  );
}

export function writeCachedPosts(
  userStorage: ScopedStorage,
  scope: FeedScope,
  posts: readonly FeedPost[],
): Promise<void> {
  return cacheMutex.runExclusive(() => writeCachedValue(userStorage, getCacheKey(scope), posts));
}

/** Rewrites each stored page that `transformPosts` changes. */
export function updateCachedPosts(
  userStorage: ScopedStorage,
  transformPosts: (posts: FeedPost[], scope: FeedScope) => FeedPost[],
): Promise<void> {
  return cacheMutex.runExclusive(async () => {
    for (const scope of FEED_SCOPES) {
      const posts = (await readCachedValue(userStorage, getCacheKey(scope), pageSchema)) ?? [];
      const updatedPosts = transformPosts(posts, scope);
      if (!shallowEqual(updatedPosts, posts)) {
        await writeCachedValue(userStorage, getCacheKey(scope), updatedPosts);
      }
    }
  });
}
