import { pushRecords, requireSuccess } from '../dev/stack/apiUser';
import type { FeedPost } from '../src/api/generated';
import { buildPost, buildSession, buildWorkout } from '../src/testing/recordBuilders';
import { getPostCard } from './support/actions';
import { createUniqueName, expect, test, type TestUser } from './support/fixtures';

async function postPublicWorkout(author: TestUser): Promise<string> {
  const workout = buildWorkout({ title: createUniqueName(), visibility: 'public' });
  await pushRecords(author, [
    { kind: 'workout', data: workout },
    { kind: 'post', data: buildPost({ type: 'workout', refId: workout.id }) },
  ]);
  return workout.title;
}

async function fetchFeedPosts(viewer: TestUser): Promise<FeedPost[]> {
  return (await requireSuccess(viewer.api.GET('/feed'))).posts;
}

test('check 5: a followed user’s workout, saved from Feed, is in Library with a source link', async ({
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const page = await openDevice(await createUser());
  const title = await postPublicWorkout(author);

  await page.getByRole('tab', { name: 'Latest' }).tap();
  await getPostCard(page, title).getByText(author.displayName).tap();
  await page.getByRole('button', { name: `Follow ${author.displayName}` }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await page.getByRole('tab', { name: 'Following' }).tap();
  await getPostCard(page, title).getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText('Added to your Library')).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).tap();

  await expect(page.getByRole('button', { name: `Start ${title}` })).toBeVisible();
  await expect(page.getByText(`Saved from @${author.handle}`)).toBeVisible();
});

test('a private workout shared offline reaches another user after reconnecting', async ({
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const title = createUniqueName();
  await pushRecords(author, [{ kind: 'workout', data: buildWorkout({ title }) }]);
  const page = await openDevice(author);
  await page.getByRole('tab', { name: 'Library' }).tap();
  await page.getByText(title).tap();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Share' }).tap();
  await page.getByRole('tab', { name: 'Public' }).tap();
  await page.getByLabel('Caption').fill('No signal in this gym');
  await page.getByRole('button', { name: 'Post', exact: true }).tap();
  await expect(getPostCard(page, title)).toContainText('Waiting to sync');
  await page.context().setOffline(false);
  await expect(getPostCard(page, title)).not.toContainText('Waiting to sync');

  const viewerPage = await openDevice(await createUser());
  await viewerPage.getByRole('tab', { name: 'Latest' }).tap();
  await expect(getPostCard(viewerPage, title)).toContainText('No signal in this gym');
});

test('a post deleted offline leaves the server’s feed after reconnecting', async ({
  createUser,
  openDevice,
}) => {
  const author = await createUser();
  const title = await postPublicWorkout(author);
  const page = await openDevice(author);
  await expect(getPostCard(page, title)).toBeVisible();
  // The workout and its post arrive in the same pull.
  await page.getByRole('tab', { name: 'Library' }).tap();
  await expect(page.getByRole('button', { name: `Start ${title}` })).toBeVisible();
  await page.getByRole('tab', { name: 'Feed' }).tap();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Post options' }).tap();
  await page.getByRole('button', { name: 'Delete post' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => fetchFeedPosts(author)).toEqual([]);
});

test('a session post opens with its sets', async ({ createUser, openDevice }) => {
  const session = buildSession();
  const title = createUniqueName();
  const page = await openDevice(await createUser());
  await pushRecords(await createUser(), [
    { kind: 'session', data: session },
    { kind: 'post', data: buildPost({ type: 'session', refId: session.id, title }) },
  ]);

  await page.getByRole('tab', { name: 'Latest' }).tap();
  await page.getByText(title).tap();

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByText('100 kg × 5', { exact: true })).toBeVisible();
});
