import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { LIMITS } from '../../../domain/limits';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectHistoryStatus } from '../../../sync/syncSlice';
import { spacing } from '../../../theme';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import { canAddSet, draftActions } from '../draft/draftReducer';
import type { DraftExercise, DraftSet, SessionDraft } from '../draft/sessionDraft';
import { getMeasurementType } from '../draft/setFields';
import { getSetNumber } from '../draft/setLabels';
import { useLivePersonalBests } from '../hooks/useLivePersonalBests';
import { useSetRemoval } from '../hooks/useSetRemoval';
import { useWeightConfirmation } from '../hooks/useWeightConfirmation';
import { selectPreviousEntry, selectSessionWorkout } from '../selectors';
import type { DraftCommands } from './draftCommands';
import { ExerciseHeader } from './ExerciseHeader';
import { SetColumnHeadings } from './SetColumnHeadings';
import { SetRow } from './SetRow';

const REMOVE_ACTION = { label: 'Remove', icon: 'trash-outline', isDestructive: true } as const;

interface ExerciseSectionProps {
  draftExercise: DraftExercise;
  session: Pick<SessionDraft, 'id' | 'startedAt' | 'workoutId'>;
  commands: DraftCommands;
}

/** One exercise with its sets. An edit of another exercise does not re-render it. */
export const ExerciseSection = memo(function ExerciseSection({
  draftExercise,
  session,
  commands,
}: ExerciseSectionProps): ReactElement {
  const { id: sessionExerciseId, exerciseId, workoutItemId, sets } = draftExercise;
  const { generateId, haptics } = useServices();
  const confirmWeight = useWeightConfirmation(commands.editDraft);
  const removeSet = useSetRemoval(commands.editDraft);
  const unit = useAppSelector(selectWeightUnit);
  const exercisesById = useAppSelector(selectExercisesById);
  const previousEntry = useAppSelector((state) => selectPreviousEntry(state, exerciseId, session));
  const isFirstTime = useAppSelector(
    (state) => selectHistoryStatus(state) === 'loaded' && !previousEntry,
  );
  const { personalBests, isPersonalBest } = useLivePersonalBests(draftExercise, session);
  const workoutItem = useAppSelector((state) =>
    selectSessionWorkout(state, session)?.items.find(({ id }) => id === workoutItemId),
  );

  const exercise = exercisesById.get(exerciseId);
  const exerciseName = getExerciseName(exercise);
  const measurementType = getMeasurementType(draftExercise, exercisesById);

  async function completeSet(set: DraftSet): Promise<void> {
    if (!(await confirmWeight(session, draftExercise, set))) return;
    commands.completeSet(set.id);
    if (isPersonalBest(set)) {
      haptics.playSuccess();
    } else {
      haptics.playImpact();
    }
  }

  return (
    <View style={styles.section}>
      <ExerciseHeader
        draftExercise={draftExercise}
        exercise={exercise}
        measurementType={measurementType}
        previousEntry={previousEntry}
        isFirstTime={isFirstTime}
        workoutItem={workoutItem}
        unit={unit}
        onOpenMenu={() => commands.openSheet({ kind: 'exercise_menu', sessionExerciseId })}
      />
      <View style={styles.table}>
        <SetColumnHeadings measurementType={measurementType} unit={unit} />
        {sets.map((set, index) => (
          <SwipeableRow
            key={set.id}
            actions={[{ ...REMOVE_ACTION, onPress: () => removeSet(draftExercise, set) }]}
          >
            <SetRow
              set={set}
              setNumber={getSetNumber(sets, index)}
              exerciseName={exerciseName}
              measurementType={measurementType}
              unit={unit}
              personalBests={personalBests.filter(({ setLogId }) => setLogId === set.id)}
              commands={commands}
              onComplete={() => completeSet(set)}
            />
          </SwipeableRow>
        ))}
      </View>
      <Button
        label={canAddSet(draftExercise) ? 'Add set' : `Up to ${LIMITS.setsPerExercise.max} sets`}
        aria-label={`Add set to ${exerciseName}`}
        icon="add"
        variant="secondary"
        size="medium"
        isDisabled={!canAddSet(draftExercise)}
        onPress={() =>
          commands.editDraft(draftActions.setAdded({ sessionExerciseId, setId: generateId() }))
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.xl },
  // The touch target of the set number extends into the screen margin.
  table: { marginLeft: -spacing.md },
});
