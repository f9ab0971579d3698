import { startBackend } from '../../dev/stack/backend';
import { readTestSettings } from '../../dev/stack/settings';
import { exportApp, serveApp } from './appExport';
import { findChromium } from './chromium';

/** Starts the backend on an empty database and serves the app. Returns the teardown function. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  if (!findChromium()) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  const settings = readTestSettings();
  const backend = await startBackend(settings);
  await exportApp();
  const app = await serveApp(settings);
  return async () => {
    await app.stop();
    await backend.stop();
  };
}
