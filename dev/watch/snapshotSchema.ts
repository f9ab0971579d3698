import * as v from 'valibot';

import {
  acknowledgementSchema,
  PROTOCOL_VERSION,
  type Snapshot,
} from '../../src/features/watch/protocol';
import {
  measurementTypeSchema,
  setLogSchema,
  weightUnitSchema,
} from '../../src/sync/storedSchemas';

const lastSessionSchema = v.object({
  title: v.string(),
  dateText: v.string(),
  exercises: v.array(v.object({ name: v.string(), setsText: v.string() })),
});

const exerciseSchema = v.object({
  id: v.string(),
  exerciseId: v.string(),
  name: v.string(),
  measurementType: measurementTypeSchema,
  restSec: v.number(),
  supersetGroup: v.nullable(v.number()),
  sets: v.array(
    v.pick(setLogSchema, ['id', 'setType', 'weightKg', 'enteredUnit', 'reps', 'completedAt']),
  ),
});

const activeSessionSchema = v.object({
  id: v.string(),
  title: v.string(),
  restEndsAt: v.nullable(v.string()),
  exercises: v.array(exerciseSchema),
});

export const snapshotSchema: v.GenericSchema<Snapshot> = v.object({
  version: v.literal(PROTOCOL_VERSION),
  senderId: v.string(),
  revision: v.number(),
  deletedUserId: v.nullable(v.string()),
  user: v.nullable(
    v.object({
      id: v.string(),
      unit: weightUnitSchema,
      lastSession: v.nullable(lastSessionSchema),
      activeSession: v.nullable(activeSessionSchema),
      acknowledgements: v.array(acknowledgementSchema),
    }),
  ),
});
