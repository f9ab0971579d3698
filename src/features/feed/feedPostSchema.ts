import * as v from 'valibot';

import type { FeedPost } from '../../api/generated';
import {
  graphSummarySchema,
  measurementTypeSchema,
  muscleGroupSchema,
  personalBestKindSchema,
  setLogSchema,
  visibilitySchema,
  weightUnitSchema,
} from '../../sync/storedSchemas';

const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());

const trainingEntries = {
  title: v.string(),
  exerciseCount: v.number(),
  setCount: v.number(),
  muscleGroups: v.array(muscleGroupSchema),
  secondaryMuscles: v.array(muscleGroupSchema),
};

const workoutContentSchema = v.object({
  ...trainingEntries,
  type: v.literal('workout'),
  exercises: v.array(
    v.object({
      name: v.string(),
      targetSets: v.number(),
      targetReps: nullableNumber,
      targetDurationSec: nullableNumber,
    }),
  ),
});

const sessionContentSchema = v.object({
  ...trainingEntries,
  type: v.literal('session'),
  durationSec: v.number(),
  volumeKg: v.number(),
  exercises: v.array(
    v.object({
      name: v.string(),
      measurementType: measurementTypeSchema,
      setCount: v.number(),
      bestSet: v.pick(setLogSchema, [
        'weightKg',
        'enteredUnit',
        'reps',
        'durationSec',
        'distanceMeters',
      ]),
    }),
  ),
  personalBest: v.nullable(
    v.object({
      exerciseName: v.string(),
      kind: personalBestKindSchema,
      value: v.number(),
      weightKg: nullableNumber,
      enteredUnit: weightUnitSchema,
      reps: nullableNumber,
    }),
  ),
});

const graphContentSchema = v.object({
  type: v.literal('graph'),
  exerciseName: v.string(),
  graph: graphSummarySchema,
});

const timelineContentSchema = v.object({
  type: v.literal('timeline'),
  date: v.pipe(v.string(), v.isoDate()),
  weightKg: nullableNumber,
  enteredUnit: weightUnitSchema,
  note: nullableString,
});

/** The stored format of a cached post. */
export const feedPostSchema: v.GenericSchema<FeedPost> = v.object({
  id: v.string(),
  author: v.object({
    id: v.string(),
    handle: v.string(),
    displayName: v.string(),
    avatarMediaId: nullableString,
    avatarUrl: nullableString,
    gym: nullableString,
    isTrainer: v.boolean(),
  }),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  visibility: visibilitySchema,
  caption: nullableString,
  mediaId: nullableString,
  imageUrl: nullableString,
  workoutId: nullableString,
  savedCopyId: nullableString,
  likeCount: v.number(),
  commentCount: v.number(),
  likedByViewer: v.boolean(),
  content: v.variant('type', [
    workoutContentSchema,
    sessionContentSchema,
    graphContentSchema,
    timelineContentSchema,
  ]),
});
