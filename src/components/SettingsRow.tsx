import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SettingsRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** The current setting, displayed at the right. */
  value?: string;
  /** A control at the right, for a row without `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  description,
  icon,
  value,
  trailing,
  isDestructive = false,
  onPress,
}: SettingsRowProps): ReactElement {
  const tone = isDestructive ? 'destructive' : 'primary';
  const content = (
    <>
      {icon && (
        <View style={[styles.icon, isDestructive && styles.destructiveIcon]}>
          <Icon name={icon} tone={tone} size={sizes.iconSmall} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="label" tone="secondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText tone="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <AppPressable onPress={() => onPress()} style={styles.row}>
      {content}
      {!isDestructive && <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  icon: {
    width: sizes.controlSmall,
    height: sizes.controlSmall,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  destructiveIcon: { backgroundColor: colors.destructiveMuted },
  text: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '40%' },
});
