import type { Page } from '@playwright/test';

import { pushRecords, requireSuccess } from '../dev/stack/apiUser';
import type { Session, WorkoutItem } from '../src/api/generated';
import { buildWorkout, buildWorkoutItem, getCatalogueId } from '../src/testing/recordBuilders';
import { logBenchPressSet, tapButton } from './support/actions';
import { test as base, expect, type TestUser } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';
import { dragByTouch, swipeLeft } from './support/touch';

interface LibraryFixture {
  /** Opens the Library of a new user who has one workout, "Heavy Push". */
  openLibrary: (items: WorkoutItem[]) => Promise<{ page: Page; user: TestUser }>;
}

const test = base.extend<LibraryFixture>({
  openLibrary: ({ createUser, openDevice }, provide) =>
    provide(async (items) => {
      const user = await createUser();
      await pushRecords(user, [{ kind: 'workout', data: buildWorkout({ items }) }]);
      const page = await openDevice(user);
      await page.getByRole('tab', { name: 'Library' }).tap();
      await page.getByRole('button', { name: 'Start Heavy Push' }).waitFor();
      return { page, user };
    }),
});

function buildItems(exerciseNames: string[], targetSets: number): WorkoutItem[] {
  return exerciseNames.map((name) =>
    buildWorkoutItem({
      exerciseId: getCatalogueId(name),
      targetSets,
      targetReps: 8,
      targetWeightKg: 60,
    }),
  );
}

async function listServerSessions(user: TestUser): Promise<Session[]> {
  const { records } = await requireSuccess(
    user.api.GET('/sync', { params: { query: { cursor: 0 } } }),
  );
  return records.flatMap(({ record }) => (record.kind === 'session' ? [record.data] : []));
}

test('check 3: 100 kg × 5 reps shows an estimated max of 116.7 kg', async ({ openLibrary }) => {
  const { page } = await openLibrary(buildItems(['Bench Press'], 3));
  await tapButton(page, 'Start Heavy Push');

  await logBenchPressSet(page, '100', '5');

  await expect(page.getByLabel('Estimated max')).toHaveText('116.7 kg');
});

test('check 4: a session finished offline is pending, syncs and appears in Progress', async ({
  openLibrary,
}) => {
  const { page, user } = await openLibrary(buildItems(['Bench Press'], 1));
  const pendingLabel = page.getByRole('button', { name: 'Waiting to sync' });

  await page.context().setOffline(true);
  await tapButton(page, 'Start Heavy Push');
  await logBenchPressSet(page, '100', '5');
  await tapButton(page, 'Finish');
  await expect(pendingLabel).toBeVisible();
  expect(await listServerSessions(user)).toEqual([]);

  await page.context().setOffline(false);
  await expect(pendingLabel).toBeHidden();
  expect(await listServerSessions(user)).toMatchObject([
    { title: 'Heavy Push', exercises: [{ sets: [{ weightKg: 100, reps: 5 }] }] },
  ]);

  await tapButton(page, 'Done');
  await page.getByRole('tab', { name: 'Progress' }).tap();
  await expect(page.getByRole('img', { name: /1 session: 116\.7 kg/ })).toBeVisible();
});

test('tap count: an unchanged 5 × 3 session takes 18 taps from Library back to the tabs', async ({
  openLibrary,
}) => {
  const exerciseNames = ['Bench Press', 'Back Squat', 'Deadlift', 'Overhead Press', 'Barbell Row'];
  const { page, user } = await openLibrary(buildItems(exerciseNames, 3));
  const getTapCount = await startTapCounter(page);

  await tapButton(page, 'Start Heavy Push');
  for (const name of exerciseNames) {
    for (const setNumber of [1, 2, 3]) {
      await page.getByLabel(`${name} set ${setNumber} done`).tap();
    }
  }
  await tapButton(page, 'Finish');
  await tapButton(page, 'Done');

  await expect(page.getByRole('tab', { name: 'Library', selected: true })).toBeVisible();
  expect(await getTapCount()).toBe(18);
  await expect
    .poll(async () => (await listServerSessions(user))[0]?.exercises.map(({ sets }) => sets.length))
    .toEqual([3, 3, 3, 3, 3]);
});

test('the active session and its rest survive a restart', async ({ openLibrary }) => {
  const { page } = await openLibrary(buildItems(['Bench Press'], 3));
  await tapButton(page, 'Start Heavy Push');
  await logBenchPressSet(page, '61,25', '5');
  await page.getByRole('button', { name: 'Skip rest' }).waitFor();

  await page.reload();
  await tapButton(page, 'Resume Heavy Push');

  await expect(page.getByLabel('Bench Press set 1 done')).toBeChecked();
  await expect(page.getByLabel('Bench Press set 1 weight')).toHaveValue('61.25');
  await expect(page.getByRole('button', { name: 'Skip rest' })).toBeVisible();
});

test('a drag reorders the exercises of a session', async ({ openLibrary }) => {
  const { page } = await openLibrary(buildItems(['Bench Press', 'Deadlift'], 1));
  await tapButton(page, 'Start Heavy Push');
  await tapButton(page, 'Deadlift options');
  await tapButton(page, 'Reorder exercises');

  await dragByTouch(page.getByLabel('Reorder Deadlift'), page.getByLabel('Reorder Bench Press'));
  await expect(page.getByRole('button', { name: /^Reorder/ }).first()).toHaveAccessibleName(
    'Reorder Deadlift',
  );
  await tapButton(page, 'Done');

  await expect(page.getByRole('heading')).toHaveText(['Deadlift', 'Bench Press']);
});

test('a swipe removes a set', async ({ openLibrary }) => {
  const { page } = await openLibrary(buildItems(['Bench Press'], 3));
  await tapButton(page, 'Start Heavy Push');

  await swipeLeft(page.getByLabel('Bench Press set 3 done'));
  await tapButton(page, 'Remove');

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);
});
