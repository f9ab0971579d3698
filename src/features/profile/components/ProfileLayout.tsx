import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../../components/PagedList';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { spacing } from '../../../theme';

interface ProfileLayoutProps {
  /** Runs on pull to refresh. A rejection is shown as a toast. */
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling area of a profile. */
export function ProfileLayout({ onRefresh, children }: ProfileLayoutProps): ReactElement {
  const [refreshProfile, isRefreshing] = useAsyncAction(onRefresh);
  return (
    <PagedList
      data={null}
      renderItem={null}
      emptyState={null}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      isRefreshing={isRefreshing}
      onRefresh={refreshProfile}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
});
