import type { Locator, Page } from '@playwright/test';

import { pushRecords } from '../dev/stack/apiUser';
import { enableTrainerMode, linkClient } from '../dev/stack/trainerLinks';
import { buildSession, buildWorkout, buildWorkoutItem } from '../src/testing/recordBuilders';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await getButton(page, name).tap();
  }
}

function tapTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).tap();
}

/** Turns on trainer mode and returns a new invite code. The Trainer hub stays open. */
async function createFirstInvite(page: Page): Promise<string> {
  await tapTab(page, 'Profile');
  await tapButtons(page, 'Trainer hub', 'Become a trainer');
  await page.getByLabel('Bio').fill('Strength coach');
  await tapButtons(page, 'Turn on trainer mode', 'Create invite code');
  const sheet = page.getByRole('dialog');
  const code = await sheet.getByText(/^[A-Z0-9]{4} [A-Z0-9]{4}$/).innerText();
  await sheet.getByRole('button', { name: 'Close' }).last().tap();
  return code;
}

test('check 9: a trainer sees a client’s sessions until the client ends the link', async ({
  createUser,
  openDevice,
}) => {
  const client = await createUser({ displayName: 'Ravi Shah' });
  await pushRecords(client, [{ kind: 'session', data: buildSession({ title: 'Dawn Bench' }) }]);
  const trainerPage = await openDevice(await createUser({ displayName: 'Lena Marx' }));
  const clientPage = await openDevice(client);
  const code = await createFirstInvite(trainerPage);

  await tapTab(clientPage, 'Profile');
  await tapButtons(clientPage, 'Settings', 'Join a trainer');
  await clientPage.getByLabel('Invite code').fill(code.toLowerCase());
  await tapButtons(clientPage, 'Continue');
  await expect(clientPage.getByText('Strength coach')).toBeVisible();
  await tapButtons(clientPage, 'Accept and join');

  await tapButtons(trainerPage, /Ravi Shah/);
  await tapTab(trainerPage, 'History');
  await expect(getButton(trainerPage, /^Dawn Bench/)).toContainText('100 kg × 5');
  expect(await trainerPage.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Dawn Bench|Ravi/,
  );

  await tapTab(clientPage, 'Profile');
  await tapButtons(clientPage, 'Your trainer', 'End link', 'End link now');

  await expect(trainerPage.getByText('No longer shared with you')).toBeVisible();
  await expect(trainerPage.getByText(/Dawn Bench|Ravi Shah/)).toHaveCount(0);
});

test('a client logs an assigned workout offline and receives feedback', async ({
  createUser,
  openDevice,
}) => {
  const trainer = await createUser();
  const client = await createUser({ displayName: 'Ravi Shah' });
  await enableTrainerMode(trainer, 'Strength coach');
  await linkClient(trainer, client);
  const items = [buildWorkoutItem({ targetSets: 1, targetReps: 8, targetWeightKg: 60 })];
  await pushRecords(trainer, [
    { kind: 'workout', data: buildWorkout({ title: 'Upper A', items }) },
  ]);
  const clientPage = await openDevice(client);
  await tapTab(clientPage, 'Library');
  const trainerPage = await openDevice(trainer);

  await test.step('assign and adjust', async () => {
    await tapTab(trainerPage, 'Profile');
    await tapButtons(
      trainerPage,
      'Trainer hub',
      /Ravi Shah/,
      'Assign workout',
      'Choose a workout',
      'Upper A',
    );
    await trainerPage.getByRole('checkbox', { name: 'Monday' }).tap();
    await tapButtons(trainerPage, 'Assign to 1 client');
    await expect(clientPage.getByText('From your trainer')).toBeVisible();

    await tapButtons(trainerPage, /^Upper A/, /^Sets for Bench Press/);
    await trainerPage.getByRole('textbox', { name: /^Weight/ }).fill('62.5');
    await tapButtons(trainerPage, 'Done', 'Save');
    await tapButtons(clientPage, /^Upper A/);
    await expect(clientPage.getByText(/62\.5 kg/)).toBeVisible();
  });

  await test.step('log offline', async () => {
    await clientPage.context().setOffline(true);
    await tapButtons(clientPage, 'Start');
    await clientPage.getByLabel('Bench Press set 1 done').tap();
    await tapButtons(clientPage, 'Finish');
    await expect(getButton(clientPage, 'Waiting to sync')).toBeVisible();
    await clientPage.context().setOffline(false);
  });

  await test.step('give feedback', async () => {
    await tapButtons(trainerPage, /^Last session/);
    await expect(trainerPage.getByText('62.5 kg × 8')).toBeVisible();
    await tapButtons(trainerPage, 'Give feedback');
    await trainerPage.getByRole('textbox', { name: 'Feedback' }).fill('Add 2.5 kg next time');
    await tapButtons(trainerPage, 'Send');
    await expect(getButton(trainerPage, 'Delete feedback')).toBeVisible();
  });

  await clientPage.reload();
  await tapTab(clientPage, 'Progress');
  await tapTab(clientPage, 'History');
  await tapButtons(clientPage, /^Upper A, /);
  await expect(clientPage.getByText('Add 2.5 kg next time')).toBeVisible();
});
