import type { ReactElement } from 'react';

import type { MuscleGroup } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { MUSCLE_GROUP_LABELS, MUSCLE_GROUPS } from '../../../domain/exercises';

interface MuscleGroupFilterProps {
  /** Null matches every muscle group. */
  value: MuscleGroup | null;
  onChange: (muscleGroup: MuscleGroup | null) => void;
}

export function MuscleGroupFilter({ value, onChange }: MuscleGroupFilterProps): ReactElement {
  return (
    <ChipRow>
      <Chip role="radio" label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {MUSCLE_GROUPS.map((muscleGroup) => (
        <Chip
          key={muscleGroup}
          role="radio"
          label={MUSCLE_GROUP_LABELS[muscleGroup]}
          isSelected={muscleGroup === value}
          onPress={() => onChange(muscleGroup === value ? null : muscleGroup)}
        />
      ))}
    </ChipRow>
  );
}
