import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  ExerciseSummary,
  MeasurementType,
  WeightUnit,
  WorkoutItem,
} from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { IconLabel } from '../../../components/IconLabel';
import { getTitleVariant } from '../../../components/titleVariant';
import type { ExerciseHistoryEntry } from '../../../domain/exerciseHistory';
import { isWorkingSet } from '../../../domain/sets';
import { formatSetList } from '../../../domain/setText';
import { spacing } from '../../../theme';
import { ExerciseMediaButton } from '../../exercises/components/ExerciseMediaButton';
import { getExerciseName } from '../../history/historyText';
import { SupersetLabel } from '../../workouts/components/SupersetLabel';
import { formatRest, formatTargetWithWeight } from '../../workouts/itemDisplay';
import type { DraftExercise } from '../draft/sessionDraft';

interface ExerciseHeaderProps {
  draftExercise: DraftExercise;
  exercise: ExerciseSummary | undefined;
  measurementType: MeasurementType;
  previousEntry: ExerciseHistoryEntry | undefined;
  isFirstTime: boolean;
  workoutItem: WorkoutItem | undefined;
  unit: WeightUnit;
  onOpenMenu: () => void;
}

export function ExerciseHeader({
  draftExercise: { exerciseId, note, restSec, supersetGroup },
  exercise,
  measurementType,
  previousEntry,
  isFirstTime,
  workoutItem,
  unit,
  onOpenMenu,
}: ExerciseHeaderProps): ReactElement {
  const name = getExerciseName(exercise);
  const previousWorkingSets = previousEntry?.sets.filter(isWorkingSet) ?? [];
  const previousNote = previousEntry?.session.exercises.find(
    (other) => other.exerciseId === exerciseId && other.note !== null,
  )?.note;
  const hasDetails = workoutItem !== undefined || restSec !== null || supersetGroup !== null;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <ExerciseMediaButton exercise={exercise ?? { name, muscleGroup: 'full_body' }} />
        <View style={styles.title}>
          <AppText role="heading" variant={getTitleVariant(name, 'heading')}>
            {name}
          </AppText>
          {previousWorkingSets.length > 0 && (
            <AppText variant="label" tone="secondary">
              Last time: {formatSetList(previousWorkingSets, measurementType, unit)}
            </AppText>
          )}
          {isFirstTime && (
            <AppText variant="label" tone="secondary">
              First time
            </AppText>
          )}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`${name} options`}
          variant="plain"
          onPress={onOpenMenu}
        />
      </View>
      {hasDetails && (
        <View style={styles.details}>
          <SupersetLabel supersetGroup={supersetGroup} />
          {workoutItem && (
            <IconLabel
              icon="flag-outline"
              label={`Target ${formatTargetWithWeight(workoutItem, measurementType, unit)}`}
            />
          )}
          {restSec !== null && <IconLabel icon="timer-outline" label={formatRest(restSec)} />}
        </View>
      )}
      {workoutItem?.note ? (
        <IconLabel icon="clipboard-outline" variant="label" label={workoutItem.note} />
      ) : null}
      {previousNote ? (
        <AppText variant="label" tone="secondary" numberOfLines={2}>
          Last note: {previousNote}
        </AppText>
      ) : null}
      {note ? (
        <IconLabel icon="create-outline" variant="label" tone="primary" label={note} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
