import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, spacing } from '../../theme';
import { AppText } from '../AppText';
import type { ChartLayout } from './chartLayout';

const VALUE_ROW_HEIGHT = 24;
const DATE_LABEL_WIDTH = 72;
/** The smallest x at which a centred date label stays inside the chart. */
const MIN_DATE_LABEL_X = 20;

const LABEL_PROPS = {
  variant: 'caption',
  tone: 'secondary',
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.compact,
} as const;

interface ChartAxesProps {
  layout: ChartLayout;
  formatTick: (value: number) => string;
}

export function ChartAxes({ layout, formatTick }: ChartAxesProps): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      {layout.valueTicks.map(({ value, y }) => (
        <View key={value} style={[styles.valueRow, { top: y - VALUE_ROW_HEIGHT / 2 }]}>
          <View style={[styles.gridLine, { width: layout.area.right }]} />
          <AppText {...LABEL_PROPS} isTabular style={styles.valueLabel}>
            {formatTick(value)}
          </AppText>
        </View>
      ))}
      {layout.dateTicks.map(({ label, x }) => (
        <AppText
          key={x}
          {...LABEL_PROPS}
          align="center"
          style={[styles.dateLabel, { left: Math.max(x, MIN_DATE_LABEL_X) - DATE_LABEL_WIDTH / 2 }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: VALUE_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  gridLine: { flexShrink: 1, height: 1, backgroundColor: colors.border },
  valueLabel: { flexShrink: 0 },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
});
