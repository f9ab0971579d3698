import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { listWeeklyTotals } from '../../../domain/weeklyTotals';
import { formatVolume } from '../../../domain/weight';
import { sizes, spacing } from '../../../theme';
import { VolumeBars } from './VolumeBars';
import { WeeklyVolumeSheet, type WeeklyVolumeProps } from './WeeklyVolumeSheet';

const WEEK_COUNT = 8;
const CHART_HEIGHT = 52;

/** The volume of the current week beside the trend. It opens the figures of every week. */
export function WeeklyVolumeCard(props: WeeklyVolumeProps): ReactElement {
  const { sessions, exercisesById, unit, today } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const weeks = useMemo(
    () => listWeeklyTotals(sessions, exercisesById, today, WEEK_COUNT),
    [sessions, exercisesById, today],
  );
  const volumeText = formatVolume(weeks.at(-1)?.volumeKg ?? 0, unit);

  return (
    <>
      <Card
        aria-label={`Weekly volume, ${volumeText} this week`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.card}
      >
        <View style={styles.figures}>
          <AppText variant="caption" tone="secondary">
            Volume this week
          </AppText>
          <AppText variant="title">{volumeText}</AppText>
          <View style={styles.link}>
            <AppText variant="captionStrong" tone="accent">
              Sets per muscle
            </AppText>
            <Icon name="chevron-forward" tone="accent" size={sizes.iconInline} />
          </View>
        </View>
        <View style={styles.chart}>
          <VolumeBars weeks={weeks} selectedIndex={WEEK_COUNT - 1} height={CHART_HEIGHT} />
        </View>
      </Card>
      {isSheetOpen && <WeeklyVolumeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center' },
  chart: { width: '40%' },
});
