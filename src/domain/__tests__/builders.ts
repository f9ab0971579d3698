import type { ExerciseSummary, Session, SessionExercise, SetLog } from '../../api/generated';
import type { ExercisesById } from '../exercises';

let lastId = 0;

function createId(): string {
  lastId += 1;
  return `id-${lastId}`;
}

/** Builds the Bench Press unless `overrides` says otherwise. */
export function buildExercise(overrides: Partial<ExerciseSummary> = {}): ExerciseSummary {
  return {
    id: 'bench',
    name: 'Bench Press',
    muscleGroup: 'chest',
    secondaryMuscles: [],
    equipment: 'barbell',
    measurementType: 'weight_reps',
    isCustom: false,
    mediaIds: [],
    ...overrides,
  };
}

export function indexExercises(...exercises: ExerciseSummary[]): ExercisesById {
  return new Map(exercises.map((exercise) => [exercise.id, exercise]));
}

/** Builds a done, normal set entered in kg. */
export function buildSet(
  weightKg: number | null,
  reps: number | null,
  overrides: Partial<SetLog> = {},
): SetLog {
  return {
    id: createId(),
    index: 0,
    setType: 'normal',
    weightKg,
    enteredUnit: 'kg',
    reps,
    durationSec: null,
    distanceMeters: null,
    rpe: null,
    estMaxKg: null,
    done: true,
    completedAt: null,
    ...overrides,
  };
}

export function buildTimedSet(
  durationSec: number | null,
  distanceMeters: number | null = null,
): SetLog {
  return buildSet(null, null, { durationSec, distanceMeters });
}

export function buildSessionExercise(exerciseId: string, sets: SetLog[]): SessionExercise {
  return { id: createId(), exerciseId, note: null, restSec: null, supersetGroup: null, sets };
}

/** Builds a session from 12:00 to 13:00 UTC on `date`. */
export function buildSession(
  date: string,
  exercises: SessionExercise[],
  overrides: Partial<Session> = {},
): Session {
  const endedAt = `${date}T13:00:00.000Z`;
  return {
    id: createId(),
    createdAt: endedAt,
    updatedAt: endedAt,
    deleted: false,
    userId: 'user',
    workoutId: null,
    title: 'Heavy Push',
    note: null,
    startedAt: `${date}T12:00:00.000Z`,
    endedAt,
    utcOffsetMinutes: 0,
    exercises,
    personalBests: [],
    importId: null,
    ...overrides,
  };
}

/** Builds a session whose only exercise is the default of `buildExercise`. */
export function buildSingleExerciseSession(date: string, sets: SetLog[]): Session {
  return buildSession(date, [buildSessionExercise('bench', sets)]);
}
