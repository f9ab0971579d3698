import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** The appearance of the button at the left. Both kinds call `navigation.goBack`. */
  leading?: keyof typeof LEADING_BUTTONS;
  /** Buttons at the right: IconButton, or Button with `size="medium"`. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leading]} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
