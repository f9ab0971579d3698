import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import { baseApi, runQuery } from '../../api/baseApi';
import type { FeedPage, FeedPost, FeedScope, PostDetail } from '../../api/generated';
import type { ScopedStorage } from '../../services/scopedStorage';
import type { ThunkDependencies } from '../../store/types';
import { readCachedPosts, writeCachedPosts } from './feedCache';

function getUserStorage(queryApi: BaseQueryApi): ScopedStorage {
  // RTK Query types the store's extra argument as unknown.
  return (queryApi.extra as ThunkDependencies).userStorage;
}

const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFeedPosts: build.infiniteQuery<FeedPage, FeedScope, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: async ({ queryArg: scope, pageParam: cursor }, queryApi) => {
        const result = await runQuery(queryApi, (client) =>
          client.GET('/feed', { params: { query: { scope, cursor: cursor ?? undefined } } }),
        );
        if (cursor === null && 'data' in result) {
          await writeCachedPosts(getUserStorage(queryApi), scope, result.data.posts);
        }
        return result;
      },
      providesTags: ['Post'],
    }),

    /** The first page that `listFeedPosts` last stored on the device. */
    listCachedPosts: build.query<FeedPost[] | null, FeedScope>({
      queryFn: async (scope, queryApi) => ({
        data: await readCachedPosts(getUserStorage(queryApi), scope),
      }),
    }),

    getPost: build.query<PostDetail, string>({
      queryFn: (id, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/posts/{id}', { params: { path: { id } } })),
      providesTags: (_detail, _error, id) => [{ type: 'Post', id }],
    }),
  }),
});

export const { useListFeedPostsInfiniteQuery, useListCachedPostsQuery, useGetPostQuery } = feedApi;
