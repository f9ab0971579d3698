import { defineConfig } from '@playwright/test';

import { getServiceUrl, readTestSettings } from './dev/stack/settings';
import { createLaunchOptions } from './e2e/support/chromium';

const settings = readTestSettings();

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screens/**',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: getServiceUrl(settings, 'app'),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(settings),
  },
});
