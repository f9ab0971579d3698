import { useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

import { useConfirmation, useToast } from '../../../components/OverlayProvider';
import { formatQuantity } from '../../../domain/numbers';
import { useAppSelector } from '../../../store/hooks';
import { selectExercisesById } from '../../exercises/catalogueSlice';
import { getExerciseName } from '../../history/historyText';
import type { EditDraft } from '../draft/draftReducer';
import {
  countSets,
  findHeaviestDoneSet,
  listSetLocations,
  type DraftExercise,
  type SessionDraft,
} from '../draft/sessionDraft';
import { findSetError, getMeasurementType } from '../draft/setFields';
import { useWeightConfirmation } from './useWeightConfirmation';

export interface DraftValidation {
  /** The list of exercises, which is scrolled to an invalid set. */
  listRef: RefObject<FlatList<DraftExercise> | null>;
  /** Resolves to true if the done sets are valid and the user agrees to omit the others. */
  validateDraft: (draft: SessionDraft, confirmLabel: string) => Promise<boolean>;
}

export function useDraftValidation(editDraft: EditDraft): DraftValidation {
  const listRef = useRef<FlatList<DraftExercise>>(null);
  const exercisesById = useAppSelector(selectExercisesById);
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmWeight = useWeightConfirmation(editDraft);

  function validateDoneSets(draft: SessionDraft): boolean {
    const location = listSetLocations(draft).find(
      ({ exercise, set }) =>
        set.done && findSetError(set, getMeasurementType(exercise, exercisesById)) !== null,
    );
    if (!location) return true;

    const name = getExerciseName(exercisesById.get(location.exercise.exerciseId));
    showToast({ message: `Correct the marked set of ${name} first.`, tone: 'error' });
    listRef.current?.scrollToIndex({ index: location.exerciseIndex });
    return false;
  }

  /** A weight can be edited after its set was completed, which is when it is otherwise checked. */
  async function confirmDoneWeights(draft: SessionDraft): Promise<boolean> {
    for (const [index, exercise] of draft.exercises.entries()) {
      const set = findHeaviestDoneSet(exercise.sets);
      if (set && !(await confirmWeight(draft, exercise, set))) {
        listRef.current?.scrollToIndex({ index });
        return false;
      }
    }
    return true;
  }

  async function validateDraft(draft: SessionDraft, confirmLabel: string): Promise<boolean> {
    if (!validateDoneSets(draft) || !(await confirmDoneWeights(draft))) return false;

    const { doneCount, totalCount } = countSets(draft);
    if (doneCount === totalCount) return true;
    const omitsNote = draft.exercises.some(
      ({ note, sets }) => note !== null && !sets.some((set) => set.done),
    );
    const noteWarning = omitsNote ? ' An exercise with no ticked set also loses its note.' : '';
    return requestConfirmation({
      title: `${formatQuantity(totalCount - doneCount, 'set isn’t', 'sets aren’t')} ticked`,
      message: `Only the ${formatQuantity(doneCount, 'set')} you ticked will be saved.${noteWarning}`,
      confirmLabel,
      cancelLabel: 'Go back',
    });
  }

  return { listRef, validateDraft };
}
