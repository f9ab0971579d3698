import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns';

import {
  type ApiUser,
  pushRecords,
  requireSuccess,
  updateAccount,
} from '../../../dev/stack/apiUser';
import { enableTrainerMode, linkClient } from '../../../dev/stack/trainerLinks';
import type { BodyEntry, Exercise, Post, Session, Workout } from '../../../src/api/generated';
import * as builders from '../../../src/testing/recordBuilders';
import type { RecordIds } from '../support/scenario';
import { createNamedUser, type DataSet } from './dataSet';
import { getAssignedWorkoutId } from './demoDataSet';

const EXERCISE_COUNT = 40;
const TITLE = 'Upper Body Hypertrophy and Conditioning, Week 12 (Overreach)';
const EXERCISE_NAME = 'Half-Kneeling Single-Arm Landmine Press with a Three-Second Pause';
const GYM = 'North Riverside Olympic Weightlifting and Powerlifting Community Club';
const PARAGRAPH =
  'Warm up for ten minutes, then take every working set to two reps short of failure. If the bar slows down, add a minute of rest before you take any weight off.';

interface LongUser extends ApiUser {
  exercise: Exercise;
  workout: Workout;
  session: Session;
  entry: BodyEntry;
  sessionPost: Post;
  workoutPost: Post;
}

/** Creates a lifter and their trainer, with long texts, large figures and 40 exercises. */
export async function createLongDataSet(demoIds: RecordIds): Promise<DataSet> {
  const lifter = await createLongUser(
    'maximiliana_deadlift',
    'Maximiliana Featherstonehaugh-Okonkwo',
  );
  const trainer = await createLongUser(
    'bartholomew_strength',
    'Bartholomew Papadopoulos-Lindqvist',
  );
  await enableTrainerMode(trainer, PARAGRAPH);
  await linkClient(trainer, lifter);
  await addFollowAndReactions(lifter, trainer);
  await addFollowAndReactions(trainer, lifter);
  await addAssignmentAndFeedback(trainer, lifter);
  await addFollowRequestAndBlock(lifter);

  return {
    loginNames: { lifter: lifter.loginName, trainer: trainer.loginName },
    ids: {
      ...demoIds,
      userId: lifter.id,
      workoutId: lifter.workout.id,
      sessionId: lifter.session.id,
      exerciseId: lifter.exercise.id,
      entryId: lifter.entry.id,
      otherUserId: trainer.id,
      otherWorkoutId: trainer.workout.id,
      otherSessionPostId: trainer.sessionPost.id,
      otherWorkoutPostId: trainer.workoutPost.id,
      clientId: lifter.id,
      clientSessionId: lifter.session.id,
      clientWorkoutId: await getAssignedWorkoutId(trainer, lifter),
    },
  };
}

/** Only followers see the user's records, which keeps them out of the other states. */
async function createLongUser(handle: string, displayName: string): Promise<LongUser> {
  const user = await createNamedUser(handle, { displayName, gym: GYM, unit: 'lb' });
  const catalogue = await requireSuccess(user.api.GET('/exercises'));
  const exercise = builders.buildExercise({ name: EXERCISE_NAME });
  const exerciseIds = [exercise, ...catalogue.exercises]
    .filter(({ measurementType }) => measurementType === 'weight_reps')
    .slice(0, EXERCISE_COUNT)
    .map(({ id }) => id);
  const workout = builders.buildWorkout({
    title: TITLE,
    description: PARAGRAPH,
    visibility: 'followers',
    scheduledWeekdays: [1, 2, 3, 5, 6],
    items: exerciseIds.map((exerciseId) =>
      builders.buildWorkoutItem({
        exerciseId,
        targetReps: 12,
        targetWeightKg: 227.5,
        note: PARAGRAPH,
      }),
    ),
  });
  const session = buildLongSession(exerciseIds, 1, 227.5);
  const entry = builders.buildBodyEntry({ weightKg: 142.6, note: PARAGRAPH });
  const postFields = { caption: PARAGRAPH, visibility: 'followers' } as const;
  const workoutPost = builders.buildPost({ ...postFields, type: 'workout', refId: workout.id });
  const sessionPost = builders.buildPost({
    ...postFields,
    type: 'session',
    refId: session.id,
    title: TITLE,
  });
  await pushRecords(user, [
    { kind: 'exercise', data: exercise },
    { kind: 'workout', data: workout },
    { kind: 'session', data: buildLongSession(exerciseIds, 8, 212.5) },
    { kind: 'session', data: session },
    { kind: 'body_entry', data: entry },
    { kind: 'post', data: workoutPost },
    { kind: 'post', data: sessionPost },
  ]);
  return { ...user, exercise, workout, session, entry, sessionPost, workoutPost };
}

function buildLongSession(exerciseIds: string[], ageDays: number, weightKg: number): Session {
  return builders.buildSession({
    title: TITLE,
    note: PARAGRAPH,
    startedAt: subDays(new Date(), ageDays).toISOString(),
    exercises: exerciseIds.map((exerciseId) =>
      builders.buildSessionExercise({
        exerciseId,
        sets: [12, 11, 10].map((reps) => builders.buildSetLog({ weightKg, reps, rpe: 8.5 })),
      }),
    ),
  });
}

async function addFollowAndReactions({ api }: ApiUser, author: LongUser): Promise<void> {
  const params = { path: { id: author.sessionPost.id } };
  await requireSuccess(api.POST('/follows', { body: { followeeId: author.id } }));
  await requireSuccess(api.PUT('/posts/{id}/like', { params }));
  await requireSuccess(
    api.POST('/posts/{id}/comments', { params, body: { id: randomUUID(), body: PARAGRAPH } }),
  );
}

async function addAssignmentAndFeedback(trainer: LongUser, client: LongUser): Promise<void> {
  const { title, description, items, scheduledWeekdays } = trainer.workout;
  const content = { title, description, items, scheduledWeekdays };
  await requireSuccess(
    trainer.api.POST('/trainer/assignments', {
      body: { idempotencyKey: randomUUID(), clientIds: [client.id], content },
    }),
  );
  await requireSuccess(
    trainer.api.POST('/sessions/{id}/feedback', {
      params: { path: { id: client.session.id } },
      body: { id: randomUUID(), body: PARAGRAPH },
    }),
  );
}

async function addFollowRequestAndBlock(user: ApiUser): Promise<void> {
  await updateAccount(user, { approvesFollowers: true });
  const requester = await createNamedUser('konstantina_snatches', {
    displayName: 'Konstantina Vandenberghe-Ramaswamy',
    gym: GYM,
  });
  await requireSuccess(requester.api.POST('/follows', { body: { followeeId: user.id } }));
  const blockedUser = await createNamedUser('discount_supplements', {
    displayName: 'Discount Supplements and Miracle Programmes',
  });
  await requireSuccess(user.api.POST('/blocks', { body: { blockedId: blockedUser.id } }));
}
