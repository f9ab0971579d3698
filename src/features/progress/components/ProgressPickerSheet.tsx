import { useMemo, useState, type ReactElement } from 'react';

import type { ExerciseSummary, WeightUnit } from '../../../api/generated';
import { BottomSheet } from '../../../components/BottomSheet';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { ScreenToolbar } from '../../../components/ScreenToolbar';
import { SearchField } from '../../../components/SearchField';
import type { ExerciseHistory } from '../../../domain/exerciseHistory';
import { searchExercises } from '../../../domain/exerciseSearch';
import { TEXT_LIMITS } from '../../../domain/limits';
import { ProgressPickerRow } from './ProgressPickerRow';

interface ProgressPickerSheetProps {
  exercises: readonly ExerciseSummary[];
  history: ExerciseHistory;
  selectedExerciseId: string;
  unit: WeightUnit;
  today: Date;
  onSelect: (exerciseId: string) => void;
  onClose: () => void;
}

export function ProgressPickerSheet({
  exercises,
  history,
  selectedExerciseId,
  onClose,
  ...rowProps
}: ProgressPickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const results = useMemo(() => {
    const matches = searchExercises(exercises, query);
    return [
      ...matches.filter(({ id }) => history.has(id)),
      ...matches.filter(({ id }) => !history.has(id)),
    ];
  }, [exercises, history, query]);

  return (
    <BottomSheet title="Choose an exercise" isScrollable={false} onClose={onClose}>
      <ScreenToolbar>
        <SearchField
          label="Search exercises"
          value={query}
          onChangeText={setQuery}
          maxLength={TEXT_LIMITS.search.max}
        />
      </ScreenToolbar>
      <PagedList
        data={results}
        renderItem={({ item }) => (
          <ProgressPickerRow
            exercise={item}
            entries={history.get(item.id)}
            isSelected={item.id === selectedExerciseId}
            {...rowProps}
          />
        )}
        emptyState={
          <EmptyState
            illustration="search"
            title="No exercises found"
            message="Try a shorter name or a muscle group."
          />
        }
      />
    </BottomSheet>
  );
}
