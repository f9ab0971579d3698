import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  variant?: 'caption' | 'label';
}

/** A line of metadata with a leading icon, such as "Private". */
export function IconLabel({
  icon,
  label,
  tone = 'secondary',
  variant = 'caption',
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} tone={tone} size={sizes.iconInline} />
      </View>
      <AppText variant={variant} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
  // The height limit keeps the icon beside the first line of a label that wraps.
  icon: { maxHeight: spacing.xl, justifyContent: 'center' },
  label: { flexShrink: 1 },
});
