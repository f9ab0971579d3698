import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import type { PlottedPoint } from './chartGeometry';

interface ChartTooltipProps {
  point: PlottedPoint;
  chartWidth: number;
  formatValue: (value: number) => string;
}

/** Sits beside the cursor, on the side with more room, so it never covers the selected point. */
export function ChartTooltip({ point, chartWidth, formatValue }: ChartTooltipProps): ReactElement {
  const position =
    point.x < chartWidth / 2
      ? { left: point.x + spacing.md }
      : { right: chartWidth - point.x + spacing.md };
  return (
    <View style={[styles.tooltip, position]}>
      <AppText variant="bodyStrong">{formatValue(point.value)}</AppText>
      <AppText variant="caption" tone="secondary">
        {format(point.timestamp, 'd MMM yyyy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceElevated,
    pointerEvents: 'none',
  },
});
