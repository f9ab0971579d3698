import { listStoredKeys } from './support/deviceStorage';
import { createUniqueName, expect, test } from './support/fixtures';
import { completeProfileSetup, signInWithLogin } from './support/signIn';

test('check 1: a new user sets the handle lift_ok and arrives at the empty Feed', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await signInWithLogin(page, createUniqueName());
  await completeProfileSetup(page, 'lift_ok', 'Lift Ok');

  await expect(page.getByText('Follow people or explore workouts')).toBeVisible();
});

test('a handle that differs from another only in case is refused', async ({
  createUser,
  openDevice,
}) => {
  const otherUser = await createUser();
  const page = await openDevice();

  await signInWithLogin(page, createUniqueName());
  await completeProfileSetup(page, otherUser.handle.toUpperCase(), 'Second Lifter');

  await expect(page.getByText('is taken. Try another.')).toBeVisible();
});

test('signing out leaves no data on the device', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser());
  await page.getByRole('tab', { name: 'Profile' }).tap();
  await page.getByRole('button', { name: 'Settings' }).tap();
  expect(await listStoredKeys(page)).toContain('device/userId');

  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);
});
