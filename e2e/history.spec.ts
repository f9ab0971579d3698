import type { Page } from '@playwright/test';

import { pushRecords, type ApiUser } from '../dev/stack/apiUser';
import { buildSingleSetRecord } from '../src/testing/sessionHistory';
import { expect, test } from './support/fixtures';

const EARLIER_SESSION_NAME = /^Heavy Push, Monday 2 March/;
const LATER_SESSION_NAME = /^Heavy Push, Monday 9 March/;

async function pushSessions(user: ApiUser, laterWeightKg: number = 75): Promise<void> {
  await pushRecords(user, [
    buildSingleSetRecord('2026-03-02', { weightKg: 80 }),
    buildSingleSetRecord('2026-03-09', { weightKg: laterWeightKg }),
  ]);
}

async function openHistory(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Progress' }).tap();
  await page.getByRole('tab', { name: 'History' }).tap();
  await expect(page.getByRole('button', { name: EARLIER_SESSION_NAME })).toBeVisible();
}

async function openLaterSessionOffline(page: Page): Promise<void> {
  await openHistory(page);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: LATER_SESSION_NAME }).tap();
}

async function editSessionField(page: Page, label: string | RegExp, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

test('correcting 750 kg offline restores the earlier personal best', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await pushSessions(user, 750);
  const page = await openDevice(user);
  await openLaterSessionOffline(page);

  await editSessionField(page, /set 1 weight$/i, '75');

  await page.getByRole('tab', { name: 'Exercises' }).tap();
  await expect(page.getByRole('button', { name: /^Heaviest weight: 80 kg/ })).toBeVisible();
});

test('a session backdated offline moves in the list', async ({ createUser, openDevice }) => {
  const user = await createUser();
  await pushSessions(user);
  const page = await openDevice(user);
  await openLaterSessionOffline(page);

  await editSessionField(page, 'Date', '2026-02-27');

  await expect(page.getByRole('button', { name: /^Heavy Push/ })).toHaveText([
    /Monday 2 March/,
    /Friday 27 February/,
  ]);
});

test('Repeat starts a session with the same exercises offline', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await pushSessions(user);
  const page = await openDevice(user);
  await openLaterSessionOffline(page);

  await page.getByRole('button', { name: 'Repeat' }).tap();

  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  await expect(page.getByLabel(/^Bench Press.*set 1 weight$/i)).toHaveValue('75');
});

test('a session deleted offline is absent on a second device', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  await pushSessions(user);
  const page = await openDevice(user);
  await openLaterSessionOffline(page);

  await page.getByRole('button', { name: 'Delete session' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Session deleted')).toBeVisible();
  const pushResponse = page.waitForResponse('**/sync');
  await page.context().setOffline(false);
  await pushResponse;

  const secondPage = await openDevice(user);
  await openHistory(secondPage);
  await expect(secondPage.getByRole('button', { name: LATER_SESSION_NAME })).toBeHidden();
});
