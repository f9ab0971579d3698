import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MuscleGroup } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { MuscleThumbnail } from '../../../../components/MuscleThumbnail';
import type { WorkoutTotals } from '../../../../domain/totals';
import { formatWorkoutTotals } from '../../../../domain/workoutText';
import { spacing } from '../../../../theme';

/** Below this window width, a smaller thumbnail leaves room for the text. */
const COMPACT_WINDOW_WIDTH = 360;

interface WorkoutRowContentProps {
  title: string;
  muscleGroup: MuscleGroup;
  totals: WorkoutTotals;
  /** The line below the totals. */
  children: ReactNode;
}

export function WorkoutRowContent({
  title,
  muscleGroup,
  totals,
  children,
}: WorkoutRowContentProps): ReactElement {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  return (
    <View style={styles.row}>
      <MuscleThumbnail muscleGroup={muscleGroup} size={isCompact ? 48 : 64} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="label" tone="secondary">
          {formatWorkoutTotals(totals)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
