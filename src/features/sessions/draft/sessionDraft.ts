import { max } from 'date-fns/max';

import type { Session, SessionExercise, SetLog } from '../../../api/generated';
import { calculateSetEstimatedMax } from '../../../domain/estimatedMax';
import type { ExercisesById } from '../../../domain/exercises';
import { normalizeSupersets } from '../../../domain/supersets';
import { getMeasurementType, SET_FIELDS, type InvalidInput, type SetField } from './setFields';

/** `index` and `estMaxKg` are not maintained in a draft. `listCompletedExercises` derives them. */
export interface DraftSet extends SetLog {
  /** The fields that the user typed in. The others hold prefilled values. */
  editedFields: SetField[];
  /** Typed text that does not parse. The set cannot be completed or saved while there is any. */
  invalidInputs: InvalidInput[];
}

export interface DraftExercise extends SessionExercise {
  sets: DraftSet[];
  /** The workout item whose targets and note are displayed. */
  workoutItemId: string | null;
  /** The heaviest weight that the user has confirmed not to be a typing error. */
  confirmedWeightKg: number | null;
}

/** A session that is being logged or edited. */
export interface SessionDraft extends Pick<
  Session,
  'id' | 'workoutId' | 'title' | 'note' | 'startedAt' | 'utcOffsetMinutes'
> {
  exercises: DraftExercise[];
}

export interface SetLocation {
  exercise: DraftExercise;
  exerciseIndex: number;
  set: DraftSet;
  setIndex: number;
}

export function listSetLocations(draft: SessionDraft): SetLocation[] {
  return draft.exercises.flatMap((exercise, exerciseIndex) =>
    exercise.sets.map((set, setIndex) => ({ exercise, exerciseIndex, set, setIndex })),
  );
}

export function findSetLocation(draft: SessionDraft, setId: string): SetLocation | undefined {
  return listSetLocations(draft).find(({ set }) => set.id === setId);
}

/** Counts all sets, warm-ups included. */
export function countSets(draft: SessionDraft): { doneCount: number; totalCount: number } {
  const sets = draft.exercises.flatMap((exercise) => exercise.sets);
  return { doneCount: sets.filter((set) => set.done).length, totalCount: sets.length };
}

/** An empty title is replaced on Finish by one derived from the exercises. */
export function getDisplayTitle(draft: SessionDraft): string {
  return draft.title || 'New session';
}

export function createDraftFromSession(session: Session): SessionDraft {
  const { id, workoutId, title, note, startedAt, utcOffsetMinutes } = session;
  const exercises = normalizeSupersets(session.exercises).map((exercise) => ({
    ...exercise,
    workoutItemId: null,
    confirmedWeightKg: Math.max(0, ...exercise.sets.map((set) => set.weightKg ?? 0)) || null,
    sets: exercise.sets.map((set) => ({
      ...set,
      editedFields: [...SET_FIELDS],
      invalidInputs: [],
    })),
  }));
  return { id, workoutId, title, note, startedAt, utcOffsetMinutes, exercises };
}

/** Returns the exercises to save: the done sets only, and no exercise without one. */
export function listCompletedExercises(
  draft: SessionDraft,
  exercisesById: ExercisesById,
): SessionExercise[] {
  const exercises = draft.exercises
    .map(({ workoutItemId, confirmedWeightKg, ...exercise }) => {
      const measurementType = getMeasurementType(exercise, exercisesById);
      const sets = exercise.sets
        .filter((set) => set.done)
        .map(({ editedFields, invalidInputs, ...set }, index) => ({
          ...set,
          index,
          estMaxKg: calculateSetEstimatedMax(set, measurementType),
        }));
      return { ...exercise, sets };
    })
    .filter(({ sets }) => sets.length > 0);
  return normalizeSupersets(exercises);
}

export function findHeaviestDoneSet<Item extends SetLog>(sets: readonly Item[]): Item | undefined {
  return sets
    .filter((set) => set.done)
    .sort((first, second) => (second.weightKg ?? 0) - (first.weightKg ?? 0))[0];
}

export function findLastCompletionTime(draft: SessionDraft): Date | null {
  const timestamps = listSetLocations(draft).flatMap(({ set }) => set.completedAt ?? []);
  return timestamps.length > 0 ? max(timestamps) : null;
}
