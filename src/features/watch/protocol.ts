// The messages of docs/watch.md. targets/watch/Core/Messages.swift declares the same ones.
import * as v from 'valibot';

import type { MeasurementType, SetLog, WeightUnit } from '../../api/generated';
import { LIMITS, TEXT_LIMITS } from '../../domain/limits';
import { roundToStoredPrecision } from '../../domain/weight';
import { setLogSchema, weightUnitSchema } from '../../sync/storedSchemas';

export const PROTOCOL_VERSION = 1;

/** `completedAt` is null until the set is done. */
export type SnapshotSet = Pick<
  SetLog,
  'id' | 'setType' | 'weightKg' | 'enteredUnit' | 'reps' | 'completedAt'
>;

export interface SnapshotExercise {
  id: string;
  exerciseId: string;
  name: string;
  measurementType: MeasurementType;
  restSec: number;
  supersetGroup: number | null;
  sets: SnapshotSet[];
}

export interface SnapshotSession {
  id: string;
  /** Empty for a session that gets its title on Finish. */
  title: string;
  restEndsAt: string | null;
  exercises: SnapshotExercise[];
}

export interface LastSession {
  title: string;
  dateText: string;
  exercises: { name: string; setsText: string }[];
}

/** States that the phone has stored or rejected each set of a queue up to `sequenceNumber`. */
export const acknowledgementSchema = v.object({
  queueId: v.string(),
  sequenceNumber: v.number(),
  lastRejectedSequenceNumber: v.nullable(v.number()),
});

export type Acknowledgement = v.InferOutput<typeof acknowledgementSchema>;

export interface SnapshotUser {
  id: string;
  unit: WeightUnit;
  lastSession: LastSession | null;
  activeSession: SnapshotSession | null;
  acknowledgements: Acknowledgement[];
}

/** The phone's message. `revision` orders the snapshots of one `senderId`. */
export interface Snapshot {
  version: typeof PROTOCOL_VERSION;
  senderId: string;
  revision: number;
  /** Null while no user is signed in. */
  user: SnapshotUser | null;
  /** Set after an account deletion. The watch then deletes that user's queued sets. */
  deletedUserId: string | null;
}

const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
const sequenceNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

export const watchSetSchema = v.object({
  sequenceNumber: sequenceNumberSchema,
  setLogId: idSchema,
  sessionId: idSchema,
  sessionTitle: v.pipe(
    v.string(),
    v.transform((title) => Array.from(title).slice(0, TEXT_LIMITS.title.max).join('')),
  ),
  sessionExerciseId: idSchema,
  exerciseId: idSchema,
  setType: setLogSchema.entries.setType,
  weightKg: v.nullish(
    v.pipe(
      v.number(),
      v.minValue(LIMITS.weightKg.min),
      v.maxValue(LIMITS.weightKg.max),
      v.transform(roundToStoredPrecision),
    ),
    null,
  ),
  enteredUnit: weightUnitSchema,
  reps: v.pipe(v.number(), v.integer(), v.minValue(LIMITS.reps.min), v.maxValue(LIMITS.reps.max)),
  completedAt: v.pipe(
    v.string(),
    v.check(
      (timestamp) => new Date(timestamp).toJSON() === timestamp,
      'completedAt must have the form 2026-03-03T18:05:00.000Z',
    ),
  ),
});

export type WatchSet = v.InferOutput<typeof watchSetSchema>;

/**
 * The watch's message: the oldest unacknowledged sets of one user, in order. Its sets are
 * validated separately, so that an invalid one does not block the others.
 */
export const setBatchSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(PROTOCOL_VERSION),
    queueId: v.string(),
    userId: v.nullish(v.string(), null),
    sets: v.array(v.looseObject({ sequenceNumber: sequenceNumberSchema })),
  }),
);

export type SetBatch = v.InferOutput<typeof setBatchSchema>;
