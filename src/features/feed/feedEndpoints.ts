import { createNextState } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import { baseApi, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { FeedPage, FeedPost, FeedScope, PostDetail, UserPage } from '../../api/generated';
import type { ScopedStorage } from '../../services/scopedStorage';
import type { AppThunk, ThunkDependencies } from '../../store/types';
import { FEED_SCOPES, readCachedPosts, updateCachedPosts, writeCachedPosts } from './feedCache';

function getUserStorage(queryApi: BaseQueryApi): ScopedStorage {
  // RTK Query types the store's extra argument as unknown.
  return (queryApi.extra as ThunkDependencies).userStorage;
}

const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFeedPosts: build.infiniteQuery<FeedPage, FeedScope, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: async ({ queryArg: scope, pageParam: cursor }, queryApi) => {
        const result = await runQuery(queryApi, (client) =>
          client.GET('/feed', { params: { query: { scope, cursor: cursor ?? undefined } } }),
        );
        // A block aborts running queries, whose responses may still contain the blocked author.
        if (cursor === null && 'data' in result && !queryApi.signal.aborted) {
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

    listUserPosts: build.infiniteQuery<FeedPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: id, pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/users/{id}/posts', {
            params: { path: { id }, query: { cursor: cursor ?? undefined } },
          }),
        ),
      providesTags: ['Post'],
    }),
  }),
});

const postApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPost: build.query<PostDetail, string>({
      queryFn: (id, queryApi) =>
        runQuery(queryApi, (client) => client.GET('/posts/{id}', { params: { path: { id } } })),
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          const { likeCount, likedByViewer, commentCount } = result.value.data.post;
          await dispatch(
            updateListedReactions(id, () => ({ likeCount, likedByViewer, commentCount })),
          );
        }
      },
      providesTags: (_detail, _error, id) => [{ type: 'Post', id }],
    }),

    listPostLikes: build.infiniteQuery<UserPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: id, pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/posts/{id}/likes', {
            params: { path: { id }, query: { cursor: cursor ?? undefined } },
          }),
        ),
    }),
  }),
});

type ReactionUpdate = (
  post: FeedPost,
) => Partial<Pick<FeedPost, 'likeCount' | 'likedByViewer' | 'commentCount'>>;

/** Updates each cached copy of a post: those in memory at once, and then the stored pages. */
export function updatePostReactions(postId: string, getChanges: ReactionUpdate): AppThunk {
  return (dispatch) => {
    dispatch(
      postApi.util.updateQueryData('getPost', postId, ({ post }) => {
        Object.assign(post, getChanges(post));
      }),
    );
    return dispatch(updateListedReactions(postId, getChanges));
  };
}

/** Every endpoint that lists posts must be updated here. */
function updateListedReactions(postId: string, getChanges: ReactionUpdate): AppThunk {
  function updatePosts(posts: FeedPost[] | null): void {
    const post = posts?.find(({ id }) => id === postId);
    if (post) {
      Object.assign(post, getChanges(post));
    }
  }

  function updatePages({ pages }: { pages: FeedPage[] }): void {
    pages.forEach(({ posts }) => updatePosts(posts));
  }

  return (dispatch, getState, { userStorage }) => {
    for (const scope of FEED_SCOPES) {
      dispatch(feedApi.util.updateQueryData('listFeedPosts', scope, updatePages));
      dispatch(feedApi.util.updateQueryData('listCachedPosts', scope, updatePosts));
    }
    for (const userId of feedApi.util.selectCachedArgsForQuery(getState(), 'listUserPosts')) {
      dispatch(feedApi.util.updateQueryData('listUserPosts', userId, updatePages));
    }
    return updateCachedPosts(userStorage, (posts) => createNextState(posts, updatePosts));
  };
}

/** Loads the page that Feed opens with, so that its read does not queue behind those of history. */
export function loadCachedFeed(): AppThunk {
  return async (dispatch) => {
    await dispatch(feedApi.endpoints.listCachedPosts.initiate('following', { subscribe: false }));
  };
}

export const {
  useListFeedPostsInfiniteQuery,
  useListCachedPostsQuery,
  useListUserPostsInfiniteQuery,
} = feedApi;
export const { useGetPostQuery, useListPostLikesInfiniteQuery } = postApi;
