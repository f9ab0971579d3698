import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeasurementType, SetLog, WeightUnit } from '../../../api/generated';
import { AchievementBadge } from '../../../components/AchievementBadge';
import { AppText } from '../../../components/AppText';
import { SET_TYPE_MARKERS } from '../../../components/setTypeMarkers';
import { calculateSetEstimatedMax } from '../../../domain/estimatedMax';
import { formatRpe } from '../../../domain/reps';
import { formatSet } from '../../../domain/setText';
import { formatEstimate } from '../../../domain/weight';
import { sizes, spacing } from '../../../theme';

interface LoggedSetRowProps {
  set: SetLog;
  /** The 1-based position among the working sets. */
  setNumber: number;
  measurementType: MeasurementType;
  unit: WeightUnit;
  isPersonalBest: boolean;
}

export function LoggedSetRow({
  set,
  setNumber,
  measurementType,
  unit,
  isPersonalBest,
}: LoggedSetRowProps): ReactElement {
  const { name, letter, tone } = SET_TYPE_MARKERS[set.setType];
  const estimateKg = calculateSetEstimatedMax(set, measurementType);
  return (
    <View accessible style={styles.row}>
      <AppText
        variant="labelStrong"
        tone={tone}
        align="center"
        aria-label={letter ? name : `${name} ${setNumber}`}
        style={styles.marker}
      >
        {letter ?? setNumber}
      </AppText>
      <View style={styles.values}>
        <AppText isTabular>{formatSet(set, measurementType, unit)}</AppText>
        {set.rpe !== null && (
          <AppText variant="caption" tone="secondary">
            {formatRpe(set.rpe)}
          </AppText>
        )}
        {isPersonalBest && <AchievementBadge kind="personal_best" size={sizes.icon} />}
      </View>
      {estimateKg !== null && (
        <AppText
          variant="label"
          tone={isPersonalBest ? 'accent' : 'secondary'}
          isTabular
          aria-label={`Estimated max ${formatEstimate(estimateKg, unit)}`}
        >
          {formatEstimate(estimateKg, unit)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { width: sizes.touchTarget },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
