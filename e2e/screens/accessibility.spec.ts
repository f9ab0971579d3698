import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from './support/accessibility';

test('the axe scan reports a button without a label', async ({ page }) => {
  await page.setContent('<button style="width: 44px; height: 44px"></button>');

  expect(await listAccessibilityViolations(page)).toEqual([expect.stringMatching(/^button-name/)]);
});

test('the axe scan reports text with low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #444; background: #000">Bench Press</p>');

  expect(await listAccessibilityViolations(page)).toEqual([
    expect.stringMatching(/^color-contrast/),
  ]);
});
