import type { FeedPost } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { applyLike, type LikeState } from '../likes';
import { selectPendingLike } from '../pendingLikesSlice';

/** Returns the likes of `post`, including a tap that the server has not confirmed yet. */
export function useLikeState(post: FeedPost): LikeState {
  const pendingLike = useAppSelector((state) => selectPendingLike(state, post.id));
  return applyLike(post, pendingLike);
}
