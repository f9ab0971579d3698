import { useStore } from 'react-redux';

import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { LIMITS } from '../../../domain/limits';
import { formatQuantity } from '../../../domain/numbers';
import { useServices } from '../../../services/ServicesContext';
import type { RootState } from '../../../store/types';
import { selectWeightUnit } from '../../account/accountSlice';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { useExercisePicker } from '../../exercises/hooks/useExercisePicker';
import { getExerciseName } from '../../history/historyText';
import { draftActions, type EditDraft } from '../draft/draftReducer';
import { planAddedExercise } from '../draft/prefill';
import type { DraftExercise, SessionDraft } from '../draft/sessionDraft';
import { createDraftExercise } from '../draft/sessionPlan';
import { selectEarlierEntries } from '../selectors';

export interface ExerciseEdits {
  addExercises: () => Promise<void>;
  replaceExercise: (exercise: DraftExercise) => Promise<void>;
  removeExercise: (exercise: DraftExercise) => Promise<void>;
}

/** The edits of `draft` that involve the exercise picker or a confirmation. */
export function useExerciseEdits(draft: SessionDraft, editDraft: EditDraft): ExerciseEdits {
  const store = useStore<RootState>();
  const { generateId } = useServices();
  const pickExercises = useExercisePicker();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function createPrefilledExercise(exerciseId: string, blankSetCount: number): DraftExercise {
    const state = store.getState();
    const entries = selectEarlierEntries(state, exerciseId, draft);
    const plan = planAddedExercise(exerciseId, entries, selectWeightUnit(state), blankSetCount);
    return createDraftExercise(plan, generateId);
  }

  async function confirmSetDeletion(exercise: DraftExercise, verb: string): Promise<boolean> {
    const doneCount = exercise.sets.filter((set) => set.done).length;
    if (doneCount === 0) return true;
    const name = getExerciseName(selectExercisesById(store.getState()).get(exercise.exerciseId));
    return requestConfirmation({
      title: `${verb} ${name}?`,
      message: `The ${formatQuantity(doneCount, 'set')} you logged for it will be deleted.`,
      confirmLabel: verb,
      isDestructive: true,
    });
  }

  return {
    async addExercises() {
      const maxCount = LIMITS.exercisesPerSession.max - draft.exercises.length;
      if (maxCount <= 0) {
        showToast({
          message: `A session holds up to ${LIMITS.exercisesPerSession.max} exercises.`,
        });
        return;
      }
      const exerciseIds = await pickExercises({ maxCount });
      if (exerciseIds.length === 0) return;
      const exercises = exerciseIds.map((exerciseId) => createPrefilledExercise(exerciseId, 1));
      editDraft(draftActions.exercisesAdded(exercises));
    },

    async replaceExercise(exercise) {
      if (!(await confirmSetDeletion(exercise, 'Replace'))) return;
      const [exerciseId] = await pickExercises({ maxCount: 1 });
      if (exerciseId === undefined || exerciseId === exercise.exerciseId) return;
      const replacement = createPrefilledExercise(exerciseId, exercise.sets.length);
      editDraft(draftActions.exerciseReplaced({ sessionExerciseId: exercise.id, replacement }));
    },

    async removeExercise(exercise) {
      if (await confirmSetDeletion(exercise, 'Remove')) {
        editDraft(draftActions.exerciseRemoved({ sessionExerciseId: exercise.id }));
      }
    },
  };
}
