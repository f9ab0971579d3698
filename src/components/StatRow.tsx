import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** `card` centres the figures in their own card; `inline` aligns them left without one. */
  variant?: 'card' | 'inline';
}

interface StatCellProps {
  stat: Stat;
  align: 'left' | 'center';
}

export function StatRow({ stats, variant = 'card' }: StatRowProps): ReactElement {
  const cells = stats.map((stat) => (
    <StatCell key={stat.label} stat={stat} align={variant === 'card' ? 'center' : 'left'} />
  ));
  if (variant === 'inline') {
    return <View style={styles.inline}>{cells}</View>;
  }
  return <Card style={styles.card}>{cells}</Card>;
}

function StatCell({ stat, align }: StatCellProps): ReactElement {
  const { label, value, tone, onPress } = stat;
  const style = [styles.cell, align === 'center' && styles.centeredCell];
  const content = (
    <>
      <AppText variant="heading" tone={tone} align={align}>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary" align={align}>
        {label}
      </AppText>
    </>
  );
  if (onPress) {
    return (
      <AppPressable aria-label={`${value} ${label}`} onPress={() => onPress()} style={style}>
        {content}
      </AppPressable>
    );
  }
  return (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md + 2,
  },
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg + spacing.xs },
  cell: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  centeredCell: { flexGrow: 1, minWidth: '22%' },
});
