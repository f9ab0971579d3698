import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorStatus, NetworkError } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { spacing } from '../theme';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { ListSkeleton } from './Skeleton';

/** The part of an RTK Query infinite query result that a list reads. */
export interface InfiniteQuery<Page> {
  currentData?: { pages: Page[] };
  error?: unknown;
  isError: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
}

interface QueryGuardProps {
  query: InfiniteQuery<unknown>;
  errorTitle: string;
  children: ReactNode;
}

/** Renders `children` once `query` has data, below a banner if that data could not be refetched. */
export function QueryGuard({ query, errorTitle, children }: QueryGuardProps): ReactElement {
  const { currentData, error, isError, isFetchNextPageError } = query;

  // A 404 takes precedence over cached data, which the viewer may no longer see.
  if (isError && (currentData === undefined || hasErrorStatus(error, 404))) {
    return (
      <ErrorState
        title={errorTitle}
        illustration={error instanceof NetworkError ? 'offline' : 'error'}
        message={getErrorMessage(error)}
        onRetry={query.refetch}
      />
    );
  }
  if (currentData === undefined) {
    return <ListSkeleton variant="person" />;
  }
  return (
    <>
      {isError && !isFetchNextPageError && (
        <View style={styles.banner}>
          <OfflineBanner message="Can’t reach Knurl. This may be out of date." />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
