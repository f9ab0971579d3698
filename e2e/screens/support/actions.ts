import type { Page } from '@playwright/test';

import type { Action } from './scenario';

const TAPPABLE_ROLES = ['button', 'tab', 'checkbox', 'switch', 'radio'] as const;

export async function performActions(page: Page, actions: Action[]): Promise<void> {
  for (const action of actions) {
    await (typeof action === 'function' ? action(page) : tapControl(page, action));
  }
}

/** Taps the first control named `name` in the topmost dialog, or else on the screen. */
async function tapControl(page: Page, name: string | RegExp): Promise<void> {
  const dialog = page.getByRole('dialog').last();
  const parent = (await dialog.isVisible()) ? dialog : page;
  await TAPPABLE_ROLES.map((role) => parent.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first()
    .tap();
}

export function fillField(label: string, text: string): Action {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

/** Scrolls every vertical scroll view down by `offsetPx`. */
export function scrollDown(offsetPx: number): Action {
  return (page) =>
    page.locator('div').evaluateAll((elements, top) => {
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .forEach((element) => (element.scrollTop += top));
    }, offsetPx);
}

export function waitForText(text: string | RegExp): Action {
  return (page) => page.getByText(text).first().waitFor();
}
