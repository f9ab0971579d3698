import { requireSuccess } from '../dev/stack/apiUser';
import { expect, test } from './support/fixtures';

test('other users receive an edited profile', async ({ createUser, openDevice }) => {
  const user = await createUser();
  const viewer = await createUser();
  const page = await openDevice(user);
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: 'Edit profile' }).tap();

  await page.getByLabel('Gym').fill('Eastside Barbell');
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByText('Eastside Barbell')).toBeVisible();
  const profile = await requireSuccess(
    viewer.api.GET('/users/{id}', { params: { path: { id: user.id } } }),
  );
  expect(profile.user.gym).toBe('Eastside Barbell');
});

test('the follower count updates on return to Profile', async ({ createUser, openDevice }) => {
  const user = await createUser();
  const follower = await createUser();
  const page = await openDevice(user);
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await expect(page.getByText(/^0\s*Followers$/)).toBeVisible();
  await page.getByRole('tab', { name: 'Library' }).tap();

  await requireSuccess(follower.api.POST('/follows', { body: { followeeId: user.id } }));
  await page.getByRole('tab', { name: 'Profile' }).tap();

  await expect(page.getByText(/^1\s*Follower$/)).toBeVisible();
});
