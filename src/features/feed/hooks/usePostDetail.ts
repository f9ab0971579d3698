import type { PostDetail } from '../../../api/generated';
import { useAppSelector } from '../../../store/hooks';
import { isPostHidden } from '../localPosts';
import { useGetPostQuery } from '../postEndpoints';
import { selectIsPostUnsent, selectLocalPostDetail } from '../selectors';

export type PostDetailState =
  | { status: 'loading' }
  | { status: 'hidden' }
  | { status: 'failed'; error: unknown; retryRequest: () => void }
  | { status: 'loaded'; detail: PostDetail; hasFailedRequest: boolean };

/** The viewer's own posts fall back to local records, so they open offline and while queued. */
export function usePostDetail(postId: string): PostDetailState {
  const isUnsent = useAppSelector((state) => selectIsPostUnsent(state, postId));
  const { currentData, error, isError, refetch } = useGetPostQuery(postId, { skip: isUnsent });
  const detail = useAppSelector((state) => currentData ?? selectLocalPostDetail(state, postId));
  const isHidden = useAppSelector(
    (state) => detail !== null && isPostHidden(detail.post, state.records),
  );

  if (isHidden || currentData === null) {
    return { status: 'hidden' };
  }
  if (detail !== null) {
    return { status: 'loaded', detail, hasFailedRequest: isError };
  }
  return isError ? { status: 'failed', error, retryRequest: refetch } : { status: 'loading' };
}
