// Measures the rows that have the least room: on a 320 pt screen, with text at 130%.
import { expect, type Locator, type Page, test } from '@playwright/test';

import { readDataSet } from './data/dataSet';
import { performActions, waitForText } from './support/actions';
import { launchApp } from './support/launchApp';
import { openRoute, waitForNavigator } from './support/navigation';
import { configurePage } from './support/states';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await configurePage(page, 'long');
  await launchApp(page, readDataSet('loaded').loginNames.lifter);
  await waitForNavigator(page);
});

async function startSession(page: Page): Promise<void> {
  await openRoute(page, 'WorkoutDetail', { workoutId: readDataSet('loaded').ids.workoutId });
  await performActions(page, ['Start', waitForText('Finish')]);
}

/** Returns the smallest width that one of `targets` has inside both its parent and the screen. */
async function measureMinWidth(targets: Locator): Promise<number> {
  await targets.first().waitFor();
  return targets.evaluateAll((elements) =>
    Math.min(
      ...elements.map((element) => {
        const box = element.getBoundingClientRect();
        const parentBox = (element.parentElement ?? element).getBoundingClientRect();
        const right = Math.min(box.right, parentBox.right, innerWidth);
        return right - Math.max(box.left, parentBox.left, 0);
      }),
    ),
  );
}

function isTruncated(text: Locator): Promise<boolean> {
  return text.evaluate((element) => element.scrollWidth > element.clientWidth);
}

test('each calendar day is at least 44 pt wide', async ({ page }) => {
  await performActions(page, ['Progress', 'History', 'Previous month']);

  const days = page.getByRole('checkbox', { name: /sessions?$/ });
  expect(await measureMinWidth(days)).toBeGreaterThanOrEqual(44);
});

test('each weekday button is at least 44 pt wide', async ({ page }) => {
  await openRoute(page, 'WorkoutBuilder', {});

  const weekdays = page.getByRole('group', { name: 'Days of the week' }).getByRole('checkbox');
  expect(await measureMinWidth(weekdays)).toBeGreaterThanOrEqual(44);
});

test('the placeholder of the Explore search fits its field', async ({ page }) => {
  await openRoute(page, 'Explore');
  const field = page.getByRole('searchbox');

  // A placeholder has no measurable width, so its text becomes the value without an input event.
  await field.evaluate((input: HTMLInputElement) => (input.value = input.placeholder));

  expect(await isTruncated(field)).toBe(false);
});

test('the set sheet shows the whole label Warm-up', async ({ page }) => {
  await startSession(page);

  await performActions(page, [/set 1 options$/]);

  expect(await isTruncated(page.getByRole('dialog').getByText('Warm-up'))).toBe(false);
});

test('the unit of a reps field stays on one line', async ({ page }) => {
  // A narrower screen has the units in the column headings.
  await page.setViewportSize({ width: 360, height: 640 });
  await startSession(page);

  const unit = page.getByText('reps', { exact: true }).first();

  expect((await unit.boundingBox())?.height).toBeLessThan(30);
  expect(await isTruncated(unit)).toBe(false);
});
