import type { ReactElement, ReactNode } from 'react';

import { hasErrorStatus } from '../api/ApiError';
import { ConnectionBanner } from './ConnectionBanner';
import type { PagedQuery } from './nextPageProps';
import { RequestErrorState } from './RequestErrorState';
import { ListSkeleton } from './Skeleton';

/** The part of an RTK Query infinite query result that a list reads. */
export interface InfiniteQuery<Page> extends PagedQuery {
  currentData?: { pages: Page[] };
  error?: unknown;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryGuardProps {
  query: InfiniteQuery<unknown>;
  errorTitle: string;
  children: ReactNode;
}

/** Renders `children` once `query` has data, below a banner if that data may be out of date. */
export function QueryGuard({ query, errorTitle, children }: QueryGuardProps): ReactElement {
  const { currentData, error, isError, isFetchNextPageError } = query;

  // A 404 takes precedence over cached data, which the viewer may no longer see. Unlike `isError`,
  // `error` keeps its value during a refetch.
  if (hasErrorStatus(error, 404) || (isError && currentData === undefined)) {
    return <RequestErrorState title={errorTitle} error={error} onRetry={query.refetch} />;
  }
  if (currentData === undefined) {
    return <ListSkeleton variant="person" />;
  }
  return (
    <>
      <ConnectionBanner isPinned hasFailedRequest={isError && !isFetchNextPageError} />
      {children}
    </>
  );
}
