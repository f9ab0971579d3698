import { baseApi, runCommand, runQuery } from '../../api/baseApi';
import { CURSOR_PAGINATION } from '../../api/cursorPagination';
import type { Comment, CommentPage } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { updatePostReactions } from '../feed/postEndpoints';

const commentListApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. */
    listComments: build.infiniteQuery<CommentPage, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: id, pageParam: cursor }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.GET('/posts/{id}/comments', {
            params: { path: { id }, query: { cursor: cursor ?? undefined } },
          }),
        ),
      providesTags: (_data, _error, id) => [{ type: 'Post', id }, 'Activity'],
    }),
  }),
});

const commentApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Idempotent for one comment id. */
    createComment: build.mutation<Comment, Comment>({
      queryFn: ({ id, postId, body }, queryApi) =>
        runQuery(queryApi, (client) =>
          client.POST('/posts/{id}/comments', {
            params: { path: { id: postId } },
            body: { id, body },
          }),
        ),
      onQueryStarted(comment, { dispatch, queryFulfilled }) {
        const undoPatch = dispatch(
          patchComments(comment.postId, 1, (pages) => {
            // A retried comment is already listed if only the first response was lost.
            removeComment(pages, comment.id);
            pages[0]?.comments.unshift(comment);
          }),
        );
        queryFulfilled.catch(undoPatch);
      },
      invalidatesTags: (_result, _error, { postId }) => [{ type: 'Post', id: postId }],
    }),

    deleteComment: build.mutation<null, Comment>({
      queryFn: ({ id }, queryApi) =>
        runCommand(queryApi, (client) =>
          client.DELETE('/comments/{id}', { params: { path: { id } } }),
        ),
      onQueryStarted({ id, postId }, { dispatch, queryFulfilled }) {
        const undoPatch = dispatch(patchComments(postId, -1, (pages) => removeComment(pages, id)));
        queryFulfilled.catch(undoPatch);
      },
      invalidatesTags: (_result, _error, { postId }) => [{ type: 'Post', id: postId }],
    }),
  }),
});

function removeComment(pages: CommentPage[], commentId: string): void {
  for (const page of pages) {
    page.comments = page.comments.filter(({ id }) => id !== commentId);
  }
}

/** Updates the cached comments and comment count of a post. Returns a function that undoes both. */
function patchComments(
  postId: string,
  countChange: number,
  updatePages: (pages: CommentPage[]) => void,
): AppThunk<() => void> {
  function addToCount(change: number): AppThunk {
    return updatePostReactions(postId, (post) => ({ commentCount: post.commentCount + change }));
  }

  return (dispatch) => {
    const patch = dispatch(
      commentListApi.util.updateQueryData('listComments', postId, ({ pages }) =>
        updatePages(pages),
      ),
    );
    void dispatch(addToCount(countChange));
    return () => {
      patch.undo();
      void dispatch(addToCount(-countChange));
    };
  };
}

export const { useListCommentsInfiniteQuery } = commentListApi;
export const { useCreateCommentMutation, useDeleteCommentMutation } = commentApi;
