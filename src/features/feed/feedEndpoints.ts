import type { ApiCall } from '../../api/apiClient';
import { baseApi, getDependencies, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { FeedPage, FeedPost, FeedScope } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { FEED_SCOPES, readCachedPosts, updateCachedPosts, writeCachedPosts } from './feedCache';

type PostListSource = { kind: FeedScope } | { kind: 'profile'; userId: string };

type PostListKind = PostListSource['kind'];

function createPostListCall(source: PostListSource, cursor?: string): ApiCall<FeedPage> {
  if (source.kind === 'profile') {
    const params = { path: { id: source.userId }, query: { cursor } };
    return (client) => client.GET('/users/{id}/posts', { params });
  }
  return (client) => client.GET('/feed', { params: { query: { scope: source.kind, cursor } } });
}

const feedApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** One endpoint serves every list of posts, so that `updateListedPosts` reaches all of them. */
    listPosts: build.infiniteQuery<FeedPage, PostListSource, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: async ({ queryArg: source, pageParam: cursor }, queryApi) => {
        const result = await runQuery(queryApi, createPostListCall(source, cursor ?? undefined));
        const isFirstFeedPage = source.kind !== 'profile' && cursor === null;
        // A block aborts running queries, whose responses may still contain the blocked author.
        if (isFirstFeedPage && 'data' in result && !queryApi.signal.aborted) {
          await writeCachedPosts(
            getDependencies(queryApi).userStorage,
            source.kind,
            result.data.posts,
          );
        }
        return result;
      },
      providesTags: ['Post'],
    }),

    /** The first page that `listPosts` last stored on the device. */
    listCachedPosts: build.query<FeedPost[] | null, FeedScope>({
      queryFn: async (scope, queryApi) => ({
        data: await readCachedPosts(getDependencies(queryApi).userStorage, scope),
      }),
    }),
  }),
});

/** Updates every list of posts: those in memory at once, and then the stored pages. */
export function updateListedPosts(
  transformPosts: (posts: FeedPost[], listKind: PostListKind) => FeedPost[],
): AppThunk {
  return (dispatch, getState, { userStorage }) => {
    for (const source of feedApi.util.selectCachedArgsForQuery(getState(), 'listPosts')) {
      dispatch(
        feedApi.util.updateQueryData('listPosts', source, ({ pages }) => {
          for (const page of pages) {
            page.posts = transformPosts(page.posts, source.kind);
          }
        }),
      );
    }
    for (const scope of FEED_SCOPES) {
      dispatch(
        feedApi.util.updateQueryData(
          'listCachedPosts',
          scope,
          (posts) => posts && transformPosts(posts, scope),
        ),
      );
    }
    return updateCachedPosts(userStorage, transformPosts);
  };
}

/** Removes posts that the viewer may no longer see, without depending on a refetch. */
export function removeListedPosts(
  shouldRemove: (post: FeedPost, listKind: PostListKind) => boolean,
): AppThunk {
  return updateListedPosts((posts, listKind) =>
    posts.filter((post) => !shouldRemove(post, listKind)),
  );
}

/** Loads the page that Feed opens with, so that its read does not queue behind those of history. */
export function loadCachedFeed(): AppThunk {
  return async (dispatch) => {
    await dispatch(feedApi.endpoints.listCachedPosts.initiate('following', { subscribe: false }));
  };
}

export const { useListPostsInfiniteQuery, useListCachedPostsQuery } = feedApi;
