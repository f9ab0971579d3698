// The formats of stored values. They check structure only: input limits are not part of a format.
import * as v from 'valibot';

import type { SyncConflict } from '../api/generated';
import { MUSCLE_GROUPS } from '../domain/exercises';
import type { LocalRecord } from './localRecord';
import type { PullProgress } from './syncSlice';

const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());

export const weightUnitSchema = v.picklist(['kg', 'lb']);
export const visibilitySchema = v.picklist(['private', 'followers', 'public']);
export const muscleGroupSchema = v.picklist(MUSCLE_GROUPS);
export const measurementTypeSchema = v.picklist([
  'weight_reps',
  'bodyweight_reps',
  'assisted_reps',
  'duration',
  'distance_duration',
]);
const progressMetricSchema = v.picklist([
  'estimated_max',
  'reps',
  'assistance',
  'duration',
  'distance',
]);
export const personalBestKindSchema = v.picklist([
  ...progressMetricSchema.options,
  'weight',
  'reps_at_weight',
]);

/** The fields that catalogue exercises and custom exercises share. */
export const exerciseEntries = {
  id: v.string(),
  name: v.string(),
  muscleGroup: muscleGroupSchema,
  secondaryMuscles: v.array(muscleGroupSchema),
  equipment: v.picklist([
    'barbell',
    'dumbbell',
    'kettlebell',
    'machine',
    'smith_machine',
    'cable',
    'band',
    'bodyweight',
    'other',
  ]),
  measurementType: measurementTypeSchema,
};

const recordEntries = {
  id: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  deleted: v.boolean(),
};

const exerciseSchema = v.object({
  ...recordEntries,
  ...exerciseEntries,
  ownerId: v.string(),
  mediaIds: v.array(v.string()),
  isCustom: v.boolean(),
  sourceExerciseId: nullableString,
  archived: v.boolean(),
});

const workoutItemSchema = v.object({
  id: v.string(),
  exerciseId: v.string(),
  position: v.number(),
  targetSets: v.number(),
  targetReps: nullableNumber,
  targetDurationSec: nullableNumber,
  targetWeightKg: nullableNumber,
  enteredUnit: weightUnitSchema,
  restSec: nullableNumber,
  note: nullableString,
  supersetGroup: nullableNumber,
});

const workoutSchema = v.object({
  ...recordEntries,
  ownerId: v.string(),
  title: v.string(),
  description: nullableString,
  visibility: visibilitySchema,
  visibilityLocked: v.boolean(),
  scheduledWeekdays: v.array(v.number()),
  scheduleUpdatedAt: v.optional(v.string()),
  items: v.array(workoutItemSchema),
  sourceWorkoutId: nullableString,
  sourcePostId: nullableString,
  sourceAuthorHandle: nullableString,
  assignedById: nullableString,
  assignedByName: nullableString,
});

export const setLogSchema = v.object({
  id: v.string(),
  index: v.number(),
  setType: v.picklist(['normal', 'warmup', 'drop', 'failure']),
  weightKg: nullableNumber,
  enteredUnit: weightUnitSchema,
  reps: nullableNumber,
  durationSec: nullableNumber,
  distanceMeters: nullableNumber,
  rpe: nullableNumber,
  estMaxKg: nullableNumber,
  done: v.boolean(),
  completedAt: nullableString,
});

export const sessionExerciseSchema = v.object({
  id: v.string(),
  exerciseId: v.string(),
  note: nullableString,
  restSec: nullableNumber,
  supersetGroup: nullableNumber,
  sets: v.array(setLogSchema),
});

const personalBestSchema = v.object({
  exerciseId: v.string(),
  setLogId: v.string(),
  kind: personalBestKindSchema,
  value: v.number(),
  previousValue: v.number(),
  weightKg: nullableNumber,
  enteredUnit: weightUnitSchema,
  reps: nullableNumber,
});

const sessionSchema = v.object({
  ...recordEntries,
  userId: v.string(),
  workoutId: nullableString,
  importId: nullableString,
  title: v.string(),
  note: nullableString,
  startedAt: v.string(),
  endedAt: v.string(),
  utcOffsetMinutes: v.number(),
  exercises: v.array(sessionExerciseSchema),
  personalBests: v.array(personalBestSchema),
});

const bodyEntrySchema = v.object({
  ...recordEntries,
  userId: v.string(),
  importId: nullableString,
  date: v.string(),
  weightKg: nullableNumber,
  enteredUnit: weightUnitSchema,
  photoMediaId: nullableString,
  note: nullableString,
  shared: v.boolean(),
});

export const graphSummarySchema = v.object({
  metric: progressMetricSchema,
  range: v.picklist(['one_month', 'three_months', 'one_year', 'all_time']),
  latestValue: v.number(),
  gain: v.number(),
});

const postSchema = v.object({
  ...recordEntries,
  authorId: v.string(),
  type: v.picklist(['workout', 'session', 'graph', 'timeline']),
  refId: v.string(),
  visibility: visibilitySchema,
  caption: nullableString,
  title: nullableString,
  mediaId: nullableString,
  graph: v.nullable(graphSummarySchema),
  timelineParts: v.nullable(
    v.object({ photo: v.boolean(), weight: v.boolean(), note: v.boolean() }),
  ),
});

const syncRecordSchema = v.variant('kind', [
  v.object({ kind: v.literal('session'), data: sessionSchema }),
  v.object({ kind: v.literal('workout'), data: workoutSchema }),
  v.object({ kind: v.literal('exercise'), data: exerciseSchema }),
  v.object({ kind: v.literal('body_entry'), data: bodyEntrySchema }),
  v.object({ kind: v.literal('post'), data: postSchema }),
]);

const fieldErrorSchema = v.object({ field: v.string(), min: nullableNumber, max: nullableNumber });

export const localRecordSchema: v.GenericSchema<LocalRecord> = v.intersect([
  syncRecordSchema,
  v.object({
    syncState: v.picklist(['pending', 'synced', 'failed']),
    version: nullableNumber,
    mutationId: v.number(),
    error: v.nullable(v.object({ code: v.string(), fieldErrors: v.array(fieldErrorSchema) })),
  }),
]);

export const syncConflictSchema: v.GenericSchema<SyncConflict> = v.object({
  id: v.string(),
  record: syncRecordSchema,
  createdAt: v.string(),
  resolved: v.boolean(),
});

export const pullProgressSchema: v.GenericSchema<PullProgress> = v.object({
  cursor: v.number(),
  hasReachedEnd: v.boolean(),
});
