import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { MeasurementType, WeightUnit, WorkoutItem } from '../../../../api/generated';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { FormTextField } from '../../../../components/FormTextField';
import { isMeasuredInReps } from '../../../../domain/sets';
import { useAppSelector } from '../../../../store/hooks';
import { spacing } from '../../../../theme';
import { selectWeightUnit } from '../../../account/accountSlice';
import type { ItemExercise } from '../../itemDisplay';
import { createItemSchema, getItemFormValues, type ItemFormValues } from '../../itemSchema';
import { RestField } from './RestField';

const WEIGHT_LABELS: Partial<Record<MeasurementType, string>> = {
  bodyweight_reps: 'Added',
  assisted_reps: 'Assist',
};

interface ItemSheetProps {
  item: WorkoutItem;
  exercise: ItemExercise;
  /** The field that receives the focus. */
  initialField: keyof ItemFormValues;
  /** Each way to close the sheet applies its input. Invalid input keeps it open. */
  onClose: (updatedItem: WorkoutItem) => void;
}

interface NumberField {
  name: keyof ItemFormValues;
  label: string;
}

export function ItemSheet({ item, exercise, initialField, onClose }: ItemSheetProps): ReactElement {
  const unit = useAppSelector(selectWeightUnit);
  const { control, handleSubmit, setFocus } = useForm<ItemFormValues, unknown, WorkoutItem>({
    resolver: standardSchemaResolver(createItemSchema(item, unit)),
    defaultValues: getItemFormValues(item, unit),
  });
  const numberFields = listNumberFields(exercise.measurementType, unit);

  function submitItem(): Promise<void> {
    return handleSubmit(onClose)();
  }

  return (
    <BottomSheet
      title={exercise.name}
      onClose={submitItem}
      footer={<Button label="Done" onPress={submitItem} />}
    >
      <View style={styles.row}>
        {numberFields.map(({ name, label }, index) => (
          <View key={name} style={name === 'weight' ? styles.wideCell : styles.cell}>
            <FormTextField
              control={control}
              name={name}
              label={label}
              placeholder="–"
              inputMode={name === 'weight' ? 'decimal' : 'numeric'}
              autoFocus={name === initialField}
              selectTextOnFocus
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(numberFields[index + 1]?.name ?? 'note')}
            />
          </View>
        ))}
      </View>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Grip, tempo, seat height…"
        hint="Anyone who can see this workout can read its notes."
        autoFocus={initialField === 'note'}
        multiline
      />
      <Controller
        control={control}
        name="restSec"
        render={({ field }) => <RestField value={field.value} onChange={field.onChange} />}
      />
    </BottomSheet>
  );
}

function listNumberFields(measurementType: MeasurementType, unit: WeightUnit): NumberField[] {
  const sets: NumberField = { name: 'sets', label: 'Sets' };
  if (!isMeasuredInReps(measurementType)) {
    return [sets, { name: 'minutes', label: 'Minutes' }, { name: 'seconds', label: 'Seconds' }];
  }
  const weightLabel = `${WEIGHT_LABELS[measurementType] ?? 'Weight'} (${unit})`;
  return [sets, { name: 'reps', label: 'Reps' }, { name: 'weight', label: weightLabel }];
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  wideCell: { flex: 1.5 },
});
