import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';

import { colors, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

export interface NextPageProps {
  hasNextPage?: boolean;
  isLoadingNextPage?: boolean;
  /** Replaces loading on scroll with a Retry button. */
  hasNextPageError?: boolean;
  onLoadNextPage?: () => void;
}

type ManagedListProps =
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshControl'
  | 'refreshing';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, ManagedListProps>, NextPageProps {
  emptyState: ReactElement | null;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  ref?: Ref<FlatList<Item>>;
}

/** A FlatList with the screen margin and 12 pt between rows. Paging and refreshing are optional. */
export function PagedList<Item>({
  emptyState,
  hasNextPage = false,
  isLoadingNextPage = false,
  hasNextPageError = false,
  onLoadNextPage,
  isRefreshing = false,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const canLoadNextPage = hasNextPage && !isLoadingNextPage && !hasNextPageError && !isRefreshing;
  return (
    <FlatList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <NextPageFooter
          isLoadingNextPage={isLoadingNextPage}
          hasNextPageError={hasNextPageError}
          onLoadNextPage={onLoadNextPage}
        />
      }
      onEndReached={canLoadNextPage ? () => onLoadNextPage?.() : undefined}
      onEndReachedThreshold={1}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.text}
            colors={[colors.text]}
            progressBackgroundColor={colors.surfaceElevated}
          />
        )
      }
      {...listProps}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

function NextPageFooter({
  isLoadingNextPage,
  hasNextPageError,
  onLoadNextPage,
}: NextPageProps): ReactElement | null {
  if (isLoadingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.text} style={styles.footer} />
    );
  }
  if (hasNextPageError && onLoadNextPage) {
    return (
      <View style={styles.footer}>
        <AppText variant="label" tone="secondary">
          Couldn’t load more.
        </AppText>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={onLoadNextPage}
        />
      </View>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  header: { marginBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
});
