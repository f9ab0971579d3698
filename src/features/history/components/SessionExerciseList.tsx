import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PersonalBest, WeightUnit } from '../../../api/generated';
import type { ExercisesById } from '../../../domain/exercises';
import { spacing } from '../../../theme';
import { SessionExerciseCard, type DisplayedExercise } from './SessionExerciseCard';

interface SessionExerciseListProps {
  exercises: readonly DisplayedExercise[];
  exercisesById: ExercisesById;
  unit: WeightUnit;
  /** The sets that these reference get a badge. */
  personalBests?: readonly PersonalBest[];
  onOpenExercise?: (exerciseId: string) => void;
}

/** Every done set of a session, for use inside a scroll view or a list header. */
export function SessionExerciseList({
  exercises,
  exercisesById,
  ...cardProps
}: SessionExerciseListProps): ReactElement {
  return (
    <View style={styles.list}>
      {exercises.map((sessionExercise, index) => (
        <SessionExerciseCard
          key={index}
          sessionExercise={sessionExercise}
          exercise={exercisesById.get(sessionExercise.exerciseId)}
          {...cardProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
