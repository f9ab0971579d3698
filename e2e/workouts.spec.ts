import type { Page } from '@playwright/test';

import { pushRecords, requireSuccess, type ApiUser } from '../dev/stack/apiUser';
import type { Workout } from '../src/api/generated';
import { buildWorkout, getCatalogueId } from '../src/testing/recordBuilders';
import { draftWorkout, tapButton } from './support/actions';
import { createUniqueName, expect, test } from './support/fixtures';
import { startTapCounter } from './support/tapCounter';
import { dragByTouch, swipeLeft } from './support/touch';

async function listWorkouts(user: ApiUser): Promise<Workout[]> {
  const { records } = await requireSuccess(
    user.api.GET('/sync', { params: { query: { cursor: 0 } } }),
  );
  return records.flatMap(({ record }) => (record.kind === 'workout' ? [record.data] : []));
}

async function openLibrary(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).tap();
}

test('check 2: dragging the third exercise to the top saves positions 0 to 2 in the new order', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user);
  await openLibrary(page);
  await expect(page.getByText('Create your first workout')).toBeVisible();
  await draftWorkout(page, ['Bench Press', 'Back Squat', 'Deadlift']);
  await page.getByRole('textbox', { name: 'Title' }).fill('Big Three');

  const handles = page.getByRole('button', { name: /^Reorder/ });
  await dragByTouch(handles.nth(2), handles.first());
  await expect(handles.first()).toHaveAccessibleName('Reorder Deadlift');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Start Big Three' })).toBeVisible();
  await expect
    .poll(() => listWorkouts(user))
    .toMatchObject([
      {
        title: 'Big Three',
        items: [
          { position: 0, exerciseId: getCatalogueId('Deadlift') },
          { position: 1, exerciseId: getCatalogueId('Bench Press') },
          { position: 2, exerciseId: getCatalogueId('Back Squat') },
        ],
      },
    ]);
});

test('tap count: a 3-exercise workout is created from Library in 7 taps', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user);
  await openLibrary(page);
  const getTapCount = await startTapCounter(page);

  await draftWorkout(page, ['Bench Press', 'Back Squat', 'Deadlift']);
  await tapButton(page, 'Save');

  await expect(page.getByText('3 exercises · 9 sets')).toBeVisible();
  await expect.poll(async () => (await listWorkouts(user))[0]?.items.length).toBe(3);
  expect(await getTapCount()).toBe(7);
});

test('a swipe reveals Delete, which deletes the workout after confirmation', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await pushRecords(user, [{ kind: 'workout', data: buildWorkout({ title: 'Old Plan' }) }]);
  const page = await openDevice(user);
  await openLibrary(page);

  await swipeLeft(page.getByRole('button', { name: /^Old Plan/ }));
  await tapButton(page, 'Delete');
  await expect(page.getByText('Delete “Old Plan”?')).toBeVisible();
  await tapButton(page, 'Delete workout');

  await expect(page.getByText('Create your first workout')).toBeVisible();
  await expect.poll(() => listWorkouts(user)).toMatchObject([{ deleted: true }]);
});

test('Save leads to the share screen if the user asks for a post', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await openLibrary(page);
  await draftWorkout(page, ['Bench Press', 'Back Squat']);
  await page.getByRole('tab', { name: 'Followers' }).tap();
  await page.getByRole('switch', { name: 'Write a post after saving' }).tap();

  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Share workout' })).toBeVisible();
});

test('the toast after Save leads to the share screen', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser());
  await openLibrary(page);
  await tapButton(page, 'Full Body template');
  await tapButton(page, 'Save');

  await tapButton(page, 'Share');

  await expect(page.getByRole('heading', { name: 'Share workout' })).toBeVisible();
});

test('the source link of a saved copy opens the author’s workout', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = await Promise.all([createUser(), createUser()]);
  const workout = buildWorkout({ title: createUniqueName(), visibility: 'public' });
  await pushRecords(author, [{ kind: 'workout', data: workout }]);
  await requireSuccess(
    viewer.api.POST('/workouts/{id}/save', { params: { path: { id: workout.id } } }),
  );
  const page = await openDevice(viewer);
  await openLibrary(page);
  await page.getByRole('button', { name: `Saved from @${author.handle}` }).tap();

  await page.getByRole('link', { name: `Saved from @${author.handle}` }).tap();

  await expect(page.getByRole('link', { name: author.displayName })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
});
