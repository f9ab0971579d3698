import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

/** The rules for labels and contrast. Those for HTML structure do not apply to a phone. */
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** Returns one description for each element that violates a rule. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(async (runOnly) => {
    const topmostDialog = [...document.querySelectorAll('[role="dialog"]')].at(-1);
    const options: axe.RunOptions = { runOnly, resultTypes: ['violations'], selectors: false };
    return (await window.axe?.run(topmostDialog ?? document, options))?.violations ?? [];
  }, RULE_IDS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message}: ${html}`),
  );
}
