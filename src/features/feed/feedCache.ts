import * as v from 'valibot';

import type { FeedPost, FeedScope } from '../../api/generated';
import { CACHE_KEY_PREFIX, type ScopedStorage } from '../../services/scopedStorage';
import { feedPostSchema } from './feedPostSchema';

export const FEED_SCOPES: readonly FeedScope[] = ['following', 'latest'];

function getCacheKey(scope: FeedScope): string {
  return `${CACHE_KEY_PREFIX}feed/${scope}`;
}

/** Resolves to null if the page is absent or unreadable. The next response replaces it. */
export async function readCachedPosts(
  userStorage: ScopedStorage,
  scope: FeedScope,
): Promise<FeedPost[] | null> {
  try {
    return await userStorage.readValue(getCacheKey(scope), v.array(feedPostSchema));
  } catch (error) {
    console.warn(`Reading the cached feed for scope ${scope} failed`, error);
    return null;
  }
}

/** Never rejects, because a full disk must not hide posts that the server has returned. */
export async function writeCachedPosts(
  userStorage: ScopedStorage,
  scope: FeedScope,
  posts: readonly FeedPost[],
): Promise<void> {
  try {
    await userStorage.writeValue(getCacheKey(scope), posts);
  } catch (error) {
    console.warn(`Writing the cached feed for scope ${scope} failed`, error);
  }
}

/** Rewrites the stored page of each scope, unless `transformPosts` returns its argument. */
export async function updateCachedPosts(
  userStorage: ScopedStorage,
  transformPosts: (posts: FeedPost[]) => FeedPost[],
): Promise<void> {
  for (const scope of FEED_SCOPES) {
    const posts = await readCachedPosts(userStorage, scope);
    const updatedPosts = posts && transformPosts(posts);
    if (updatedPosts && updatedPosts !== posts) {
      await writeCachedPosts(userStorage, scope, updatedPosts);
    }
  }
}
