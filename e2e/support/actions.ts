import type { Locator, Page } from '@playwright/test';

export async function tapButton(parent: Page | Locator, name: string): Promise<void> {
  await parent.getByRole('button', { name, exact: true }).tap();
}

/** Taps a bottom tab or a segment. */
export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Opens the Builder from an empty Library, and adds two or more exercises. */
export async function draftWorkout(page: Page, exerciseNames: string[]): Promise<void> {
  await tapButton(page, 'Create a workout');
  await tapButton(page, 'Add exercises');
  for (const name of exerciseNames) {
    await page.getByRole('checkbox', { name, exact: true }).tap();
  }
  await tapButton(page, `Add ${exerciseNames.length} exercises`);
}

export async function logBenchPressSet(page: Page, weight: string, reps: string): Promise<void> {
  await page.getByLabel('Bench Press set 1 weight').fill(weight);
  await page.getByLabel('Bench Press set 1 reps').fill(reps);
  await page.getByLabel('Bench Press set 1 done').tap();
}

export function getPostCard(page: Page, title: string): Locator {
  return page.getByRole('article').filter({ hasText: title });
}
