import type { Page } from '@playwright/test';

import { pushRecords, requireSuccess, type ApiUser } from '../dev/stack/apiUser';
import type { Exercise } from '../src/api/generated';
import { buildWorkout, buildWorkoutItem } from '../src/testing/recordBuilders';
import { tapButton, tapTab } from './support/actions';
import { createUniqueName, expect, test } from './support/fixtures';
import { chooseFiles, createImageFile, denyMediaPermission, getImageWidth } from './support/media';

async function listExercises(user: ApiUser): Promise<Exercise[]> {
  const { records } = await requireSuccess(
    user.api.GET('/sync', { params: { query: { cursor: 0 } } }),
  );
  return records.flatMap(({ record }) => (record.kind === 'exercise' ? [record.data] : []));
}

async function getMediaStatus(user: ApiUser, id: string | null | undefined) {
  const media = id ? await user.api.GET('/media/{id}', { params: { path: { id } } }) : null;
  return media?.data?.status;
}

async function waitForExerciseMedia(user: ApiUser): Promise<void> {
  await expect
    .poll(async () => getMediaStatus(user, (await listExercises(user))[0]?.mediaIds[0]))
    .toBe('ready');
}

async function openCustomExercises(page: Page): Promise<void> {
  await tapTab(page, 'Library');
  await tapButton(page, 'Your exercises');
}

/** Fills the editor for an exercise named Garage Squat, and opens its media menu. */
async function draftExercise(page: Page): Promise<void> {
  await openCustomExercises(page);
  await tapButton(page, 'New exercise');
  await page.getByRole('textbox', { name: 'Name' }).fill('Garage Squat');
  await tapButton(page, 'Muscle group: Choose');
  await page.getByRole('radio', { name: 'Quads' }).tap();
  await tapButton(page, 'Add photos or a video');
}

/** Publishes a workout with the custom exercises of `author`, and opens it on `viewerPage`. */
async function openPublishedWorkout(author: ApiUser, viewerPage: Page): Promise<void> {
  const title = createUniqueName();
  const items = (await listExercises(author)).map(({ id }) => buildWorkoutItem({ exerciseId: id }));
  await pushRecords(author, [
    { kind: 'workout', data: buildWorkout({ title, visibility: 'public', items }) },
  ]);
  await tapTab(viewerPage, 'Explore');
  await viewerPage.getByRole('searchbox').fill(title);
  await viewerPage.getByRole('button', { name: new RegExp(`^${title}`) }).tap();
}

test('check 10: after gallery access is denied, a toast explains it and the exercise saves without media', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user);
  await denyMediaPermission(page);
  await draftExercise(page);

  await tapButton(page, 'Choose a photo');

  await expect(page.getByText('Knurl isn’t allowed to open your photos.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await tapButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Garage Squat/ })).toBeVisible();
  await expect
    .poll(() => listExercises(user))
    .toMatchObject([{ name: 'Garage Squat', mediaIds: [] }]);
});

test('check 12: a 90 s video is rejected with a length message', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await draftExercise(page);

  await chooseFiles(page, 'Choose a video', 'e2e/fixtures/video-90s.mp4');

  await expect(
    page.getByText('That video is too long. Trim it to 60 seconds or less.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add photos or a video' })).toBeVisible();
});

test('a second user sees the downscaled image of a custom exercise', async ({
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const authorPage = await openDevice(author);
  await draftExercise(authorPage);
  await chooseFiles(authorPage, 'Choose a photo', createImageFile(2200));
  await authorPage.getByRole('button', { name: 'View photo 1' }).waitFor();
  await tapButton(authorPage, 'Save');
  await waitForExerciseMedia(author);
  const viewerPage = await openDevice(await createUser());
  await openPublishedWorkout(author, viewerPage);

  await tapButton(viewerPage, 'View photos of Garage Squat');

  await expect.poll(() => getImageWidth(viewerPage.getByAltText('Garage Squat'))).toBe(2048);
});

test('a second user plays the video of a custom exercise', async ({ createUser, openDevice }) => {
  const author = await createUser();
  const authorPage = await openDevice(author);
  await draftExercise(authorPage);
  await chooseFiles(authorPage, 'Choose a video', 'e2e/fixtures/video-3s.mp4');
  await authorPage.getByRole('button', { name: 'View video' }).waitFor();
  await tapButton(authorPage, 'Save');
  await waitForExerciseMedia(author);
  const viewerPage = await openDevice(await createUser());
  await openPublishedWorkout(author, viewerPage);

  await tapButton(viewerPage, 'Play video of Garage Squat');

  const video = viewerPage.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

test('a photo saved offline is uploaded after a restart', async ({ createUser, openDevice }) => {
  const user = await createUser();
  const page = await openDevice(user);
  await draftExercise(page);
  await page.context().setOffline(true);
  await chooseFiles(page, 'Choose a photo', createImageFile());
  await page.getByRole('button', { name: 'View photo 1' }).waitFor();
  await tapButton(page, 'Save');
  await expect(page.getByText('Waiting to sync')).toBeVisible();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');

  await waitForExerciseMedia(user);
});

test('a photo chosen in Edit profile becomes an avatar that another user can load', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const viewer = await createUser();
  const page = await openDevice(user);
  await tapTab(page, 'Profile');
  await tapButton(page, 'Edit profile');
  await tapButton(page, 'Add a photo');
  await chooseFiles(page, 'Choose a photo', createImageFile());
  await page.getByRole('button', { name: 'Change photo' }).waitFor();

  await tapButton(page, 'Save');

  await expect
    .poll(async () => {
      const { avatarMediaId } = await requireSuccess(user.api.GET('/me'));
      return getMediaStatus(viewer, avatarMediaId);
    })
    .toBe('ready');
});
