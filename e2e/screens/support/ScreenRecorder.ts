import path from 'node:path';

import { expect, type Page, type Request } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../../dev/stack/processes';
import { listAccessibilityViolations } from './accessibility';

export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Chromium, not the app, logs this for each failed request. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Saves screenshots of one page, and checks each for console errors and axe violations. */
export class ScreenRecorder {
  private readonly pendingRequests = new Set<Request>();
  private readonly consoleErrors: string[] = [];

  constructor(private readonly page: Page) {
    page.on('request', (request) => {
      if (!request.url().endsWith('/events')) this.pendingRequests.add(request);
    });
    page.on('response', (response) => this.pendingRequests.delete(response.request()));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('domcontentloaded', () => this.pendingRequests.clear());
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Waits until there is no pending request, skeleton or incomplete image. */
  async waitUntilLoaded(): Promise<void> {
    await this.waitForLayout();
    await expect(this.page.locator('[aria-label="Loading"]:visible')).toHaveCount(0);
    await expect.poll(() => [...this.pendingRequests].map((request) => request.url())).toEqual([]);
    await this.page.waitForFunction(() =>
      [...document.images].every(
        (image) => image.complete || image.getBoundingClientRect().top > innerHeight,
      ),
    );
  }

  /** Writes `<name>-390.png` and `<name>-320.png`. */
  async captureScreen(name: string): Promise<void> {
    await this.saveScreenshot(`${name}-${REGULAR_VIEWPORT.width}`);
    const violations = await listAccessibilityViolations(this.page);
    await this.page.setViewportSize(SMALL_VIEWPORT);
    await this.saveScreenshot(`${name}-${SMALL_VIEWPORT.width}`);
    await this.page.setViewportSize(REGULAR_VIEWPORT);

    expect.soft(violations, `axe violations in ${name}`).toEqual([]);
    expect.soft(this.consoleErrors.splice(0), `console errors in ${name}`).toEqual([]);
  }

  private async saveScreenshot(fileStem: string): Promise<void> {
    await this.waitForLayout();
    const filePath = path.join(OUTPUT_DIRECTORY, `${fileStem}.png`);
    await this.page.screenshot({ path: filePath, animations: 'disabled' });
  }

  /** `onLayout` fires after a frame, and the render that it causes needs another. */
  private async waitForLayout(): Promise<void> {
    await this.page.evaluate(async () => {
      for (let frameIndex = 0; frameIndex < 2; frameIndex += 1) {
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
      }
    });
  }
}
