import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  globalSetup: ['../support/globalSetup.ts', './support/globalSetup.ts'],
  fullyParallel: true,
  // One test captures every scenario of a state.
  timeout: 20 * 60_000,
  use: { contextOptions: { reducedMotion: 'reduce' }, screenshot: 'off' },
});
