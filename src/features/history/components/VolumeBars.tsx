import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeekTotals } from '../../../domain/weeklyTotals';
import { colors, radii } from '../../../theme';

/** Keeps a week without volume visible. */
const MIN_BAR_HEIGHT = 3;

interface VolumeBarsProps {
  weeks: readonly WeekTotals[];
  selectedIndex: number;
  height: number;
}

/** One bar per week in columns of equal width, on a scale that starts at 0. */
export function VolumeBars({ weeks, selectedIndex, height }: VolumeBarsProps): ReactElement {
  const maxVolumeKg = Math.max(1, ...weeks.map((week) => week.volumeKg));
  return (
    <View style={[styles.row, { height }]}>
      {weeks.map(({ period, volumeKg }, index) => (
        <View key={period.firstDate} style={styles.column}>
          <View
            style={[
              styles.bar,
              index === selectedIndex && styles.selected,
              { height: Math.max(MIN_BAR_HEIGHT, (volumeKg / maxVolumeKg) * height) },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '68%', borderRadius: radii.small, backgroundColor: colors.borderStrong },
  selected: { backgroundColor: colors.volume },
});
