import { ACCESS_TOKEN_KEY } from '../dev/browser/browserTokenStorage';
import { requireSuccess } from '../dev/stack/apiUser';
import { expect, test, type TestUser } from './support/fixtures';

async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await requireSuccess(follower.api.POST('/follows', { body: { followeeId: followee.id } }));
}

test('a follow appears on the badge live, and opening Activity clears it', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const follower = await createUser();
  const page = await openDevice(user);
  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();

  await followUser(follower, user);

  await page.getByRole('button', { name: 'Activity, 1 new' }).tap();
  await expect(page.getByText(`${follower.displayName} started following you`)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Activity', exact: true })).toBeVisible();
});

test('a request accepted in Activity reaches the requester live', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser({ approvesFollowers: true });
  const requester = await createUser();
  await followUser(requester, user);
  const requesterPage = await openDevice(requester);
  await requesterPage.getByRole('button', { name: 'Activity' }).tap();
  await expect(requesterPage.getByText('No activity yet')).toBeVisible();
  const page = await openDevice(user);
  await page.getByRole('button', { name: 'Activity, 1 new' }).tap();

  await page.getByRole('button', { name: `Accept ${requester.displayName}` }).tap();

  await expect(page.getByText(`${requester.displayName} started following you`)).toBeVisible();
  await expect(requesterPage.getByText('accepted your follow request')).toBeVisible();
});

test('a request declined in Settings creates no follow', async ({ createUser, openDevice }) => {
  const user = await createUser();
  const requester = await createUser();
  const page = await openDevice(user);
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: 'Settings' }).tap();
  await page.getByRole('switch', { name: 'Approve followers' }).tap();
  await expect(page.getByRole('switch', { name: 'Approve followers' })).toBeChecked();
  await followUser(requester, user);
  await page.getByRole('button', { name: 'Follow requests 1' }).tap();

  await page.getByRole('button', { name: `Decline ${requester.displayName}` }).tap();

  await expect(page.getByText('No requests')).toBeVisible();
  const profile = await requireSuccess(
    requester.api.GET('/users/{id}', { params: { path: { id: user.id } } }),
  );
  expect(profile.followState).toBe('none');
});

test('a removed follower leaves the list and the count', async ({ createUser, openDevice }) => {
  const user = await createUser();
  const follower = await createUser();
  await followUser(follower, user);
  const page = await openDevice(user);
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: '1 Follower' }).tap();

  await page.getByRole('button', { name: `Remove ${follower.displayName}` }).tap();
  await page.getByRole('button', { name: 'Remove follower' }).tap();

  await expect(page.getByText('No followers yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: '0 Followers' })).toBeVisible();
});

test('revoking the token of an idle device shows Sign-in', async ({ createUser, openDevice }) => {
  const user = await createUser();
  const page = await openDevice(user);
  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();
  const accessToken = await page.evaluate((key) => localStorage.getItem(key), ACCESS_TOKEN_KEY);

  const headers = { Authorization: `Bearer ${accessToken}` };
  await requireSuccess(user.api.POST('/auth/signout', { headers }));

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
