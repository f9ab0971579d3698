import { createErrorResponse } from '../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import type { UserStore } from '../../store/userStore';
import { openTestStore } from '../../testing/openTestStore';
import { buildExercise, buildWorkout, buildWorkoutItem } from '../../testing/recordBuilders';
import { saveRecord } from '../editRecords';
import { pullChanges } from '../pull';
import { discardRejectedRecord } from '../rejectedRecords';
import { selectLocalRecord, selectWorkouts } from '../selectors';
import { syncRecords } from '../syncRecords';

const workout = buildWorkout({ title: 'Server title' });
let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  services = createFakeServices();
  services.api.storeRecord({ kind: 'workout', data: workout });
  services.api.setRoute('post', '/sync', () => createErrorResponse(422, 'validation_failed'));
  store = await openTestStore(services);
});

function editWorkout() {
  return store.dispatch(
    saveRecord({ kind: 'workout', data: { ...workout, title: 'Local title' } }),
  );
}

function listTitles() {
  return selectWorkouts(store.getState()).map(({ title }) => title);
}

test('a pulled record survives a restart', async () => {
  await store.dispatch(pullChanges());

  store = await openTestStore(services);

  expect(listTitles()).toEqual(['Server title']);
});

test('a tombstone removes the record', async () => {
  await store.dispatch(pullChanges());
  services.api.storeRecord({ kind: 'workout', data: { ...workout, deleted: true } });

  await store.dispatch(pullChanges());

  expect(listTitles()).toEqual([]);
});

test('a pull continues from the stored cursor after a restart', async () => {
  await store.dispatch(pullChanges());
  store = await openTestStore(services);

  await store.dispatch(pullChanges());

  const cursors = services.api.listRequests('get', '/sync').map(({ query }) => query.get('cursor'));
  expect(cursors).toEqual(['0', '1']);
});

test('a page whose records were not stored is pulled again', async () => {
  services.storage.shouldFailWrite = (key) => key.includes('/records/');
  await expect(store.dispatch(pullChanges())).rejects.toThrow('Local storage write failed');
  services.storage.shouldFailWrite = () => false;
  store = await openTestStore(services);

  await store.dispatch(pullChanges());

  expect(listTitles()).toEqual(['Server title']);
});

test('a pull does not overwrite a pending record', async () => {
  await editWorkout();

  await store.dispatch(pullChanges());

  expect(listTitles()).toEqual(['Local title']);
});

test('a pull does not overwrite a failed record', async () => {
  await editWorkout();

  await store.dispatch(syncRecords());

  expect(listTitles()).toEqual(['Local title']);
});

test('discarding a failed edit refetches the record', async () => {
  await editWorkout();
  await store.dispatch(syncRecords());
  const failedRecord = selectLocalRecord(store.getState(), 'workout', workout.id)!;

  await store.dispatch(discardRejectedRecord(failedRecord));

  expect(listTitles()).toEqual(['Server title']);
});

test('a failed exercise that a workout uses cannot be discarded', async () => {
  const exercise = buildExercise();
  const items = [buildWorkoutItem({ exerciseId: exercise.id })];
  await store.dispatch(saveRecord({ kind: 'exercise', data: exercise }));
  await store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout({ items }) }));
  await store.dispatch(syncRecords());
  const failedRecord = selectLocalRecord(store.getState(), 'exercise', exercise.id)!;

  const outcome = await store.dispatch(discardRejectedRecord(failedRecord));

  expect(outcome).toBe('exercise_in_use');
});
