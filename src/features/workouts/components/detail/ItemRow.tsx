import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkoutItem } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { IconLabel } from '../../../../components/IconLabel';
import type { ExercisesById } from '../../../../domain/exercises';
import { useAppSelector } from '../../../../store/hooks';
import { colors, spacing } from '../../../../theme';
import { selectWeightUnit } from '../../../account/accountSlice';
import { ComparedRow } from '../../../compare/components/ComparedRow';
import { ExerciseMediaButton } from '../../../exercises/components/ExerciseMediaButton';
import {
  formatRest,
  formatTargetWithWeight,
  getItemExercise,
  type ItemExercise,
} from '../../itemDisplay';
import { SupersetLabel } from '../SupersetLabel';

interface ItemRowProps {
  item: WorkoutItem;
  exercisesById: ExercisesById;
  isComparing: boolean;
}

interface ItemDescriptionProps {
  item: WorkoutItem;
  exercise: ItemExercise;
}

export function ItemRow({ item, exercisesById, isComparing }: ItemRowProps): ReactElement {
  const exercise = getItemExercise(item, exercisesById);
  const comparedExercise = isComparing ? exercisesById.get(item.exerciseId) : undefined;
  const description = <ItemDescription item={item} exercise={exercise} />;
  return (
    <View>
      <View style={styles.row}>
        <ExerciseMediaButton exercise={exercise} />
        {comparedExercise ? (
          <ComparedRow exercise={comparedExercise}>{description}</ComparedRow>
        ) : (
          description
        )}
      </View>
      {item.note !== null && (
        <View style={styles.note}>
          <AppText variant="label" tone="secondary">
            {item.note}
          </AppText>
        </View>
      )}
    </View>
  );
}

function ItemDescription({ item, exercise }: ItemDescriptionProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  return (
    <View accessible style={styles.text}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
  targets: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  note: {
    marginTop: spacing.sm,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.borderStrong,
  },
});
