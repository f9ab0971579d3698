import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';

interface ScreenFooterProps {
  /** In a `row`, set `flexGrow` on the buttons that fill the width, so that large text wraps them. */
  direction?: 'column' | 'row';
  children: ReactNode;
}

/** The last child of a Screen. It holds the main action and moves up with the keyboard. */
export function ScreenFooter({ direction = 'column', children }: ScreenFooterProps): ReactElement {
  // The keyboard covers the bottom inset that Screen applies, so the offset cancels that inset.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, direction === 'row' && styles.row]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
