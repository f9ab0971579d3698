import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { sizes, spacing } from '../../../theme';

interface ChoiceRowProps {
  label: string;
  value: string;
  isLocked?: boolean;
  onPress: () => void;
}

/** Shows `value` below `label`, where a long value has the full width. */
export function ChoiceRow({
  label,
  value,
  isLocked = false,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <AppPressable
      aria-label={`${label}: ${value}`}
      disabled={isLocked}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="caption" tone="secondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" tone={isLocked ? 'secondary' : 'primary'}>
          {value}
        </AppText>
      </View>
      <Icon
        name={isLocked ? 'lock-closed-outline' : 'chevron-forward'}
        tone="secondary"
        size={sizes.iconSmall}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
