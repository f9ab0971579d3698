import { addHours, subHours } from 'date-fns';
import { v7 as generateId } from 'uuid';

import { FAKE_CATALOGUE, FAKE_USER_ID } from '../../dev/fakes/api/FakeApi';
import type {
  BodyEntry,
  Exercise,
  Post,
  Session,
  SessionExercise,
  SetLog,
  Workout,
  WorkoutItem,
} from '../api/generated';
import { createRecordBase } from '../sync/localRecord';

export function getCatalogueId(exerciseName: string): string {
  const exercise = FAKE_CATALOGUE.find(({ name }) => name === exerciseName);
  if (exercise === undefined) {
    throw new Error(`The catalogue has no exercise named ${exerciseName}`);
  }
  return exercise.id;
}

export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    ...createRecordBase(generateId(), new Date()),
    ownerId: FAKE_USER_ID,
    name: 'Pin Press Off Blocks',
    muscleGroup: 'chest',
    secondaryMuscles: [],
    equipment: 'barbell',
    measurementType: 'weight_reps',
    mediaIds: [],
    isCustom: true,
    sourceExerciseId: null,
    archived: false,
    ...overrides,
  };
}

export function buildWorkoutItem(overrides: Partial<WorkoutItem> = {}): WorkoutItem {
  return {
    id: generateId(),
    exerciseId: getCatalogueId('Bench Press'),
    position: 0,
    targetSets: 3,
    targetReps: 5,
    targetDurationSec: null,
    targetWeightKg: null,
    enteredUnit: 'kg',
    restSec: null,
    note: null,
    supersetGroup: null,
    ...overrides,
  };
}

/** Item positions follow the order of `items`. */
export function buildWorkout({
  items = [buildWorkoutItem()],
  ...overrides
}: Partial<Workout> = {}): Workout {
  return {
    ...createRecordBase(generateId(), new Date()),
    ownerId: FAKE_USER_ID,
    title: 'Heavy Push',
    description: null,
    visibility: 'private',
    visibilityLocked: false,
    scheduledWeekdays: [],
    items: items.map((item, position) => ({ ...item, position })),
    sourceWorkoutId: null,
    sourcePostId: null,
    sourceAuthorHandle: null,
    assignedById: null,
    assignedByName: null,
    ...overrides,
  };
}

export function buildSetLog(overrides: Partial<SetLog> = {}): SetLog {
  return {
    id: generateId(),
    index: 0,
    setType: 'normal',
    weightKg: 100,
    enteredUnit: 'kg',
    reps: 5,
    durationSec: null,
    distanceMeters: null,
    rpe: null,
    estMaxKg: null,
    done: true,
    completedAt: null,
    ...overrides,
  };
}

/** Set indexes follow the order of `sets`. */
export function buildSessionExercise({
  sets = [buildSetLog()],
  ...overrides
}: Partial<SessionExercise> = {}): SessionExercise {
  return {
    id: generateId(),
    exerciseId: getCatalogueId('Bench Press'),
    note: null,
    restSec: null,
    supersetGroup: null,
    sets: sets.map((set, index) => ({ ...set, index })),
    ...overrides,
  };
}

/** By default the session lasts one hour and has just ended. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const startedAt = overrides.startedAt ?? subHours(new Date(), 1).toISOString();
  return {
    ...createRecordBase(generateId({ msecs: Date.parse(startedAt) }), new Date(startedAt)),
    userId: FAKE_USER_ID,
    workoutId: null,
    importId: null,
    title: 'Heavy Push',
    note: null,
    startedAt,
    endedAt: addHours(startedAt, 1).toISOString(),
    utcOffsetMinutes: 0,
    exercises: [buildSessionExercise()],
    personalBests: [],
    ...overrides,
  };
}

export function buildBodyEntry(overrides: Partial<BodyEntry> = {}): BodyEntry {
  return {
    ...createRecordBase(generateId(), new Date()),
    userId: FAKE_USER_ID,
    importId: null,
    date: '2026-03-03',
    weightKg: 80,
    enteredUnit: 'kg',
    photoMediaId: null,
    note: null,
    shared: false,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> & Pick<Post, 'type' | 'refId'>): Post {
  return {
    ...createRecordBase(generateId(), new Date()),
    authorId: FAKE_USER_ID,
    visibility: 'public',
    caption: null,
    title: null,
    mediaId: null,
    graph: null,
    timelineParts: null,
    ...overrides,
  };
}
