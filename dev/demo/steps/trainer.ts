import { subDays, subWeeks } from 'date-fns';

import type { BodyEntry, Session, Workout } from '../../../src/api/generated';
import { toCalendarDate } from '../../../src/domain/dates';
import { roundToDecimals } from '../../../src/domain/numbers';
import { createRecordBase } from '../../../src/sync/localRecord';
import { pushRecords, requireSuccess, updateAccount, type ApiUser } from '../../stack/apiUser';
import type { StackSettings } from '../../stack/settings';
import { enableTrainerMode, linkClient } from '../../stack/trainerLinks';
import { createDemoUser } from '../demoUser';
import { createSeededId, getSeededFraction } from '../seeds';
import { DEMO_CLIENTS, DEMO_TRAINER, DEMO_TRAINER_BIO, type DemoClient } from '../trainerClients';
import type { DemoUser } from '../types';
import { loadAvatars } from './avatars';
import { followUsers, listFollowees } from './follows';
import { loadPosts } from './posts';
import { loadTraining } from './training';

const WEEKLY_WEIGHT_LOSS_KG = 0.18;

/** Loads a trainer with an open invite and clients in different states, one of them `sam`. */
export async function loadTrainer(
  users: DemoUser[],
  now: Date,
  settings: StackSettings,
): Promise<void> {
  const trainer = await createDemoUser(settings, DEMO_TRAINER, now);
  await loadTraining([trainer]);
  await loadAvatars([trainer]);
  await loadPosts([trainer], now);
  await followUsers(trainer, listFollowees(trainer, users));
  await enableTrainerMode(trainer, DEMO_TRAINER_BIO);

  for (const client of DEMO_CLIENTS) {
    await loadClient(trainer, await createDemoUser(settings, client, now), client, now);
  }
  for (const sam of users.filter(({ loginName }) => loginName === 'sam')) {
    await linkClient(trainer, sam);
    await assignWorkouts(trainer, sam, trainer.workouts.slice(-1));
    await addFeedback(trainer, sam.sessions, 'Good session. Keep two reps in reserve on Saturday.');
  }

  const { invites } = await requireSuccess(trainer.api.GET('/trainer/hub'));
  if (invites.length === 0) {
    await requireSuccess(trainer.api.POST('/trainer/invites'));
  }
}

async function loadClient(
  trainer: DemoUser,
  user: DemoUser,
  client: DemoClient,
  now: Date,
): Promise<void> {
  await updateAccount(user, client.profile);
  await loadAvatars([user]);
  await followUsers(user, [trainer]);
  await linkClient(trainer, user);
  const copyIds = await assignWorkouts(trainer, user, user.workouts);
  const sessions = user.sessions
    .filter(({ startedAt }) => startedAt <= subDays(now, client.inactiveDayCount).toISOString())
    .map((session) => ({ ...session, workoutId: copyIds.get(session.title) ?? null }));
  await pushRecords(user, [
    ...sessions.map((data) => ({ kind: 'session' as const, data })),
    ...generateBodyEntries(user, client, now).map((data) => ({
      kind: 'body_entry' as const,
      data,
    })),
  ]);
  if (client.feedback !== null) {
    await addFeedback(trainer, sessions, client.feedback);
  }
}

/**
 * Returns the ids of the client's copies by title. A backdated edit sets the weekdays, because a
 * day before its schedule existed is neither planned nor missed.
 */
async function assignWorkouts(
  trainer: ApiUser,
  client: ApiUser,
  workouts: Workout[],
): Promise<Map<string, string>> {
  for (const { id, title, description, items } of workouts) {
    const content = { title, description, items, scheduledWeekdays: [] };
    const body = { idempotencyKey: id, clientIds: [client.id], content };
    await requireSuccess(trainer.api.POST('/trainer/assignments', { body }));
  }

  const { assignments } = await requireSuccess(
    trainer.api.GET('/trainer/clients/{id}', { params: { path: { id: client.id } } }),
  );
  for (const { version, workout: copy } of assignments) {
    const source = workouts.find(({ title }) => title === copy.title);
    if (!source) continue;
    const { title, description, items, scheduledWeekdays, updatedAt } = source;
    await requireSuccess(
      trainer.api.PUT('/trainer/assignments/{id}', {
        params: { path: { id: copy.id } },
        body: {
          deviceId: createSeededId(trainer.loginName, 'device'),
          mutationId: 1,
          baseVersion: version,
          updatedAt,
          content: { title, description, items, scheduledWeekdays },
        },
      }),
    );
  }
  return new Map(assignments.map(({ workout }) => [workout.title, workout.id]));
}

/** Adds feedback to the last of `sessions`. */
async function addFeedback(trainer: ApiUser, sessions: Session[], body: string): Promise<void> {
  for (const { id } of sessions.slice(-1)) {
    await requireSuccess(
      trainer.api.POST('/sessions/{id}/feedback', {
        params: { path: { id } },
        body: { id: createSeededId(id, 'feedback'), body },
      }),
    );
  }
}

function generateBodyEntries(
  user: ApiUser,
  { bodyWeightKg, historyWeekCount }: DemoClient,
  now: Date,
): BodyEntry[] {
  if (bodyWeightKg === null) return [];
  return Array.from({ length: historyWeekCount }, (_entry, ageWeeks) => {
    const id = createSeededId(user.loginName, 'body entry', ageWeeks);
    const time = subWeeks(now, ageWeeks);
    const weightKg = bodyWeightKg + ageWeeks * WEEKLY_WEIGHT_LOSS_KG + getSeededFraction(id) / 2;
    return {
      ...createRecordBase(id, time),
      userId: user.id,
      date: toCalendarDate(time),
      weightKg: roundToDecimals(weightKg, 1),
      enteredUnit: 'kg',
      photoMediaId: null,
      note: null,
      shared: false,
      importId: null,
    };
  });
}
