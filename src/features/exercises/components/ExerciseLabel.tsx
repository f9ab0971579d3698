import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { EQUIPMENT_LABELS, MUSCLE_GROUP_LABELS } from '../../../domain/exercises';
import { ExerciseImage } from './ExerciseImage';

interface ExerciseLabelProps {
  exercise: ExerciseSummary;
  /** A further line below the details. */
  children?: ReactNode;
}

export function formatExerciseDetails({ muscleGroup, equipment }: ExerciseSummary): string {
  return `${MUSCLE_GROUP_LABELS[muscleGroup]} · ${EQUIPMENT_LABELS[equipment]}`;
}

/** The image and text of an exercise in a list row. */
export function ExerciseLabel({ exercise, children }: ExerciseLabelProps): ReactElement {
  return (
    <>
      <ExerciseImage exercise={exercise} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{exercise.name}</AppText>
        <AppText variant="label" tone="secondary">
          {formatExerciseDetails(exercise)}
        </AppText>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
