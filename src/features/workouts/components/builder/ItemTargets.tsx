import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Account, WorkoutItem } from '../../../../api/generated';
import { AppPressable } from '../../../../components/AppPressable';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { formatDuration } from '../../../../domain/duration';
import { formatQuantity } from '../../../../domain/numbers';
import { formatReps } from '../../../../domain/reps';
import { isMeasuredInReps } from '../../../../domain/sets';
import { formatWeight } from '../../../../domain/weight';
import { useAppSelector } from '../../../../store/hooks';
import { colors, radii, sizes, spacing } from '../../../../theme';
import { selectAccount } from '../../../account/accountSlice';
import { formatRest, type ItemExercise } from '../../itemDisplay';
import type { ItemFormValues } from '../../itemSchema';

interface ItemTargetsProps {
  item: WorkoutItem;
  exercise: ItemExercise;
  onEditField: (field: keyof ItemFormValues) => void;
}

interface Target {
  field: keyof ItemFormValues;
  name: string;
  /** Null if the item does not set this target. */
  value: string | null;
  placeholder?: string;
  icon?: IconName;
}

/** One button for each target of `item`. */
export function ItemTargets({ item, exercise, onEditField }: ItemTargetsProps): ReactElement {
  const account = useAppSelector(selectAccount);
  return (
    <View style={styles.row}>
      {listTargets(item, exercise, account).map(({ field, name, value, placeholder, icon }) => {
        const tone = value === null ? 'secondary' : 'primary';
        return (
          <AppPressable
            key={field}
            aria-label={`${name} for ${exercise.name}: ${value ?? 'not set'}`}
            onPress={() => onEditField(field)}
            style={styles.target}
          >
            {icon && <Icon name={icon} tone={tone} size={sizes.iconInline} />}
            <AppText variant="labelStrong" tone={tone}>
              {value ?? placeholder ?? name}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

function listTargets(item: WorkoutItem, exercise: ItemExercise, account: Account): Target[] {
  const { targetSets, targetReps, targetDurationSec, targetWeightKg, enteredUnit, restSec } = item;
  const sets: Target = { field: 'sets', name: 'Sets', value: formatQuantity(targetSets, 'set') };
  const rest: Target = {
    field: 'restSec',
    name: 'Rest',
    value: restSec === null ? null : formatRest(restSec),
    placeholder: formatRest(account.defaultRestSec),
    icon: 'timer-outline',
  };
  if (!isMeasuredInReps(exercise.measurementType)) {
    const duration = targetDurationSec === null ? null : formatDuration(targetDurationSec);
    return [sets, { field: 'minutes', name: 'Time', value: duration }, rest];
  }

  const weight =
    targetWeightKg === null ? null : formatWeight(targetWeightKg, enteredUnit, account.unit);
  return [
    sets,
    { field: 'reps', name: 'Reps', value: targetReps === null ? null : formatReps(targetReps) },
    { field: 'weight', name: 'Weight', value: weight },
    rest,
  ];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  target: {
    flexGrow: 1,
    minWidth: '21%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
