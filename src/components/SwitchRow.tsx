import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii } from '../theme';
import { AppPressable } from './AppPressable';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the platform Switch is smaller than a touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  return (
    <AppPressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={isDisabled && styles.disabled}
    >
      <SettingsRow
        label={label}
        description={description}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={[styles.thumb, value && styles.checkedThumb]} />
          </View>
        }
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlSelected,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  checkedThumb: { backgroundColor: colors.textInverse },
  disabled: { opacity: opacities.disabled },
});
