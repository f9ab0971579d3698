import { v7 as generateId } from 'uuid';

import { requireSuccess } from '../dev/stack/apiUser';
import type { FeedPost } from '../src/api/generated';
import { expect, test, type TestUser } from './support/fixtures';
import { postSessionForFollower, tapButton } from './support/posts';

async function fetchPost(viewer: TestUser, id: string): Promise<FeedPost> {
  return (await requireSuccess(viewer.api.GET('/posts/{id}', { params: { path: { id } } }))).post;
}

test('five quick taps on Like leave one like', async ({ createUser, openDevice }) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const postId = await postSessionForFollower(author, viewer);
  const page = await openDevice(viewer);

  await page.getByRole('button', { name: 'Like, 0 likes' }).click({ clickCount: 5 });

  await expect(page.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await expect
    .poll(() => fetchPost(viewer, postId))
    .toMatchObject({ likeCount: 1, likedByViewer: true });
});

test('a comment that failed offline is posted after reconnecting', async ({
  createUser,
  openDevice,
}) => {
  const [author, viewer] = [await createUser(), await createUser()];
  const postId = await postSessionForFollower(author, viewer);
  const page = await openDevice(viewer);
  await tapButton(page, 'Comment, 0 comments');
  await page.getByLabel('Add a comment').fill('Strong work');
  await page.context().setOffline(true);
  await tapButton(page, 'Post comment');
  await expect(page.getByText('Comment not posted')).toBeVisible();

  await page.context().setOffline(false);
  await tapButton(page, 'Post comment');

  await expect.poll(() => fetchPost(author, postId)).toMatchObject({ commentCount: 1 });
  await expect(page.getByLabel(`Options for ${viewer.displayName}’s comment`)).toBeVisible();
});

test('the author of a post deletes another user’s comment', async ({ createUser, openDevice }) => {
  const [author, commenter] = [await createUser(), await createUser()];
  const postId = await postSessionForFollower(author, commenter);
  await requireSuccess(
    commenter.api.POST('/posts/{id}/comments', {
      params: { path: { id: postId } },
      body: { id: generateId(), body: 'Half reps' },
    }),
  );
  const page = await openDevice(author);

  await tapButton(page, 'Comment, 1 comment');
  await tapButton(page, /^Options for/);
  await tapButton(page, 'Delete comment');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Comment, 0 comments' })).toBeVisible();
  await expect.poll(() => fetchPost(commenter, postId)).toMatchObject({ commentCount: 0 });
});
