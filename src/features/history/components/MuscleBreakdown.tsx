import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MuscleMap } from '../../../components/MuscleMap';
import { ProgressBar } from '../../../components/ProgressBar';
import { MUSCLE_GROUP_LABELS, type ExercisesById } from '../../../domain/exercises';
import { getTrainedMuscles } from '../../../domain/muscles';
import { formatQuantity } from '../../../domain/numbers';
import { isWorkingSet, type LoggedExercise } from '../../../domain/sets';
import { countSetsByMuscleGroup } from '../../../domain/totals';
import { spacing } from '../../../theme';

const MAP_SIZE = 116;

interface MuscleBreakdownProps {
  exercises: readonly LoggedExercise[];
  exercisesById: ExercisesById;
}

/** A muscle map beside the working sets per muscle group. Renders nothing if there are none. */
export function MuscleBreakdown({
  exercises,
  exercisesById,
}: MuscleBreakdownProps): ReactElement | null {
  const setCounts = countSetsByMuscleGroup(exercises, exercisesById);
  const maxSetCount = setCounts[0]?.setCount;
  if (maxSetCount === undefined) {
    return null;
  }

  const trainedExercises = exercises.filter(({ sets }) => sets.some(isWorkingSet));
  return (
    <Card style={styles.card}>
      <MuscleMap {...getTrainedMuscles(trainedExercises, exercisesById)} size={MAP_SIZE} />
      <View style={styles.rows}>
        {setCounts.map(({ muscleGroup, setCount }) => (
          <View key={muscleGroup} accessible style={styles.row}>
            <View style={styles.labels}>
              <AppText variant="label">{MUSCLE_GROUP_LABELS[muscleGroup]}</AppText>
              <AppText variant="caption" tone="secondary">
                {formatQuantity(setCount, 'set')}
              </AppText>
            </View>
            <View aria-hidden>
              <ProgressBar
                label={MUSCLE_GROUP_LABELS[muscleGroup]}
                progress={setCount / maxSetCount}
                tone="accent"
              />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  rows: { flex: 1, alignSelf: 'center', gap: spacing.sm },
  row: { gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
