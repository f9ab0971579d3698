import type { Page } from '@playwright/test';

import { requireSuccess } from '../dev/stack/apiUser';
import type { BodyEntry } from '../src/api/generated';
import { getPostCard, tapButton, tapTab } from './support/actions';
import { expect, test, type TestUser } from './support/fixtures';
import { chooseFiles, createImageFile, getImageWidth } from './support/media';

async function openTimeline(page: Page) {
  await tapTab(page, 'Profile');
  await tapTab(page, 'Timeline');
}

async function draftEntry(page: Page, weight: string) {
  await openTimeline(page);
  await tapButton(page, 'Add entry');
  await page.getByRole('textbox', { name: 'Weight' }).fill(weight);
}

async function addPhoto(page: Page) {
  await tapButton(page, 'Add a photo');
  await chooseFiles(page, 'Choose a photo', createImageFile(600));
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
}

async function selectEntryAction(page: Page, name: string) {
  await page.getByRole('button', { name: /^Options for/ }).tap();
  await tapButton(page, name);
}

async function listServerEntries(user: TestUser): Promise<BodyEntry[]> {
  const { records } = await requireSuccess(
    user.api.GET('/sync', { params: { query: { cursor: 0 } } }),
  );
  return records.flatMap(({ record }) => (record.kind === 'body_entry' ? record.data : []));
}

/** Returns the status of the owner's photo, or the error code that `viewer` gets for it. */
async function getPhotoStatus(owner: TestUser, viewer: TestUser) {
  const [entry] = await listServerEntries(owner);
  if (!entry?.photoMediaId) {
    return undefined;
  }
  const params = { path: { id: entry.photoMediaId } };
  const { data, error } = await viewer.api.GET('/media/{id}', { params });
  return data?.status ?? error?.code;
}

test('check 8: an entry of 180 lb is stored as about 81.65 kg and shown as 180 lb on the graph', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser({ unit: 'lb' });
  const page = await openDevice(user);

  await draftEntry(page, '180');
  await tapButton(page, 'Save');

  const graph = page.getByRole('img', { name: 'Body weight: 180 lb' });
  await graph.tap();
  await expect(graph.getByText('180 lb')).toBeVisible();
  await expect
    .poll(() => listServerEntries(user))
    .toMatchObject([{ weightKg: 81.6466, enteredUnit: 'lb' }]);
});

test('an entry for 3 March from UTC−8 is listed on 3 March in UTC+13', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const westernPage = await openDevice(user, { timezoneId: 'America/Los_Angeles' });
  await draftEntry(westernPage, '80');
  await westernPage.getByLabel('Date').fill('2025-03-03');
  await tapButton(westernPage, 'Save');
  await expect.poll(() => listServerEntries(user)).toMatchObject([{ date: '2025-03-03' }]);

  const easternPage = await openDevice(user, { timezoneId: 'Pacific/Auckland' });
  await openTimeline(easternPage);

  await expect(westernPage.getByRole('listitem')).toContainText('3 March 2025');
  await expect(easternPage.getByRole('listitem')).toContainText('3 March 2025');
});

test('an entry with a photo that is added offline uploads after reconnecting', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const page = await openDevice(user);
  await draftEntry(page, '81.6');
  await page.context().setOffline(true);
  await addPhoto(page);
  await tapButton(page, 'Save');
  await expect(page.getByRole('listitem')).toContainText('Waiting to sync');

  await page.context().setOffline(false);

  await expect.poll(() => getPhotoStatus(user, user)).toBe('ready');
  await expect(page.getByRole('listitem')).not.toContainText('Waiting to sync');
});

test('a follower can see a photo only while its entry is shared', async ({
  createUser,
  openDevice,
}) => {
  const [owner, follower] = [await createUser(), await createUser()];
  await requireSuccess(follower.api.POST('/follows', { body: { followeeId: owner.id } }));
  const page = await openDevice(owner);

  await test.step('the photo is private at first', async () => {
    await draftEntry(page, '81.6');
    await addPhoto(page);
    await tapButton(page, 'Save');
    await expect(page.getByText('Photo private')).toBeVisible();
    await expect.poll(() => getPhotoStatus(owner, owner)).toBe('ready');
    expect(await getPhotoStatus(owner, follower)).toBe('not_found');
  });

  await test.step('sharing the photo shows it without the weight', async () => {
    await selectEntryAction(page, 'Share to Feed');
    await page.getByRole('switch', { name: 'Photo' }).tap();
    await tapButton(page, 'Post');
    await expect.poll(() => getPhotoStatus(owner, follower)).toBe('ready');

    const card = getPostCard(await openDevice(follower), 'Check-in');
    await expect.poll(() => getImageWidth(card.getByAltText('Progress photo'))).toBe(600);
    await expect(card).not.toContainText('81.6');
  });

  await test.step('unsharing withdraws the post and the photo', async () => {
    await openTimeline(page);
    await selectEntryAction(page, 'Stop sharing');
    await tapButton(page, 'Remove post');
    await expect(page.getByText('Photo private')).toBeVisible();
    await expect.poll(() => getPhotoStatus(owner, follower)).toBe('not_found');
    expect(await requireSuccess(follower.api.GET('/feed'))).toMatchObject({ posts: [] });
  });
});
