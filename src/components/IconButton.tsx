import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MAX_BADGE_COUNT = 99;

const VARIANTS = {
  primary: { backgroundColor: colors.primary, tone: 'inverse' },
  secondary: { backgroundColor: colors.control, tone: 'primary' },
  accent: { backgroundColor: colors.accentMuted, tone: 'accent' },
  plain: { backgroundColor: colors.transparent, tone: 'secondary' },
} as const satisfies Record<string, { backgroundColor: string; tone: Tone }>;

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Number of unread items. Above 0 it is displayed, and appended to `label` as ", 3 new". */
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { backgroundColor, tone } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} size={sizes.iconSmall + 2} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" tone="inverse" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  disabled: { opacity: opacities.disabled },
});
