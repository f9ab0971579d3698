import type { ReactElement } from 'react';

import { RequestErrorState } from '../../../components/RequestErrorState';
import { UnavailableState } from '../../../components/UnavailableState';

interface QueryFallbackProps {
  /** `currentData` is null if the viewer has no access, and undefined until a request succeeds. */
  query: { currentData?: unknown; error?: unknown; isError: boolean; refetch: () => unknown };
  /** Completes the error title "Couldn’t load …". */
  subject: string;
  skeleton: ReactElement;
}

/** The unavailable, error or loading state of a query that has no data to display. */
export function QueryFallback({ query, subject, skeleton }: QueryFallbackProps): ReactElement {
  if (query.currentData === null) {
    return (
      <UnavailableState
        title="No longer shared with you"
        message="Your link with this client has ended, or they deleted this."
      />
    );
  }
  if (query.isError) {
    return (
      <RequestErrorState
        title={`Couldn’t load ${subject}`}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
