import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  ExerciseSummary,
  PersonalBest,
  SessionExercise,
  WeightUnit,
} from '../../../api/generated';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MuscleThumbnail } from '../../../components/MuscleThumbnail';
import { calculateSetEstimatedMax } from '../../../domain/estimatedMax';
import { formatQuantity } from '../../../domain/numbers';
import { isWorkingSet, type LoggedExercise } from '../../../domain/sets';
import { sizes, spacing } from '../../../theme';
import { SupersetLabel } from '../../workouts/components/SupersetLabel';
import { getExerciseName } from '../historyText';
import { LoggedSetRow } from './LoggedSetRow';

/** An exercise of a session post has no note. */
export type DisplayedExercise = LoggedExercise &
  Partial<Pick<SessionExercise, 'note' | 'supersetGroup'>>;

interface SessionExerciseCardProps {
  sessionExercise: DisplayedExercise;
  exercise: ExerciseSummary | undefined;
  unit: WeightUnit;
  personalBests?: readonly PersonalBest[];
  onOpenExercise?: (exerciseId: string) => void;
}

type ExerciseTitleProps = Pick<SessionExerciseCardProps, 'sessionExercise' | 'exercise'>;

/** One exercise with its done sets. */
export const SessionExerciseCard = memo(function SessionExerciseCard({
  sessionExercise,
  exercise,
  unit,
  personalBests = [],
  onOpenExercise,
}: SessionExerciseCardProps): ReactElement {
  const sets = sessionExercise.sets.filter((set) => set.done);
  // Without the exercise, these two types display every stored value and imply no estimate.
  const fallbackType = sets.some((set) => set.reps !== null)
    ? 'bodyweight_reps'
    : 'distance_duration';
  const measurementType = exercise?.measurementType ?? fallbackType;
  const hasEstimates = sets.some((set) => calculateSetEstimatedMax(set, measurementType) !== null);
  const title = <ExerciseTitle sessionExercise={sessionExercise} exercise={exercise} />;

  return (
    <Card padding="compact" style={styles.card}>
      {exercise && onOpenExercise ? (
        <AppPressable
          aria-label={`${exercise.name} progress`}
          onPress={() => onOpenExercise(exercise.id)}
          style={styles.header}
        >
          {title}
          <Icon name="chevron-forward" tone="secondary" size={sizes.iconSmall} />
        </AppPressable>
      ) : (
        <View style={styles.header}>{title}</View>
      )}
      {sessionExercise.note ? (
        <AppText variant="label" tone="secondary">
          {sessionExercise.note}
        </AppText>
      ) : null}
      <View style={styles.sets}>
        {hasEstimates && <ColumnHeadings />}
        {sets.map((set, index) => (
          <LoggedSetRow
            key={set.id}
            set={set}
            setNumber={sets.slice(0, index + 1).filter(isWorkingSet).length}
            measurementType={measurementType}
            unit={unit}
            isPersonalBest={personalBests.some(({ setLogId }) => setLogId === set.id)}
          />
        ))}
      </View>
    </Card>
  );
});

function ExerciseTitle({ sessionExercise, exercise }: ExerciseTitleProps): ReactElement {
  const { sets, supersetGroup = null } = sessionExercise;
  const isSkipped = !sets.some((set) => set.done);
  return (
    <>
      <MuscleThumbnail
        muscleGroup={exercise?.muscleGroup ?? 'full_body'}
        size={sizes.touchTarget}
      />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{getExerciseName(exercise)}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" tone="secondary">
            {isSkipped ? 'Skipped' : formatQuantity(sets.filter(isWorkingSet).length, 'set')}
          </AppText>
          <SupersetLabel supersetGroup={supersetGroup} />
        </View>
      </View>
    </>
  );
}

function ColumnHeadings(): ReactElement {
  return (
    <View aria-hidden style={styles.header}>
      <AppText variant="caption" tone="secondary" align="center" style={styles.markerColumn}>
        Set
      </AppText>
      <AppText variant="caption" tone="secondary" style={styles.fill}>
        Weight × reps
      </AppText>
      <AppText variant="caption" tone="secondary">
        Est. max
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  sets: { paddingRight: spacing.xs },
  markerColumn: { width: sizes.touchTarget },
});
