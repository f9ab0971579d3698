import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useToast } from '../../../components/OverlayProvider';
import { useAsyncAction } from '../../../components/useAsyncAction';
import type { ExercisesById } from '../../../domain/exercises';
import { LIMITS } from '../../../domain/limits';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import { selectSessionWorkout } from '../selectors';
import { findWorkoutChanges, type WorkoutChanges } from './workoutFromSession';
import { saveSessionAsWorkout, updateWorkoutFromSession } from './workoutThunks';

interface WorkoutOfferProps {
  session: Session;
}

interface OfferCardProps {
  title: string;
  message: string;
  actionLabel: string;
  successMessage: string;
  onAccept: () => Promise<void>;
}

function describeChanges(changes: WorkoutChanges, exercisesById: ExercisesById): string {
  const describeList = (verb: string, exerciseIds: string[]): string[] => {
    const names = exerciseIds.map((id) => getExerciseName(exercisesById.get(id)));
    return names.length === 0 ? [] : [`${verb} ${names.join(', ')}.`];
  };
  const sentences = [
    ...describeList('Adds', changes.addedExerciseIds),
    ...describeList('Removes', changes.removedExerciseIds),
  ];
  if (sentences.length === 0) sentences.push('Uses the order and supersets of this session.');
  if (changes.hasTargetWeights) sentences.push('Target weights become what you lifted.');
  return sentences.join(' ');
}

/** Offers to save `session` as a workout, or to apply its changed exercises to its workout. */
export function WorkoutOffer({ session }: WorkoutOfferProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const exercisesById = useAppSelector(selectExercisesById);
  const workout = useAppSelector((state) => selectSessionWorkout(state, session));
  if (session.exercises.length > LIMITS.exercisesPerWorkout.max) return null;

  if (!workout) {
    return (
      <OfferCard
        title="Do this one again?"
        message="Keep these exercises in your Library, and start them with one tap."
        actionLabel="Save as workout"
        successMessage="Saved to your Library"
        onAccept={() => dispatch(saveSessionAsWorkout(session))}
      />
    );
  }

  const changes = findWorkoutChanges(session, workout);
  // A trainer's plan does not follow a deviation in one session.
  if (changes === null || workout.assignedById !== null) return null;
  return (
    <OfferCard
      title={`Update “${workout.title}”?`}
      message={describeChanges(changes, exercisesById)}
      actionLabel="Update workout"
      successMessage="Workout updated"
      onAccept={() => dispatch(updateWorkoutFromSession(workout, session))}
    />
  );
}

function OfferCard({
  title,
  message,
  actionLabel,
  successMessage,
  onAccept,
}: OfferCardProps): ReactElement {
  const showToast = useToast();
  const [acceptOffer, isSaving] = useAsyncAction(async () => {
    await onAccept();
    showToast({ message: successMessage, tone: 'success' });
  });
  return (
    <Card variant="dashed" style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" tone="secondary">
          {message}
        </AppText>
      </View>
      <Button
        label={actionLabel}
        variant="secondary"
        size="medium"
        isLoading={isSaving}
        onPress={acceptOffer}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
