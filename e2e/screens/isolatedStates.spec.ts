// These states would change what later scenarios show, so each test has its own user and page.
import { randomUUID } from 'node:crypto';

import { type Page, test } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { type ApiUser, pushRecords } from '../../dev/stack/apiUser';
import type { Media } from '../../src/api/generated';
import { buildSession, buildWorkout } from '../../src/testing/recordBuilders';
import { buildStrongCsv } from '../../src/testing/strongCsv';
import { API_HOSTNAME } from '../support/appExport';
import { pickImportFile } from '../support/dataTransfer';
import { stallSessionWrites, writeStoredText } from '../support/deviceStorage';
import { createUniqueName } from '../support/fixtures';
import { chooseFiles, createImageFile } from '../support/media';
import { createNamedUser } from './data/dataSet';
import { fillField, performActions, waitForText } from './support/actions';
import { launchApp } from './support/launchApp';
import { openRoute, pushRoute, waitForNavigator } from './support/navigation';
import type { StateName } from './support/scenario';
import { ScreenRecorder } from './support/ScreenRecorder';
import { configurePage } from './support/states';

const CORRUPT_DATA_TITLE = 'Some data on this phone is damaged';

async function launchAsNewUser(page: Page, state: StateName): Promise<ApiUser> {
  const user = await createNamedUser(createUniqueName(), { displayName: 'Jo Lindgren' });
  await configurePage(page, state);
  await launchApp(page, user.loginName);
  await waitForNavigator(page);
  return user;
}

for (const state of ['loaded', 'long'] as const) {
  test(`a rejected upload in the ${state} state`, async ({ page }) => {
    const recorder = new ScreenRecorder(page);
    await launchAsNewUser(page, state);
    await page.route(`http://${API_HOSTNAME}/media/*/complete`, (route) => {
      const json: Partial<Media> = { status: 'failed', failureReason: 'unsupported_format' };
      return route.fulfill({ json });
    });
    await pushRoute(page, 'ExerciseEditor', { exerciseId: randomUUID() });
    await performActions(page, [fillField('Name', 'Garage Squat'), /^Muscle group/, 'Quads']);
    await performActions(page, ['Add photos or a video']);
    await chooseFiles(page, 'Choose a photo', createImageFile());
    await page.getByRole('button', { name: 'View photo 1' }).waitFor();

    await performActions(page, ['Save', 'Review', waitForText('Upload failed')]);
    await recorder.captureScreen(`settings/SyncStatus-rejected-upload-${state}`);

    await performActions(page, ['Edit', waitForText('Can’t upload')]);
    await recorder.captureScreen(`exercises/ExerciseEditor-rejected-upload-${state}`);
  });

  test(`an import in progress in the ${state} state`, async ({ page }) => {
    const recorder = new ScreenRecorder(page);
    const rows = Array.from({ length: 120 }, (_, index) => ({
      Date: format(addDays(new Date(2024, 0, 1, 18), index * 2), 'yyyy-MM-dd HH:mm:ss'),
    }));
    await launchAsNewUser(page, state);
    await openRoute(page, 'Import');
    await pickImportFile(page, buildStrongCsv(...rows));
    await stallSessionWrites(page, 50);

    await performActions(page, [
      'Kilograms',
      'Import 120 sessions',
      waitForText(/^[1-9]\d+ of 120/),
    ]);
    await recorder.captureScreen(`import/Import-progress-${state}`);
  });

  test(`the offer to keep sets from the watch in the ${state} state`, async ({ page }) => {
    const recorder = new ScreenRecorder(page);
    const user = await launchAsNewUser(page, state);
    await pushRecords(user, [{ kind: 'workout', data: buildWorkout() }]);
    await performActions(page, ['Library', 'Start Heavy Push']);
    await page.keyboard.press('Alt+KeyW');
    await performActions(page, [waitForText('Set 1 of 3'), 'Phone reachable']);
    await performActions(page, ['Increase weight', 'Log set', 'Increase weight', 'Log set']);
    await performActions(page, ['Finish', 'Discard', 'Phone reachable']);
    await performActions(page, [waitForText('Sets from your watch')]);
    await page.keyboard.press('Alt+KeyW');

    await recorder.captureScreen(`sessions/Library-watch-sets-${state}`);
  });

  test(`corrupt stored values in the ${state} state`, async ({ page }) => {
    const recorder = new ScreenRecorder(page);
    const user = await launchAsNewUser(page, state);
    const session = buildSession();
    await pushRecords(user, [
      { kind: 'workout', data: buildWorkout() },
      { kind: 'session', data: session },
    ]);
    await performActions(page, ['Progress', waitForText('Bench Press')]);
    await writeStoredText(page, `${user.id}/activeSession`, '{');
    await writeStoredText(page, `${user.id}/records/session/${session.id}`, '{');

    await page.reload();
    await performActions(page, [waitForText(CORRUPT_DATA_TITLE)]);
    await recorder.captureScreen(`launch/Launch-corrupt-${state}`);

    await performActions(page, [
      'Set aside and continue',
      'Library',
      waitForText(CORRUPT_DATA_TITLE),
    ]);
    await recorder.captureScreen(`workouts/Library-corrupt-${state}`);

    await performActions(page, ['Progress']);
    await recorder.captureScreen(`progress/Progress-corrupt-${state}`);

    await performActions(page, ['Set aside and continue', waitForText('Bench Press')]);
  });
}
