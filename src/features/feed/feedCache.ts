import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import type { FeedPost, FeedScope } from '../../api/generated';
import { readCachedValue, writeCachedValue } from '../../services/cachedValues';
import type { ScopedStorage } from '../../services/scopedStorage';
import { feedPostSchema } from './feedPostSchema';

export const FEED_SCOPES: readonly FeedScope[] = ['following', 'latest'];

const pageSchema = v.array(feedPostSchema);

const mutexesByStorage = new WeakMap<ScopedStorage, Mutex>();

/** Serializes access to one user's pages, so that no concurrent update restores a removed post. */
function getCacheMutex(userStorage: ScopedStorage): Mutex {
  const mutex = mutexesByStorage.get(userStorage) ?? new Mutex();
  mutexesByStorage.set(userStorage, mutex);
  return mutex;
}

function getCacheKey(scope: FeedScope): string {
  return `feed/${scope}`;
}

export function readCachedPosts(
  userStorage: ScopedStorage,
  scope: FeedScope,
): Promise<FeedPost[] | null> {
  return getCacheMutex(userStorage).runExclusive(() =>
    readCachedValue(userStorage, getCacheKey(scope), pageSchema),
  );
}

export function writeCachedPosts(
  userStorage: ScopedStorage,
  scope: FeedScope,
  posts: readonly FeedPost[],
): Promise<void> {
  return getCacheMutex(userStorage).runExclusive(() =>
    writeCachedValue(userStorage, getCacheKey(scope), posts),
  );
}

/** Rewrites each stored page that `transformPosts` changes. */
export function updateCachedPosts(
  userStorage: ScopedStorage,
  transformPosts: (posts: FeedPost[], scope: FeedScope) => FeedPost[],
): Promise<void> {
  return getCacheMutex(userStorage).runExclusive(async () => {
    for (const scope of FEED_SCOPES) {
      const posts = (await readCachedValue(userStorage, getCacheKey(scope), pageSchema)) ?? [];
      const updatedPosts = transformPosts(posts, scope);
      if (!shallowEqual(updatedPosts, posts)) {
        await writeCachedValue(userStorage, getCacheKey(scope), updatedPosts);
      }
    }
  });
}
