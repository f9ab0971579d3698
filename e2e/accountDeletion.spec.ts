import type { Page } from '@playwright/test';

import { generateImportHistory } from '../dev/importHistory';
import { openSettingsRow, pickImportFile } from './support/dataTransfer';
import { listStoredKeys } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

const DELETION_NOTICE = 'Your account was deleted, and its data was removed from this phone.';

async function deleteAccount(page: Page): Promise<void> {
  await openSettingsRow(page, 'Delete account');
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete forever' }).tap();
  await expect(page.getByText(DELETION_NOTICE)).toBeVisible();
}

test('deleting the account leaves no data on the device', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser());

  await deleteAccount(page);

  expect(await listStoredKeys(page)).toEqual([]);
});

test('the profile of a deleted account is hidden at once', async ({ createUser, openDevice }) => {
  const [user, viewer] = [await createUser(), await createUser()];
  const getProfileStatus = async (): Promise<number> =>
    (await viewer.api.GET('/users/{id}', { params: { path: { id: user.id } } })).response.status;
  expect(await getProfileStatus()).toBe(200);

  await deleteAccount(await openDevice(user));

  expect(await getProfileStatus()).toBe(404);
});

test('a second device is cleared, unsent sessions included, when it reconnects', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const secondPage = await openDevice(user);
  await openSettingsRow(secondPage, 'Import');
  await pickImportFile(secondPage, generateImportHistory(2, 8));
  await expect(secondPage.getByRole('heading', { name: 'From Strong' })).toBeVisible();
  await secondPage.context().setOffline(true);
  await secondPage.getByRole('button', { name: 'Import 2 sessions' }).tap();
  await expect(secondPage.getByText('2 sessions imported')).toBeVisible();

  await deleteAccount(await openDevice(user));
  await secondPage.context().setOffline(false);

  await expect(secondPage.getByText(DELETION_NOTICE)).toBeVisible();
  expect(await listStoredKeys(secondPage)).toEqual([]);
});
