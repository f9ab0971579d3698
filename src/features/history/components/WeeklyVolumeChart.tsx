import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { WeightUnit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { parseCalendarDate } from '../../../domain/dates';
import type { WeekTotals } from '../../../domain/weeklyTotals';
import { formatVolume } from '../../../domain/weight';
import { maxFontScales, spacing } from '../../../theme';
import { VolumeBars } from './VolumeBars';

const CHART_HEIGHT = 120;
const WEEKS_PER_LABEL = 3;

interface WeeklyVolumeChartProps {
  weeks: readonly WeekTotals[];
  unit: WeightUnit;
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

export function WeeklyVolumeChart({
  weeks,
  unit,
  selectedIndex,
  onSelectIndex,
}: WeeklyVolumeChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart(({ x }) => {
      const index = Math.floor((x / width) * weeks.length);
      if (weeks[index]) onSelectIndex(index);
    });
  const volumes = weeks.map((week) => formatVolume(week.volumeKg, unit));

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={`Volume per week, oldest first: ${volumes.join(', ')}`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        <VolumeBars weeks={weeks} selectedIndex={selectedIndex} height={CHART_HEIGHT} />
        <View style={styles.labels}>
          {weeks
            .filter((_week, index) => index % WEEKS_PER_LABEL === 0)
            .map(({ period }) => (
              <AppText
                key={period.firstDate}
                variant="caption"
                tone="secondary"
                maxFontSizeMultiplier={maxFontScales.compact}
                style={styles.label}
              >
                {format(parseCalendarDate(period.firstDate), 'd MMM')}
              </AppText>
            ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm, paddingBottom: spacing.sm },
  labels: { flexDirection: 'row' },
  label: { flex: 1, paddingLeft: spacing.xs },
});
