import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NetworkError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';

interface QueryFallbackProps {
  /** `currentData` is null if the viewer has no access, and undefined until a request succeeds. */
  query: { currentData?: unknown; error?: unknown; isError: boolean; refetch: () => unknown };
  /** Completes the error title "Couldn’t load …". */
  subject: string;
  skeleton: ReactElement;
}

/** The unavailable, error or loading state of a query that has no data to display. */
export function QueryFallback({ query, subject, skeleton }: QueryFallbackProps): ReactElement {
  const navigation = useNavigation();
  if (query.currentData === null) {
    return (
      <EmptyState
        illustration="hidden"
        title="No longer shared with you"
        message="Your link with this client has ended, or they deleted this."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(query.error)}
        illustration={query.error instanceof NetworkError ? 'offline' : 'error'}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
