import type { ReactElement } from 'react';

import { RequestErrorState } from '../../../components/RequestErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
import { UnavailableState } from '../../../components/UnavailableState';
import type { PostDetailState } from '../hooks/usePostDetail';

interface PostFallbackProps {
  title?: string;
  skeleton?: ReactElement;
  state: Exclude<PostDetailState, { status: 'loaded' }>;
}

/** The screen of a post that is loading, failed to load or is hidden from the viewer. */
export function PostFallback({
  title,
  skeleton = <DetailSkeleton />,
  state,
}: PostFallbackProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {state.status === 'loading' && skeleton}
      {state.status === 'failed' && (
        <RequestErrorState
          title="Couldn’t load this post"
          error={state.error}
          onRetry={state.retryRequest}
        />
      )}
      {state.status === 'hidden' && (
        <UnavailableState
          title="Post unavailable"
          message="It may have been deleted, or its author hasn’t shared it with you."
        />
      )}
    </Screen>
  );
}
