import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import type { ExerciseHistory } from '../../../domain/exerciseHistory';
import { sizes, spacing } from '../../../theme';
import type { HistoryViewProps } from '../../history/historyViewProps';
import { listExercisesByRecency } from '../exerciseOrder';
import type { RangeSelectionProps } from './ExerciseGraph';
import { ExerciseProgressList } from './ExerciseProgressList';
import { MissingExerciseState } from './MissingExerciseState';
import { ProgressPickerSheet } from './ProgressPickerSheet';

export interface ExerciseSelectionProps {
  /** Null selects the most recently trained exercise. */
  selectedExerciseId: string | null;
  onSelectExercise: (exerciseId: string) => void;
}

interface ExerciseProgressBrowserProps
  extends HistoryViewProps, ExerciseSelectionProps, RangeSelectionProps {
  history: ExerciseHistory;
}

/** An exercise picker above the progress of the selected exercise. */
export function ExerciseProgressBrowser({
  selectedExerciseId,
  onSelectExercise,
  exercisesById,
  ...listProps
}: ExerciseProgressBrowserProps): ReactElement {
  const { history, unit, today } = listProps;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const exercises = useMemo(
    () => listExercisesByRecency(history, exercisesById),
    [history, exercisesById],
  );
  const exercise = exercises.find(({ id }) => id === selectedExerciseId) ?? exercises[0];
  if (!exercise) {
    return <MissingExerciseState />;
  }

  function selectExercise(exerciseId: string): void {
    setIsPickerOpen(false);
    onSelectExercise(exerciseId);
  }

  return (
    <>
      <ExerciseProgressList exercise={exercise} {...listProps}>
        <Card
          padding="none"
          aria-label={`${exercise.name}, change exercise`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.picker}
        >
          <MuscleThumbnail muscleGroup={exercise.muscleGroup} size={sizes.touchTarget} />
          <AppText variant="bodyStrong" style={styles.name}>
            {exercise.name}
          </AppText>
          <Icon name="chevron-down" size={sizes.iconSmall} />
        </Card>
      </ExerciseProgressList>
      {isPickerOpen && (
        <ProgressPickerSheet
          exercises={exercises}
          history={history}
          selectedExerciseId={exercise.id}
          unit={unit}
          today={today}
          onSelect={selectExercise}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  name: { flex: 1 },
});
