import { requireSuccess } from '../dev/stack/apiUser';
import { expect, test, type TestUser } from './support/fixtures';
import { postSessionForFollower, tapButton } from './support/posts';

async function fetchPostStatus(viewer: TestUser, id: string): Promise<number> {
  return (await viewer.api.GET('/posts/{id}', { params: { path: { id } } })).response.status;
}

test('a block from a profile removes the author from the stored Feed', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  await postSessionForFollower(author, viewer);
  const page = await openDevice(viewer);
  await page.getByText(author.displayName).tap();
  await page.route('http://api.localhost/feed*', (route) => route.abort());

  await tapButton(page, 'More options');
  await tapButton(page, `Block @${author.handle}`);
  await tapButton(page, 'Block');
  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();
});

test('Unblock in Settings makes the user’s posts visible again', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const postId = await postSessionForFollower(author, viewer);
  await requireSuccess(viewer.api.POST('/blocks', { body: { blockedId: author.id } }));
  const page = await openDevice(viewer);

  await page.getByRole('tab', { name: 'Profile' }).tap();
  await tapButton(page, 'Settings');
  await tapButton(page, 'Blocked people');
  await tapButton(page, `Unblock ${author.displayName}`);
  await tapButton(page, 'Unblock them');

  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await expect.poll(() => fetchPostStatus(viewer, postId)).toBe(200);
});

test('reporting a post offers to block its author', async ({ createUser, openDevice }) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const postId = await postSessionForFollower(author, viewer);
  const page = await openDevice(viewer);

  await tapButton(page, 'Post options');
  await tapButton(page, 'Report post');
  await page.getByRole('radio', { name: 'Spam or a scam' }).tap();
  await tapButton(page, 'Send report');
  await tapButton(page, `Block @${author.handle}`);
  await tapButton(page, 'Block');

  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();
  expect(await fetchPostStatus(viewer, postId)).toBe(404);
});
