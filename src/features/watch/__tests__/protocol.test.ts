// targets/watchTests/MessageTests.swift reads the same fixtures.
import * as v from 'valibot';

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { FakeWatch } from '../../../../dev/watch/FakeWatch';
import { snapshotSchema } from '../../../../dev/watch/snapshotSchema';
import emptyBatch from '../../../../targets/watchTests/Fixtures/emptyBatch.json';
import setBatch from '../../../../targets/watchTests/Fixtures/setBatch.json';
import signedOutSnapshot from '../../../../targets/watchTests/Fixtures/signedOutSnapshot.json';
import snapshot from '../../../../targets/watchTests/Fixtures/snapshot.json';
import {
  buildSession,
  buildSessionExercise,
  buildSetLog,
  getCatalogueId,
} from '../../../testing/recordBuilders';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';
import { activeSessionReplaced } from '../../sessions/activeSessionSlice';
import { createDraftFromSession } from '../../sessions/draft/sessionDraft';
import { finishActiveSession } from '../../sessions/sessionThunks';
import { setBatchSchema } from '../protocol';
import {
  advanceSeconds,
  getActiveDraft,
  installFakeClock,
  launchPhone,
  startWatchSession,
} from './helpers';

installFakeClock();

function getFixtureId(index: number): string {
  return `00000000-0000-7000-8000-00000000000${index}`;
}

function startLargestWorkout() {
  const exercise = buildPlannedExercise('Bench Press', Array(20).fill({}));
  return startWatchSession(buildSessionPlan(Array(40).fill(exercise)));
}

test.each([
  ['snapshot', snapshot],
  ['signedOutSnapshot', signedOutSnapshot],
])('the fixture %s decodes without loss', (_name, fixture) => {
  expect(v.parse(snapshotSchema, fixture)).toEqual(fixture);
});

test('the fixture emptyBatch decodes without a user', () => {
  expect(v.parse(setBatchSchema, JSON.stringify(emptyBatch))).toMatchObject({
    userId: null,
    sets: [],
  });
});

test('the phone answers the fixture setBatch with the fixture snapshot', async () => {
  const services = createFakeServices();
  const squat = buildSessionExercise({
    exerciseId: getCatalogueId('Back Squat'),
    sets: [buildSetLog(), buildSetLog()],
  });
  services.api.storeRecord({
    kind: 'session',
    data: buildSession({
      title: 'Leg Day',
      startedAt: '2026-03-01T10:00:00.000Z',
      exercises: [squat],
    }),
  });
  const benchPress = buildSessionExercise({
    id: getFixtureId(2),
    sets: [
      buildSetLog({ id: getFixtureId(6), done: false, setType: 'warmup' }),
      buildSetLog({ id: getFixtureId(3), done: false, weightKg: 60 }),
      buildSetLog({
        id: getFixtureId(4),
        done: false,
        weightKg: 61.235,
        enteredUnit: 'lb',
        reps: 8,
      }),
    ],
  });
  const draft = createDraftFromSession(
    buildSession({ id: getFixtureId(5), exercises: [benchPress] }),
  );
  const watch = new FakeWatch();
  const store = await launchPhone(services, watch);
  store.dispatch(activeSessionReplaced({ draft, rest: null }));

  watch.sendMessage(JSON.stringify(setBatch));
  await advanceSeconds(0);

  expect(watch.state.user).toEqual(snapshot.user);
});

test('no snapshot lacks the last session while history is loading', async () => {
  const { services, store, watch } = await startWatchSession();
  watch.logSet(0);
  await advanceSeconds(0);
  await store.dispatch(finishActiveSession(new Date()));
  store.close();
  const titles = new Set<string | undefined>();
  watch.onStateChange(() => titles.add(watch.state.user?.lastSession?.title));

  await launchPhone(services, watch);

  expect([...titles]).toEqual(['Heavy Push']);
});

test('the snapshot of 40 exercises with 20 sets each fits in a message', async () => {
  const { watch } = await startLargestWorkout();

  expect(JSON.stringify(watch.state.user?.activeSession?.exercises).length).toBeLessThan(41_000);
});

test('a truncated snapshot omits finished exercises first', async () => {
  const { store, watch } = await startLargestWorkout();

  Array.from({ length: 20 }).forEach(() => watch.logSet(0));
  await advanceSeconds(0);

  expect(watch.state.user?.activeSession?.exercises[0]?.id).toBe(
    getActiveDraft(store).exercises[1]!.id,
  );
});
