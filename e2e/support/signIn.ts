import type { Page } from '@playwright/test';

/** Signs in through the Sign-in screen and the test login chooser. */
export async function signInWithLogin(page: Page, loginName: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
  await page.getByLabel('Login name').fill(loginName);
  await page.getByRole('button', { name: 'Use this login' }).tap();
}

export async function completeProfileSetup(
  page: Page,
  handle: string,
  displayName: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
}
