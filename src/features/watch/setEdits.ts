import { LIMITS } from '../../domain/limits';
import { canAddSet, draftActions, type DraftAction } from '../sessions/draft/draftReducer';
import { findSetLocation, type DraftSet, type SessionDraft } from '../sessions/draft/sessionDraft';
import { createDraftExercise, createDraftSet } from '../sessions/draft/sessionPlan';
import { formatFieldValue, type SetField } from '../sessions/draft/setFields';
import type { WatchSet } from './protocol';

/**
 * Returns the edits that upsert `watchSet` into `draft` as a done set, or null if the session is
 * full. Of a set that was logged on both devices, the later entry stands.
 */
export function listSetEdits(
  draft: SessionDraft,
  watchSet: WatchSet,
  generateId: () => string,
): DraftAction[] | null {
  const storedSet = findSetLocation(draft, watchSet.setLogId)?.set;
  if (storedSet === undefined) {
    const insertion = createInsertion(draft, watchSet, generateId);
    return insertion && [insertion];
  }
  const isSuperseded = storedSet.done && (storedSet.completedAt ?? '') >= watchSet.completedAt;
  return isSuperseded ? [] : listUpdates(storedSet, createDoneSet(watchSet));
}

export function createDoneSet(watchSet: WatchSet): DraftSet {
  const values = { ...watchSet, durationSec: null, distanceMeters: null };
  return {
    ...createDraftSet(watchSet.setLogId, values),
    done: true,
    completedAt: watchSet.completedAt,
  };
}

function listUpdates(storedSet: DraftSet, doneSet: DraftSet): DraftAction[] {
  const { id: setId, weightKg, enteredUnit: unit, reps, completedAt } = doneSet;
  const changes = { weightKg, enteredUnit: unit, reps, done: true, completedAt };

  const changedFields = new Set<SetField>(storedSet.invalidInputs.map(({ field }) => field));
  if (weightKg !== storedSet.weightKg) changedFields.add('weight');
  if (reps !== storedSet.reps) changedFields.add('reps');

  return [
    draftActions.setChanged({ setId, changes }),
    // As with typing, this clears invalid text and carries a new weight to the later sets.
    ...[...changedFields].map((field) => {
      const text = formatFieldValue(doneSet, field, unit);
      return draftActions.setFieldEdited({ setId, field, text, unit });
    }),
  ];
}

function createInsertion(
  draft: SessionDraft,
  watchSet: WatchSet,
  generateId: () => string,
): DraftAction | null {
  const { sessionExerciseId, exerciseId, completedAt } = watchSet;
  const set = createDoneSet(watchSet);
  const exercise = draft.exercises.find(({ id }) => id === sessionExerciseId);
  if (exercise && canAddSet(exercise)) {
    const previousIndex = exercise.sets.findLastIndex(
      (other) => other.done && (other.completedAt ?? '') <= completedAt,
    );
    return draftActions.setInserted({ sessionExerciseId, set, index: previousIndex + 1 });
  }
  if (draft.exercises.length >= LIMITS.exercisesPerSession.max) return null;

  // A removed exercise is restored under its id. A full one continues in a new entry.
  const newExercise = createDraftExercise({ exerciseId, sets: [] }, generateId);
  const id = exercise ? newExercise.id : sessionExerciseId;
  return draftActions.exercisesAdded([{ ...newExercise, id, sets: [set] }]);
}
