import { baseApi } from '../../api/baseApi';
import type { FeedPost } from '../../api/generated';
import type { AppThunk } from '../../store/types';
import { likeRequested, likeSettled, selectPendingLike } from './pendingLikesSlice';
import { updatePostReactions } from './postEndpoints';

export type LikeState = Pick<FeedPost, 'likeCount' | 'likedByViewer'>;

/** Idempotent, so the result is right whether or not `post` already includes the change. */
export function applyLike(post: LikeState, isLiked: boolean = post.likedByViewer): LikeState {
  return {
    likedByViewer: isLiked,
    likeCount: post.likeCount - Number(post.likedByViewer) + Number(isLiked),
  };
}

/**
 * Shows the opposite state at once. A post has one request in flight at a time, so requests cannot
 * overtake each other. A failure restores the last confirmed state, and rejects.
 */
export function toggleLike(post: FeedPost): AppThunk {
  return async (dispatch, getState) => {
    const pendingLike = selectPendingLike(getState(), post.id);
    let isLiked = !(pendingLike ?? post.likedByViewer);
    dispatch(likeRequested({ postId: post.id, isLiked }));
    // The call that is already running sends this change.
    if (pendingLike !== undefined) return;

    try {
      await dispatch(sendLike(post.id, isLiked));
      while (selectPendingLike(getState(), post.id) === !isLiked) {
        isLiked = !isLiked;
        await dispatch(sendLike(post.id, isLiked));
      }
    } finally {
      dispatch(likeSettled(post.id));
    }
  };
}

function sendLike(id: string, isLiked: boolean): AppThunk {
  return async (dispatch, _getState, { callApi }) => {
    const options = { params: { path: { id } } };
    await callApi((client) =>
      isLiked
        ? client.PUT('/posts/{id}/like', options)
        : client.DELETE('/posts/{id}/like', options),
    );
    // A query that started before the change would overwrite the update with older data.
    await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
    await dispatch(updatePostReactions(id, (post) => applyLike(post, isLiked)));
  };
}
