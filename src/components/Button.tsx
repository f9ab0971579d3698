import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  maxFontScales,
  opacities,
  radii,
  sizes,
  spacing,
  toneColors,
  type Tone,
} from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { backgroundColor: colors.primary, tone: 'inverse' },
  secondary: { backgroundColor: colors.control, tone: 'primary' },
  accent: { backgroundColor: colors.accentMuted, tone: 'accent' },
  destructive: { backgroundColor: colors.destructiveMuted, tone: 'destructive' },
  plain: { backgroundColor: colors.transparent, tone: 'secondary' },
} as const satisfies Record<string, { backgroundColor: string; tone: Tone }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Visible height: 36, 44 or 52 pt. The touch target is at least 44 pt in each size. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, such as "Follow Nadia" for "Follow". */
  'aria-label'?: string;
  /** Placement within the parent, such as `flex` or `alignSelf`. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, tone } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <AppPressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.surface, styles[size], { backgroundColor }]}>
        <View style={[styles.content, isLoading && styles.hidden]}>
          {icon && <Icon name={icon} tone={tone} size={isSmall ? 16 : sizes.iconSmall} />}
          <AppText
            variant={isSmall ? 'labelStrong' : 'bodyStrong'}
            tone={tone}
            align="center"
            maxFontSizeMultiplier={maxFontScales.compact}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        {isLoading && (
          <ActivityIndicator aria-hidden color={toneColors[tone]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  surface: { borderRadius: radii.pill, justifyContent: 'center', paddingVertical: spacing.xs },
  small: { minHeight: sizes.controlSmall, paddingHorizontal: spacing.md + 2 },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg + 2 },
  large: { minHeight: sizes.controlLarge, paddingHorizontal: spacing.lg + 2 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  disabled: { opacity: opacities.disabled },
});
