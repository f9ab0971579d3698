import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { FakeWatch } from '../../../../dev/watch/FakeWatch';
import type { SetLog } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { openTestStore } from '../../../testing/openTestStore';
import { buildSessionPlan } from '../../../testing/sessionPlans';
import { selectSessions } from '../../../sync/selectors';
import { selectActiveDraft } from '../../sessions/activeSessionSlice';
import type { SessionDraft } from '../../sessions/draft/sessionDraft';
import type { SessionPlan } from '../../sessions/draft/sessionPlan';
import { startActiveSession } from '../../sessions/sessionThunks';

export const START_TIME = new Date('2026-03-03T18:05:00.000Z');

export function installFakeClock(): void {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME, doNotFake: ['queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

/** Advances the fake clock, and completes all pending work. */
export function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

export async function launchPhone(services: FakeServices, watch: FakeWatch): Promise<UserStore> {
  const store = await openTestStore({ ...services, watch });
  store.startBackgroundTasks();
  await advanceSeconds(0);
  return store;
}

/** Starts a session, by default three sets of Bench Press at 100 kg × 5, with a watch connected. */
export async function startWatchSession(plan: SessionPlan = buildSessionPlan()) {
  const services = createFakeServices();
  const watch = new FakeWatch();
  const store = await launchPhone(services, watch);
  await store.dispatch(startActiveSession(plan));
  await advanceSeconds(0);
  return { services, store, watch };
}

export async function reconnectWatch(watch: FakeWatch): Promise<void> {
  watch.setReachable(true);
  await advanceSeconds(0);
}

export function getActiveDraft(store: UserStore): SessionDraft {
  return selectActiveDraft(store.getState())!;
}

export function listActiveSets(store: UserStore): SetLog[] {
  return getActiveDraft(store).exercises.flatMap(({ sets }) => sets);
}

export function listDoneReps(store: UserStore): (number | null)[] {
  return listActiveSets(store).flatMap((set) => (set.done ? [set.reps] : []));
}

/** Returns the reps of each finished session. */
export function listFinishedReps(store: UserStore): (number | null)[][] {
  return selectSessions(store.getState()).map(({ exercises }) =>
    exercises.flatMap(({ sets }) => sets.map((set) => set.reps)),
  );
}
