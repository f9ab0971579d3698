import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  variant?: 'filled' | 'accent' | 'dashed';
  /** 16, 12 or 0 pt. */
  padding?: 'regular' | 'compact' | 'none';
  /** Makes the whole card one button. Such a card must contain no other control. */
  onPress?: () => void;
}

export function Card({
  variant = 'filled',
  padding = 'regular',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[variant], styles[padding], style];
  if (onPress) {
    return <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  }
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1 },
  filled: { backgroundColor: colors.card, borderColor: colors.border },
  accent: { backgroundColor: colors.accentMuted, borderColor: colors.border },
  dashed: { borderColor: colors.borderStrong, borderStyle: 'dashed' },
  regular: { padding: spacing.lg },
  compact: { padding: spacing.md },
  none: { overflow: 'hidden' },
});
