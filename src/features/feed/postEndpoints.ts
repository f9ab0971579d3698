import { baseApi, runNullableQuery, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { FeedPost, PostDetail, UserPage } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { removeListedPosts, updateListedPosts } from './feedEndpoints';

type ReactionUpdate = (
  post: FeedPost,
) => Partial<Pick<FeedPost, 'likeCount' | 'likedByViewer' | 'commentCount'>>;

const postApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Gives null for a post that is deleted or hidden from the viewer. */
    getPost: build.query<PostDetail | null, string>({
      queryFn: (id, queryApi) =>
        runNullableQuery(queryApi, (client) =>
          client.GET('/posts/{id}', { params: { path: { id } } }),
        ),
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === 'fulfilled') {
          await dispatch(applyDetailToLists(id, result.value.data));
        }
      },
      // A like or comment on the viewer's post creates an activity.
      providesTags: (_detail, _error, id) => [{ type: 'Post', id }, 'Activity'],
    }),

    listPostLikes: build.infiniteQuery<UserPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: id, pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/posts/{id}/likes', {
            params: { path: { id }, query: { cursor: cursor ?? undefined } },
          }),
        ),
      providesTags: (_data, _error, id) => [{ type: 'Post', id }, 'Activity'],
    }),
  }),
});

/** Updates each cached copy of a post. */
export function updatePostReactions(postId: string, getChanges: ReactionUpdate): AppThunk {
  return (dispatch) => {
    dispatch(
      postApi.util.updateQueryData('getPost', postId, (detail) => {
        if (detail) Object.assign(detail.post, getChanges(detail.post));
      }),
    );
    return dispatch(updateListedReactions(postId, getChanges));
  };
}

function applyDetailToLists(postId: string, detail: PostDetail | null): AppThunk {
  if (detail === null) {
    return removeListedPosts(({ id }) => id === postId);
  }
  const { likeCount, likedByViewer, commentCount } = detail.post;
  return updateListedReactions(postId, () => ({ likeCount, likedByViewer, commentCount }));
}

function updateListedReactions(postId: string, getChanges: ReactionUpdate): AppThunk {
  return updateListedPosts((posts) =>
    posts.map((post) => (post.id === postId ? { ...post, ...getChanges(post) } : post)),
  );
}

export const { useGetPostQuery, useListPostLikesInfiniteQuery } = postApi;
