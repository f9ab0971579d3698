import { test } from '@playwright/test';

import { tapButton } from '../support/actions';
import { API_HOSTNAME } from '../support/appExport';
import { launchApp } from './support/launchApp';
import { ScreenRecorder } from './support/ScreenRecorder';
import { configurePage } from './support/states';

// These screens precede the navigator, so they have no route.

for (const state of ['loaded', 'long'] as const) {
  test(`Sign-in and Profile setup in the ${state} state`, async ({ page }) => {
    const recorder = new ScreenRecorder(page);
    await configurePage(page, state);
    await page.goto('/');
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await recorder.captureScreen(`launch/SignIn-${state}`);

    await launchApp(page, 'no_profile');
    await page.getByText('Set up your profile').waitFor();
    await recorder.captureScreen(`launch/ProfileSetup-${state}`);

    await tapButton(page, 'Save');
    await recorder.captureScreen(`launch/ProfileSetup-invalid-${state}`);
  });
}

test('a first launch without a connection', async ({ page }) => {
  const recorder = new ScreenRecorder(page);
  await page.route(`http://${API_HOSTNAME}/**`, (route) => route.abort());
  await launchApp(page, 'no_profile');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await recorder.captureScreen('launch/Launch-offline');
});
