import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NetworkError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DetailSkeleton } from '../../../components/Skeleton';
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
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {state.status === 'loading' && skeleton}
      {state.status === 'failed' && (
        <ErrorState
          title="Couldn’t load this post"
          illustration={state.error instanceof NetworkError ? 'offline' : 'error'}
          message={getErrorMessage(state.error)}
          onRetry={state.retryRequest}
        />
      )}
      {state.status === 'hidden' && (
        <EmptyState
          illustration="hidden"
          title="This post isn’t available"
          message="It may have been deleted, or its author hasn’t shared it with you."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
