import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `checkbox` if `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Omits the horizontal padding, for a grid cell that sets the width. */
  hasFixedWidth?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  trailingIcon,
  hasFixedWidth = false,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'inverse' : 'primary';
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[styles.surface, !hasFixedWidth && styles.padded, isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} tone={tone} size={sizes.iconInline} />}
        <AppText variant="labelStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} tone={tone} size={sizes.iconInline} />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  surface: {
    minHeight: sizes.controlSmall,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  padded: { paddingHorizontal: spacing.md + 2 },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
