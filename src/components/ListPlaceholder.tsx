import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestErrorState } from './RequestErrorState';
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
    return <RequestErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  }
  return <View style={styles.skeleton}>{skeleton}</View>;
}

const styles = StyleSheet.create({
  // Both the list and the skeleton apply the screen margin.
  skeleton: { marginHorizontal: -spacing.screen },
});
