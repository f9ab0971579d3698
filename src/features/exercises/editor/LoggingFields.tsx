import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useActionMenu } from '../../../components/OverlayProvider';
import { SettingsCard } from '../../../components/SettingsCard';
import { EQUIPMENT_LABELS } from '../../../domain/exercises';
import { ChoiceRow } from './ChoiceRow';
import { MEASUREMENT_TYPE_LABELS } from './exerciseFormSchema';
import type { ExerciseControl } from './useExerciseForm';

interface LoggingFieldsProps {
  control: ExerciseControl;
  /** Why the measurement type cannot change, or null if it can. */
  lockReason: string | null;
}

export function LoggingFields({ control, lockReason }: LoggingFieldsProps): ReactElement {
  return (
    <SettingsCard footer={lockReason ?? undefined}>
      <MenuField control={control} name="equipment" label="Equipment" options={EQUIPMENT_LABELS} />
      <MenuField
        control={control}
        name="measurementType"
        label="What you log"
        options={MEASUREMENT_TYPE_LABELS}
        isLocked={lockReason !== null}
      />
    </SettingsCard>
  );
}

interface MenuFieldProps {
  control: ExerciseControl;
  name: 'equipment' | 'measurementType';
  label: string;
  /** Maps each value to its label. */
  options: Record<string, string>;
  isLocked?: boolean;
}

function MenuField({ control, name, label, options, isLocked }: MenuFieldProps): ReactElement {
  const showActionMenu = useActionMenu();
  const { value, onChange } = useController({ control, name }).field;
  const actions = Object.entries(options).map(([optionValue, optionLabel]) => ({
    label: optionLabel,
    isSelected: optionValue === value,
    onPress: () => onChange(optionValue),
  }));
  return (
    <ChoiceRow
      label={label}
      value={options[value] ?? value}
      isLocked={isLocked}
      onPress={() => showActionMenu({ title: label, actions })}
    />
  );
}
