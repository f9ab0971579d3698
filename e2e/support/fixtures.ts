import { randomBytes } from 'node:crypto';

import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { ACCESS_TOKEN_KEY } from '../../dev/browser/browserTokenStorage';
import { signInUser, updateAccount, type ApiUser } from '../../dev/stack/apiUser';
import { getServiceUrl, readTestSettings } from '../../dev/stack/settings';
import type { AccountUpdate } from '../../src/api/generated';

const settings = readTestSettings();

export interface TestUser extends ApiUser {
  handle: string;
  displayName: string;
}

interface Fixtures {
  /** Creates a user who has completed Profile setup. The default handle is unique. */
  createUser: (profile?: AccountUpdate) => Promise<TestUser>;
  /** Opens the app on a new device with empty storage: signed in as `user`, or else signed out. */
  openDevice: (user?: ApiUser, options?: BrowserContextOptions) => Promise<Page>;
}

/** Returns a string that is valid as a handle and as a login name, and that no other test uses. */
export function createUniqueName(): string {
  return `lifter_${randomBytes(4).toString('hex')}`;
}

async function createUser(profile: AccountUpdate = {}): Promise<TestUser> {
  const user = await signInUser(settings, createUniqueName());
  const handle = profile.handle ?? user.loginName;
  const displayName = profile.displayName ?? user.loginName.replace('lifter_', 'Lifter ');
  await updateAccount(user, { ...profile, handle, displayName });
  return { ...user, handle, displayName };
}

/** Signs in again, so that each device has its own access token. */
async function createStorageState(user: ApiUser): Promise<BrowserContextOptions['storageState']> {
  const { accessToken } = await signInUser(settings, user.loginName);
  const localStorage = [{ name: ACCESS_TOKEN_KEY, value: accessToken }];
  return { cookies: [], origins: [{ origin: getServiceUrl(settings, 'app'), localStorage }] };
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  createUser: ({}, provide) => provide(createUser),

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, options) => {
      const storageState = user && (await createStorageState(user));
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
