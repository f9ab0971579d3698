import { useMemo } from 'react';

import type { FeedPost, FeedScope } from '../../../api/generated';
import { getNextPageProps } from '../../../components/nextPageProps';
import type { NextPageProps } from '../../../components/PagedList';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline, syncRequested } from '../../../sync/syncSlice';
import { useListCachedPostsQuery, useListPostsInfiniteQuery } from '../feedEndpoints';
import { useIsRequestSlow } from './useIsRequestSlow';
import { useQueuedPosts } from './useQueuedPosts';

export type StaleReason = 'offline' | 'unreachable' | 'slow';

interface Feed {
  /** The viewer's queued posts, then the server's posts or else the cached first page. */
  posts: FeedPost[];
  /** `loaded` if there is a list from the server or the cache, even an empty one. */
  status: 'loading' | 'failed' | 'loaded';
  error: unknown;
  /** Why `posts` may be out of date. */
  staleReason: StaleReason | null;
  isRefreshing: boolean;
  refreshPosts: () => void;
  nextPageProps: NextPageProps;
}

export function useFeed(scope: FeedScope): Feed {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useListPostsInfiniteQuery({ kind: scope });
  const pages = query.currentData?.pages;
  const { currentData: cachedPosts } = useListCachedPostsQuery(scope, {
    skip: pages !== undefined,
  });
  const queuedPosts = useQueuedPosts(query.isSuccess && !query.isFetching);
  const isSlow = useIsRequestSlow(query.isFetching && !query.isFetchingNextPage);

  const posts = useMemo(() => {
    const serverPosts = pages?.flatMap((page) => page.posts) ?? cachedPosts ?? [];
    const missingPosts = queuedPosts
      .filter(({ visibility }) => scope === 'following' || visibility === 'public')
      .filter(({ id }) => !serverPosts.some((serverPost) => serverPost.id === id));
    return [...missingPosts, ...serverPosts];
  }, [cachedPosts, pages, queuedPosts, scope]);

  const [refreshPosts, isRefreshing] = useAsyncAction(() => {
    dispatch(syncRequested());
    return query.refetch({ refetchCachedPages: false });
  });

  function getStatus(): Feed['status'] {
    if (pages || cachedPosts) return 'loaded';
    return query.isError && cachedPosts === null ? 'failed' : 'loading';
  }

  function getStaleReason(): StaleReason | null {
    if (!isOnline) return 'offline';
    if (query.isError && !query.isFetchNextPageError) return 'unreachable';
    return isSlow ? 'slow' : null;
  }

  return {
    posts,
    status: getStatus(),
    error: query.error,
    staleReason: getStaleReason(),
    isRefreshing,
    refreshPosts,
    nextPageProps: getNextPageProps(query),
  };
}
