import type { Page } from '@playwright/test';

import { draftWorkout, getPostCard, logBenchPressSet, tapButton, tapTab } from './support/actions';
import { createUniqueName, expect, test } from './support/fixtures';
import { completeProfileSetup, signInWithLogin } from './support/signIn';

async function expectBenchPressGraph(page: Page): Promise<void> {
  await tapTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /1 session: 116\.7 kg/ })).toBeVisible();
}

test('a first workout is built, logged offline, shared, saved and synced to a second device', async ({
  createUser,
  openDevice,
}) => {
  const handle = createUniqueName();
  const title = `Push ${handle}`;
  const page = await openDevice();

  await test.step('a new user builds a workout', async () => {
    await signInWithLogin(page, handle);
    await completeProfileSetup(page, handle, 'First Lifter');
    await tapTab(page, 'Library');
    await draftWorkout(page, ['Bench Press', 'Back Squat']);
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await tapButton(page, 'Save');
  });

  await test.step('they log it offline and see it on a graph', async () => {
    await page.context().setOffline(true);
    await tapButton(page, `Start ${title}`);
    await logBenchPressSet(page, '100', '5');
    await tapButton(page, 'Finish');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Finish/ })
      .tap();
    await tapButton(page, 'Done');
    await page.context().setOffline(false);
    await expectBenchPressGraph(page);
  });

  await test.step('they share the workout', async () => {
    await tapTab(page, 'Library');
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).tap();
    // The toast from saving may still show its own Share button.
    await page.getByRole('button', { name: 'Share', exact: true }).first().tap();
    await tapTab(page, 'Public');
    await tapButton(page, 'Post');
    await expect(getPostCard(page, title)).not.toContainText('Waiting to sync');
  });

  await test.step('a second user finds it under Latest, follows and saves', async () => {
    const viewerPage = await openDevice(await createUser());
    await tapTab(viewerPage, 'Latest');
    await getPostCard(viewerPage, title).getByText('First Lifter').tap();
    await tapButton(viewerPage, 'Follow First Lifter');
    await tapButton(viewerPage, 'Back');
    await tapButton(getPostCard(viewerPage, title), 'Save');
    await tapTab(viewerPage, 'Library');
    await expect(viewerPage.getByText(`Saved from @${handle}`)).toBeVisible();
  });

  await test.step('the first user has everything on a second device', async () => {
    const secondPage = await openDevice();
    await signInWithLogin(secondPage, handle);
    await expect(getPostCard(secondPage, title)).toBeVisible();
    await tapTab(secondPage, 'Library');
    await expect(secondPage.getByRole('button', { name: `Start ${title}` })).toBeVisible();
    await expectBenchPressGraph(secondPage);
  });
});
