import type { ReactElement } from 'react';

import type { ExerciseCountFilter } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useActionMenu } from '../../../components/OverlayProvider';
import { MUSCLE_GROUP_LABELS, MUSCLE_GROUPS } from '../../../domain/exercises';
import type { WorkoutFilters } from '../exploreEndpoints';

const EXERCISE_COUNT_OPTIONS = [undefined, 'one_to_three', 'four_to_six', 'seven_or_more'] as const;

const EXERCISE_COUNT_LABELS: Record<ExerciseCountFilter, string> = {
  one_to_three: '1–3 exercises',
  four_to_six: '4–6 exercises',
  seven_or_more: '7+ exercises',
};

interface WorkoutFilterRowProps {
  filters: WorkoutFilters;
  onChange: (filters: WorkoutFilters) => void;
}

export function WorkoutFilterRow({ filters, onChange }: WorkoutFilterRowProps): ReactElement {
  const showActionMenu = useActionMenu();

  function showExerciseCountMenu(): void {
    showActionMenu({
      title: 'Number of exercises',
      actions: EXERCISE_COUNT_OPTIONS.map((exerciseCount) => ({
        label: getExerciseCountLabel(exerciseCount),
        isSelected: exerciseCount === filters.exerciseCount,
        onPress: () => onChange({ ...filters, exerciseCount }),
      })),
    });
  }

  return (
    <ChipRow>
      <Chip
        role="button"
        label={getExerciseCountLabel(filters.exerciseCount)}
        trailingIcon="chevron-down"
        isSelected={filters.exerciseCount !== undefined}
        onPress={showExerciseCountMenu}
      />
      {MUSCLE_GROUPS.map((muscleGroup) => {
        const isSelected = muscleGroup === filters.muscleGroup;
        return (
          <Chip
            key={muscleGroup}
            label={MUSCLE_GROUP_LABELS[muscleGroup]}
            isSelected={isSelected}
            onPress={() =>
              onChange({ ...filters, muscleGroup: isSelected ? undefined : muscleGroup })
            }
          />
        );
      })}
    </ChipRow>
  );
}

function getExerciseCountLabel(exerciseCount: ExerciseCountFilter | undefined): string {
  return exerciseCount === undefined ? 'Any length' : EXERCISE_COUNT_LABELS[exerciseCount];
}
