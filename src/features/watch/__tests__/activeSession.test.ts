import { getCatalogueId } from '../../../testing/recordBuilders';
import { buildPlannedExercise, buildSessionPlan } from '../../../testing/sessionPlans';
import { selectRestPeriod } from '../../sessions/activeSessionSlice';
import { draftActions } from '../../sessions/draft/draftReducer';
import { completeSet } from '../../sessions/sessionThunks';
import {
  advanceSeconds,
  getActiveDraft,
  installFakeClock,
  listActiveSets,
  listDoneReps,
  reconnectWatch,
  startWatchSession,
} from './helpers';

installFakeClock();

test('a set completes the prefilled set with its values', async () => {
  const { store, watch } = await startWatchSession();

  watch.logSet(0, { weightKg: 20.4117, enteredUnit: 'lb', reps: 8 });
  await advanceSeconds(0);

  expect(listActiveSets(store)[0]).toMatchObject({
    weightKg: 20.4117,
    enteredUnit: 'lb',
    reps: 8,
    done: true,
    completedAt: '2026-03-03T18:05:00.000Z',
  });
});

test('a set starts the rest from the time at which it was logged', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  watch.logSet(0);
  await advanceSeconds(30);

  await reconnectWatch(watch);

  expect(selectRestPeriod(store.getState())?.endsAt).toBe('2026-03-03T18:06:30.000Z');
});

test('a delayed set keeps the rest of a later set', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  watch.logSet(0);
  await advanceSeconds(60);
  await store.dispatch(completeSet(listActiveSets(store)[1]!.id));

  await reconnectWatch(watch);

  expect(selectRestPeriod(store.getState())?.endsAt).toBe('2026-03-03T18:07:30.000Z');
});

test('a changed weight carries to the later sets', async () => {
  const { store, watch } = await startWatchSession();

  watch.logSet(0, { weightKg: 60 });
  await advanceSeconds(0);

  expect(listActiveSets(store).map((set) => set.weightKg)).toEqual([60, 60, 60]);
});

test('an unchanged weight keeps the prefill of the later sets', async () => {
  const pyramid = buildPlannedExercise('Bench Press', [{ weightKg: 60 }, { weightKg: 70 }]);
  const { store, watch } = await startWatchSession(buildSessionPlan([pyramid]));

  watch.logSet(0);
  await advanceSeconds(0);

  expect(listActiveSets(store).map((set) => set.weightKg)).toEqual([60, 70]);
});

test('a set replaces invalid text that was typed on the phone', async () => {
  const { store, watch } = await startWatchSession();
  const setId = listActiveSets(store)[0]!.id;
  store.dispatch(draftActions.setFieldEdited({ setId, field: 'reps', text: '303', unit: 'kg' }));

  watch.logSet(0);
  await advanceSeconds(0);

  expect(listActiveSets(store)[0]).toMatchObject({ reps: 5, invalidInputs: [] });
});

test('a set logged on the watch and then on the phone counts once, with the phone values', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  watch.logSet(0, { reps: 8 });
  await advanceSeconds(10);
  await store.dispatch(completeSet(listActiveSets(store)[0]!.id));

  await reconnectWatch(watch);

  expect(listDoneReps(store)).toEqual([5]);
});

test('a set logged on the phone and then on the watch counts once, with the watch values', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  await store.dispatch(completeSet(listActiveSets(store)[0]!.id));
  await advanceSeconds(10);
  watch.logSet(0, { reps: 8 });

  await reconnectWatch(watch);

  expect(listDoneReps(store)).toEqual([8]);
});

test('extra sets follow the prefilled sets in order', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  [10, 9, 8, 7, 6].forEach((reps) => watch.logSet(0, { reps }));

  await reconnectWatch(watch);

  expect(listDoneReps(store)).toEqual([10, 9, 8, 7, 6]);
});

test('sets restore an exercise that was removed meanwhile', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  [8, 7].forEach((reps) => watch.logSet(0, { reps }));
  const sessionExerciseId = getActiveDraft(store).exercises[0]!.id;
  store.dispatch(draftActions.exerciseRemoved({ sessionExerciseId }));

  await reconnectWatch(watch);

  expect(getActiveDraft(store).exercises).toMatchObject([
    { exerciseId: getCatalogueId('Bench Press'), sets: [{ reps: 8 }, { reps: 7 }] },
  ]);
});

test('set 21 of an exercise continues in a second entry', async () => {
  const { store, watch } = await startWatchSession();
  watch.setReachable(false);
  Array.from({ length: 21 }).forEach(() => watch.logSet(0));

  await reconnectWatch(watch);

  expect(getActiveDraft(store).exercises.map(({ sets }) => sets.length)).toEqual([20, 1]);
});
