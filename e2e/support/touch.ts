import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 20;
const MOVE_INTERVAL_MS = 16;
const DRAG_HOLD_MS = 300;
/** Chromium treats a release in motion as a fling, and suppresses the next tap. */
const RELEASE_DELAY_MS = 300;
const SWIPE_DISTANCE = 160;

interface Point {
  x: number;
  y: number;
}

/** Presses and holds `source`, moves to the centre of `target`, and releases there. */
export async function dragByTouch(source: Locator, target: Locator): Promise<void> {
  await waitUntilTappable(source);
  // A phone disables scrolling when the drag starts. Chromium decides at touch start, and would
  // cancel the pointer in order to scroll.
  await source.evaluate((element) => element.style.setProperty('touch-action', 'none'));
  await sendTouchMove(
    source.page(),
    await getCenter(source),
    await getCenter(target),
    DRAG_HOLD_MS,
  );
}

export async function swipeLeft(element: Locator): Promise<void> {
  await waitUntilTappable(element);
  const start = await getCenter(element);
  await sendTouchMove(element.page(), start, { x: start.x - SWIPE_DISTANCE, y: start.y }, 0);
}

async function waitUntilTappable(element: Locator): Promise<void> {
  await element.tap({ trial: true });
}

async function getCenter(element: Locator): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) {
    throw new Error(`${element} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends one touch that stays at `start` for `holdMs` and then moves to `end`. */
async function sendTouchMove(page: Page, start: Point, end: Point, holdMs: number): Promise<void> {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await setTimeout(holdMs);
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    const point = {
      x: start.x + ((end.x - start.x) * index) / MOVE_COUNT,
      y: start.y + ((end.y - start.y) * index) / MOVE_COUNT,
    };
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await setTimeout(MOVE_INTERVAL_MS);
  }
  await setTimeout(RELEASE_DELAY_MS);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await cdp.detach();
}
