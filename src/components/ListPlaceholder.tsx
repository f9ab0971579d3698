import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NetworkError } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { ErrorState } from './ErrorState';
import { spacing } from '../theme';

interface ListPlaceholderProps {
  query: { currentData?: unknown; error?: unknown; isError: boolean; refetch: () => unknown };
  errorTitle: string;
  skeleton: ReactElement;
  /** The empty state. */
  children: ReactElement;
}

/** The loading, error or empty state of a list whose header stays visible. */
export function ListPlaceholder({
  query,
  errorTitle,
  skeleton,
  children,
}: ListPlaceholderProps): ReactElement {
  if (query.currentData !== undefined) {
    return children;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={errorTitle}
        message={getErrorMessage(query.error)}
        illustration={query.error instanceof NetworkError ? 'offline' : 'error'}
        onRetry={query.refetch}
      />
    );
  }
  return <View style={styles.skeleton}>{skeleton}</View>;
}

const styles = StyleSheet.create({
  // Both the list and the skeleton apply the screen margin.
  skeleton: { marginHorizontal: -spacing.screen },
});
