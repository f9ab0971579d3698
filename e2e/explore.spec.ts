import type { Page } from '@playwright/test';

import { pushRecords, requireSuccess } from '../dev/stack/apiUser';
import type { Workout } from '../src/api/generated';
import { buildWorkout, buildWorkoutItem, getCatalogueId } from '../src/testing/recordBuilders';
import { createUniqueName, expect, test, type TestUser } from './support/fixtures';

async function publishWorkout(
  author: TestUser,
  title: string,
  exerciseNames = ['Bench Press'],
): Promise<Workout> {
  const items = exerciseNames.map((name) => buildWorkoutItem({ exerciseId: getCatalogueId(name) }));
  const workout = buildWorkout({ title, items, visibility: 'public' });
  await pushRecords(author, [{ kind: 'workout', data: workout }]);
  return workout;
}

async function searchWorkouts(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: 'Explore' }).tap();
  await page.getByRole('searchbox', { name: 'Search workouts' }).fill(text);
  // The rows move when the results replace the initial lists.
  await expect(page.getByRole('heading', { name: /^(Workouts|No workouts found)$/ })).toBeVisible();
  await expect(page.getByLabel('Searching')).toBeHidden();
}

test('check 7: a second account does not find a workout that was made private', async ({
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const { id, title } = await publishWorkout(author, createUniqueName());
  const viewerPage = await openDevice(await createUser());
  await searchWorkouts(viewerPage, title);
  await expect(viewerPage.getByText(title)).toBeVisible();

  const authorPage = await openDevice(author);
  await authorPage.getByRole('tab', { name: 'Library' }).tap();
  await authorPage.getByText(title).tap();
  await authorPage.getByRole('button', { name: 'Edit' }).tap();
  await authorPage.getByRole('tab', { name: 'Private' }).tap();
  await authorPage.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(async () => {
    const detail = await requireSuccess(
      author.api.GET('/workouts/{id}', { params: { path: { id } } }),
    );
    expect(detail.visibility).toBe('private');
  }).toPass();

  await viewerPage.getByRole('button', { name: 'Clear search' }).tap();
  await expect(viewerPage.getByRole('heading', { name: 'Workouts', exact: true })).toBeHidden();
  await searchWorkouts(viewerPage, title);
  await expect(viewerPage.getByText('No workouts found')).toBeVisible();
  await expect(viewerPage.getByText(title)).toBeHidden();
});

test('filters narrow a search by muscle group and exercise count', async ({
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const prefix = createUniqueName();
  await publishWorkout(author, `${prefix} Short Chest`, ['Bench Press']);
  await publishWorkout(author, `${prefix} Long Chest`, Array(4).fill('Bench Press'));
  await publishWorkout(author, `${prefix} Short Back`, ['Pull Up']);
  const page = await openDevice(await createUser());
  await searchWorkouts(page, prefix);
  await expect(page.getByText(prefix)).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Chest' }).tap();
  await page.getByRole('button', { name: 'Any length' }).tap();
  await page.getByRole('button', { name: '1–3 exercises' }).tap();

  await expect(page.getByText(prefix)).toHaveText([`${prefix} Short Chest`]);
});

test('a workout saved from Explore appears in Library', async ({ createUser, openDevice }) => {
  const author = await createUser();
  const { title } = await publishWorkout(author, createUniqueName());
  const page = await openDevice(await createUser());
  await searchWorkouts(page, title);

  await page.getByRole('button', { name: `Save ${title}` }).tap();
  await page.getByRole('tab', { name: 'Library' }).tap();

  await expect(page.getByText(`Saved from @${author.handle}`)).toBeVisible();
});

test('a search for a gym finds a lifter, who can be followed in place', async ({
  createUser,
  openDevice,
}) => {
  const gym = createUniqueName();
  const lifter = await createUser({ gym });
  const page = await openDevice(await createUser());
  await searchWorkouts(page, gym);

  await page.getByRole('button', { name: `Follow ${lifter.displayName}` }).tap();
  await page.getByRole('link', { name: lifter.displayName }).tap();

  await expect(page.getByRole('button', { name: '1 Follower' })).toBeVisible();
});

test('a misspelled search suggests a term that has results', async ({ createUser, openDevice }) => {
  const { title } = await publishWorkout(await createUser(), `Kilimanjaro ${createUniqueName()}`);
  const page = await openDevice(await createUser());
  await searchWorkouts(page, 'kilimanjro');
  await expect(page.getByText('Did you mean')).toBeVisible();

  await page.getByRole('button', { name: /^kilimanjaro$/i }).tap();

  await expect(page.getByText(title)).toBeVisible();
});
