import type { Page } from '@playwright/test';

import type { RouteName } from './scenario';

export const TAB_NAMES = ['Feed', 'Explore', 'Library', 'Progress', 'Profile'];

/** A screen that sends no request. */
const IDLE_ROUTE: RouteName = 'InvalidLink';

export async function waitForNavigator(page: Page): Promise<void> {
  await page.waitForFunction(() => window.navigationRef?.isReady(), null, { timeout: 90_000 });
}

/** Makes `name` the only route of the stack. */
export async function openRoute(page: Page, name: RouteName, params?: object): Promise<void> {
  const route = TAB_NAMES.includes(name)
    ? { name: 'Tabs', params: { screen: name } }
    : { name, params };
  await page.evaluate((routes) => window.navigationRef.resetRoot({ routes }), [route]);
}

/** Closes all dialogs and the current route. A route with unsaved input needs a restart. */
export async function closeRoute(page: Page): Promise<void> {
  for (let count = await page.getByRole('dialog').count(); count > 0; count -= 1) {
    await page.keyboard.press('Escape');
  }
  await openRoute(page, IDLE_ROUTE);
  const routeName = await page.evaluate(() => window.navigationRef.getCurrentRoute()?.name);
  if (routeName !== IDLE_ROUTE) {
    await page.reload();
    await waitForNavigator(page);
  }
}

export async function pushRoute(page: Page, name: RouteName, params: object): Promise<void> {
  await page.evaluate((payload) => window.navigationRef.dispatch({ type: 'PUSH', payload }), {
    name,
    params,
  });
}
