import type { Page, Route } from '@playwright/test';

import type { ErrorBody } from '../../../src/api/generated';
import { API_HOSTNAME } from '../../support/appExport';
import type { StateName } from './scenario';

/** The requests without which the app does not reach its first screen. */
const LAUNCH_PATHS = ['/me', '/exercises', '/health'];

const SERVER_ERROR: ErrorBody = { code: 'internal', message: 'simulated', fieldErrors: [] };

/** The labels of the tab bar do not follow the system font scale. */
const LARGE_TEXT_CSS = `
  body, input, textarea { text-size-adjust: 130%; }
  a[role='tab'] { text-size-adjust: 100%; }`;

/** Configures `page` for `state`, before the app launches. */
export async function configurePage(page: Page, state: StateName): Promise<void> {
  if (state === 'loading') {
    await interceptDataRequests(page, () => undefined);
  } else if (state === 'error') {
    await interceptDataRequests(page, (route) =>
      route.fulfill({ status: 500, json: SERVER_ERROR }),
    );
  } else if (state === 'long') {
    await page.addInitScript((css) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
    }, LARGE_TEXT_CSS);
  }
}

async function interceptDataRequests(
  page: Page,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.route(
    ({ hostname, pathname }) => hostname === API_HOSTNAME && !LAUNCH_PATHS.includes(pathname),
    handleRoute,
  );
}
