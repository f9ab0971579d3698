import type { Session, SetType } from '../../../api/generated';
import { getUtcOffsetMinutes } from '../../../domain/dates';
import type { SetValues } from '../../../domain/sets';
import { normalizeSupersets } from '../../../domain/supersets';
import type { DraftExercise, DraftSet, SessionDraft } from './sessionDraft';

export interface PlannedSet extends SetValues {
  setType: SetType;
}

export interface PlannedExercise {
  exerciseId: string;
  sets: readonly PlannedSet[];
  restSec?: number | null;
  supersetGroup?: number | null;
  workoutItemId?: string;
}

/** What a session starts with. An empty `title` is derived from the exercises on Finish. */
export interface SessionPlan extends Pick<Session, 'title' | 'workoutId'> {
  exercises: readonly PlannedExercise[];
}

export function createDraftSet(id: string, plannedSet: PlannedSet): DraftSet {
  const { setType, weightKg, enteredUnit, reps, durationSec, distanceMeters } = plannedSet;
  return {
    id,
    index: 0,
    setType,
    weightKg,
    enteredUnit,
    reps,
    durationSec,
    distanceMeters,
    rpe: null,
    estMaxKg: null,
    done: false,
    completedAt: null,
    editedFields: [],
    invalidInputs: [],
  };
}

export function createDraftExercise(
  { exerciseId, sets, restSec, supersetGroup, workoutItemId }: PlannedExercise,
  generateId: () => string,
): DraftExercise {
  return {
    id: generateId(),
    exerciseId,
    note: null,
    restSec: restSec ?? null,
    supersetGroup: supersetGroup ?? null,
    workoutItemId: workoutItemId ?? null,
    confirmedWeightKg: null,
    sets: sets.map((set) => createDraftSet(generateId(), set)),
  };
}

export function createDraftFromPlan(
  plan: SessionPlan,
  startTime: Date,
  generateId: () => string,
): SessionDraft {
  return {
    id: generateId(),
    workoutId: plan.workoutId,
    title: plan.title,
    note: null,
    startedAt: startTime.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(startTime),
    exercises: normalizeSupersets(
      plan.exercises.map((exercise) => createDraftExercise(exercise, generateId)),
    ),
  };
}
