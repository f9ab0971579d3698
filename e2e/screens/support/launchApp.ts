import type { Page } from '@playwright/test';

import { ACCESS_TOKEN_KEY } from '../../../dev/browser/browserTokenStorage';
import { signInLogin } from '../data/dataSet';

/** Opens the app with the access token of `loginName`. */
export async function launchApp(page: Page, loginName: string): Promise<void> {
  const { accessToken } = await signInLogin(loginName);
  await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    ACCESS_TOKEN_KEY,
    accessToken,
  ] as const);
  await page.goto('/');
}
