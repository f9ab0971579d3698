import { pushRecords } from '../dev/stack/apiUser';
import {
  buildExercise,
  buildSession,
  buildSessionExercise,
  buildSetLog,
  buildWorkout,
  buildWorkoutItem,
  getCatalogueId,
} from '../src/testing/recordBuilders';
import { createUniqueName, expect, test, type TestUser } from './support/fixtures';
import { postSessionForFollower, tapButton } from './support/posts';

async function logBenchPressBest(user: TestUser, weightKg: number): Promise<void> {
  const exercises = [buildSessionExercise({ sets: [buildSetLog({ weightKg, reps: 1 })] })];
  await pushRecords(user, [{ kind: 'session', data: buildSession({ exercises }) }]);
}

test('check 6: Compare shows 80 kg beside bench press and "No history" beside the others', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const items = ['Bench Press', 'Overhead Press', 'Deadlift'].map((name) =>
    buildWorkoutItem({ exerciseId: getCatalogueId(name) }),
  );
  const workout = buildWorkout({ title: createUniqueName(), visibility: 'public', items });
  await pushRecords(author, [{ kind: 'workout', data: workout }]);
  await logBenchPressBest(viewer, 80);
  const page = await openDevice(viewer);

  await page.getByRole('tab', { name: 'Explore' }).tap();
  await page.getByRole('searchbox').fill(workout.title);
  await page.getByText(workout.title).tap();
  await tapButton(page, 'Compare');

  const benchPressRow = page.getByRole('button', { name: 'Bench Press' });
  await expect(benchPressRow.getByText('80 kg', { exact: true })).toBeVisible();
  await expect(page.getByText('No history')).toHaveCount(2);
});

test('Start with my numbers scales 100 kg to 62.5 kg for bests of 125 kg and 80 kg', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const sets = [buildSetLog({ weightKg: 100, reps: 5 }), buildSetLog({ weightKg: 125, reps: 1 })];
  await postSessionForFollower(
    author,
    viewer,
    buildSession({ exercises: [buildSessionExercise({ sets })] }),
  );
  await logBenchPressBest(viewer, 80);
  const page = await openDevice(viewer);

  await page.getByText('Heavy Push').tap();
  await tapButton(page, 'Start with my numbers');

  await expect(page.getByRole('textbox', { name: /weight/i }).first()).toHaveValue('62.5');
});

test('Start with my numbers syncs a copy of the author’s custom exercise', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const exercise = buildExercise({ name: 'Pin Press Off Blocks' });
  const exercises = [buildSessionExercise({ exerciseId: exercise.id })];
  await pushRecords(author, [{ kind: 'exercise', data: exercise }]);
  await postSessionForFollower(author, viewer, buildSession({ exercises }));
  const page = await openDevice(viewer);

  await tapButton(page, 'Compare');
  await tapButton(page, 'Start with my numbers');

  await expect
    .poll(
      async () =>
        (await viewer.api.GET('/sync', { params: { query: { cursor: 0 } } })).data?.records,
    )
    .toMatchObject([{ record: { data: { name: 'Pin Press Off Blocks', ownerId: viewer.id } } }]);
});
