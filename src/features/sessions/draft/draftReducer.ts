import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SetLog, WeightUnit } from '../../../api/generated';
import { LIMITS } from '../../../domain/limits';
import { normalizeSupersets, setSupersetLink } from '../../../domain/supersets';
import {
  findSetLocation,
  type DraftExercise,
  type DraftSet,
  type SessionDraft,
  type SetLocation,
} from './sessionDraft';
import { createDraftSet } from './sessionPlan';
import { parseFieldText, type SetField } from './setFields';

type SetAction<Payload = unknown> = PayloadAction<{ setId: string } & Payload>;
type ExerciseAction<Payload = unknown> = PayloadAction<{ sessionExerciseId: string } & Payload>;

type DetailChanges = Partial<Omit<SessionDraft, 'id' | 'exercises'>>;
type ExerciseChanges = Partial<Pick<DraftExercise, 'note' | 'restSec' | 'confirmedWeightKg'>>;

/** Required by `createSlice`. Every caller of the reducer passes its own draft. */
const initialState: SessionDraft = {
  id: '',
  workoutId: null,
  title: '',
  note: null,
  startedAt: '',
  utcOffsetMinutes: 0,
  exercises: [],
};

function findExercise(draft: SessionDraft, sessionExerciseId: string): DraftExercise | undefined {
  return draft.exercises.find(({ id }) => id === sessionExerciseId);
}

export function canAddSet(exercise: DraftExercise): boolean {
  return exercise.sets.length < LIMITS.setsPerExercise.max;
}

function moveItem(items: unknown[], fromIndex: number, toIndex: number): void {
  items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
}

/** Warm-up and drop sets are lighter on purpose, so a weight never carries to or from them. */
function usesWorkingWeight({ setType }: DraftSet): boolean {
  return setType === 'normal' || setType === 'failure';
}

function carryWeight({ exercise, set, setIndex }: SetLocation): void {
  if (!usesWorkingWeight(set)) return;
  for (const laterSet of exercise.sets.slice(setIndex + 1)) {
    if (
      usesWorkingWeight(laterSet) &&
      !laterSet.done &&
      !laterSet.editedFields.includes('weight')
    ) {
      laterSet.weightKg = set.weightKg;
      laterSet.enteredUnit = set.enteredUnit;
    }
  }
}

/** The edits of a draft. The store applies them to the active session, the editor to its copy. */
const draftSlice = createSlice({
  name: 'sessionDraft',
  initialState,
  reducers: {
    detailsChanged(draft, { payload }: PayloadAction<DetailChanges>) {
      Object.assign(draft, payload);
    },

    exercisesAdded(draft, { payload: exercises }: PayloadAction<DraftExercise[]>) {
      draft.exercises.push(...exercises);
    },
    exerciseChanged(draft, { payload }: ExerciseAction<{ changes: ExerciseChanges }>) {
      const exercise = findExercise(draft, payload.sessionExerciseId);
      if (exercise) Object.assign(exercise, payload.changes);
    },
    /** The replacement keeps the note, rest and superset of the exercise that it replaces. */
    exerciseReplaced(draft, { payload }: ExerciseAction<{ replacement: DraftExercise }>) {
      const exercise = findExercise(draft, payload.sessionExerciseId);
      if (!exercise) return;
      const { note, restSec, supersetGroup } = exercise;
      Object.assign(exercise, payload.replacement, { note, restSec, supersetGroup });
    },
    exerciseMoved(draft, { payload }: PayloadAction<{ fromIndex: number; toIndex: number }>) {
      moveItem(draft.exercises, payload.fromIndex, payload.toIndex);
      draft.exercises = normalizeSupersets(draft.exercises);
    },
    exerciseRemoved(draft, { payload }: ExerciseAction) {
      draft.exercises = normalizeSupersets(
        draft.exercises.filter(({ id }) => id !== payload.sessionExerciseId),
      );
    },
    supersetLinkChanged(draft, { payload }: PayloadAction<{ index: number; isLinked: boolean }>) {
      draft.exercises = setSupersetLink(draft.exercises, payload.index, payload.isLinked);
    },

    /** Appends a set with the values of the last one. */
    setAdded(draft, { payload }: ExerciseAction<{ setId: string }>) {
      const exercise = findExercise(draft, payload.sessionExerciseId);
      const lastSet = exercise?.sets.at(-1);
      if (exercise && lastSet && canAddSet(exercise)) {
        exercise.sets.push(createDraftSet(payload.setId, { ...lastSet, setType: 'normal' }));
      }
    },
    /** Inserts a warm-up after the last one, or else first and without a weight. */
    warmupSetAdded(draft, { payload }: ExerciseAction<{ setId: string }>) {
      const exercise = findExercise(draft, payload.sessionExerciseId);
      const firstSet = exercise?.sets[0];
      if (!exercise || !firstSet || !canAddSet(exercise)) return;

      const lastWarmupIndex = exercise.sets.findLastIndex(({ setType }) => setType === 'warmup');
      const values = exercise.sets[lastWarmupIndex] ?? { ...firstSet, weightKg: null };
      const warmupSet = createDraftSet(payload.setId, { ...values, setType: 'warmup' });
      exercise.sets.splice(lastWarmupIndex + 1, 0, warmupSet);
    },
    setInserted(draft, { payload }: ExerciseAction<{ set: DraftSet; index: number }>) {
      // The watch can log a removed set before the user presses Undo.
      if (findSetLocation(draft, payload.set.id)) return;

      const exercise = findExercise(draft, payload.sessionExerciseId);
      if (exercise && canAddSet(exercise)) exercise.sets.splice(payload.index, 0, payload.set);
    },
    setChanged(draft, { payload }: SetAction<{ changes: Partial<Omit<SetLog, 'id'>> }>) {
      const location = findSetLocation(draft, payload.setId);
      if (location) Object.assign(location.set, payload.changes);
    },
    setFieldEdited(
      draft,
      { payload }: SetAction<{ field: SetField; text: string; unit: WeightUnit }>,
    ) {
      const { setId, field, text, unit } = payload;
      const location = findSetLocation(draft, setId);
      if (!location) return;

      const { set } = location;
      if (!set.editedFields.includes(field)) set.editedFields.push(field);
      set.invalidInputs = set.invalidInputs.filter((input) => input.field !== field);

      const result = parseFieldText(set, field, text, unit);
      if (!result.ok) {
        set.invalidInputs.push({ field, text, message: result.message });
        return;
      }
      Object.assign(set, result.value);
      if (field === 'weight') carryWeight(location);
    },
    setMoved(draft, { payload }: SetAction<{ toIndex: number }>) {
      const location = findSetLocation(draft, payload.setId);
      if (location) moveItem(location.exercise.sets, location.setIndex, payload.toIndex);
    },
    /** An exercise keeps its last set. */
    setRemoved(draft, { payload }: SetAction) {
      const location = findSetLocation(draft, payload.setId);
      if (location && location.exercise.sets.length > LIMITS.setsPerExercise.min) {
        location.exercise.sets.splice(location.setIndex, 1);
      }
    },
  },
});

export const { reducer: draftReducer, actions: draftActions } = draftSlice;

export type DraftAction = ReturnType<(typeof draftActions)[keyof typeof draftActions]>;

export type EditDraft = (action: DraftAction) => void;
