import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { IconLabel } from './IconLabel';

const STATE_LABELS = {
  pending: { icon: 'cloud-upload-outline', label: 'Waiting to sync', tone: 'secondary' },
  failed: { icon: 'alert-circle', label: 'Couldn’t sync', tone: 'destructive' },
  conflict: { icon: 'git-compare-outline', label: 'Edited in two places', tone: 'streak' },
} as const;

interface SyncStateLabelProps {
  state: keyof typeof STATE_LABELS;
  /** Opens the remedy. Omit it inside another pressable, because controls must not be nested. */
  onPress?: () => void;
}

export function SyncStateLabel({ state, onPress }: SyncStateLabelProps): ReactElement {
  const labelProps = STATE_LABELS[state];
  if (!onPress) {
    return <IconLabel {...labelProps} />;
  }
  return (
    <AppPressable aria-label={labelProps.label} onPress={() => onPress()} style={styles.target}>
      <IconLabel {...labelProps} />
      <Icon name="chevron-forward" tone={labelProps.tone} size={sizes.iconInline} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
