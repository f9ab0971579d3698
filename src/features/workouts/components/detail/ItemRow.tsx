import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkoutItem } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { IconLabel } from '../../../../components/IconLabel';
import { MuscleThumbnail } from '../../../../components/MuscleThumbnail';
import { useAppSelector } from '../../../../store/hooks';
import { colors, spacing } from '../../../../theme';
import { selectWeightUnit } from '../../../account/accountSlice';
import { formatRest, formatTargetWithWeight, type ItemExercise } from '../../itemDisplay';
import { SupersetLabel } from '../SupersetLabel';

interface ItemRowProps {
  item: WorkoutItem;
  exercise: ItemExercise;
}

export function ItemRow({ item, exercise }: ItemRowProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  return (
    <View accessible style={styles.row}>
      <MuscleThumbnail muscleGroup={exercise.muscleGroup} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{exercise.name}</AppText>
        <View style={styles.targets}>
          <AppText variant="label" tone="secondary">
            {formatTargetWithWeight(item, exercise.measurementType, unit)}
          </AppText>
          {item.restSec !== null && (
            <View aria-label={`Rest ${formatRest(item.restSec)}`}>
              <IconLabel icon="timer-outline" variant="label" label={formatRest(item.restSec)} />
            </View>
          )}
          <SupersetLabel supersetGroup={item.supersetGroup} />
        </View>
        {item.note !== null && (
          <View style={styles.note}>
            <AppText variant="label" tone="secondary">
              {item.note}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
  targets: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  note: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
});
