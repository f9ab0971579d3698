import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Controls or a banner that stay between the header and the scrolling content. */
export function ScreenToolbar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
