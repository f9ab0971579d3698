import { existsSync } from 'node:fs';
import path from 'node:path';

import sirv from 'sirv';

import { createAppEnvironment, startExpo } from '../../dev/stack/expo';
import { startHttpServer, type RunningService } from '../../dev/stack/listeners';
import { PROJECT_DIRECTORY, waitForSuccess } from '../../dev/stack/processes';
import type { StackSettings } from '../../dev/stack/settings';

// The bundle contains these fixed names, and Chromium maps them to the ports of the current run.
// One export, and one Metro cache, are therefore valid for every TEST_BASE_PORT.
export const API_HOSTNAME = 'api.localhost';
export const OIDC_HOSTNAME = 'oidc.localhost';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/e2e-app');
// Stack traces stay readable, and with a warm cache more workers only add start-up time.
const EXPORT_OPTIONS = ['--no-minify', '--max-workers', '1'];

/** Exports the dev entry point for the browser. TEST_SKIP_EXPORT=1 keeps an existing export. */
export async function exportApp(): Promise<void> {
  const hasExport = existsSync(path.join(EXPORT_DIRECTORY, 'index.html'));
  if (hasExport && process.env.TEST_SKIP_EXPORT === '1') {
    return;
  }
  await waitForSuccess(
    startExpo(
      ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, ...EXPORT_OPTIONS],
      {
        env: createAppEnvironment(`http://${API_HOSTNAME}`, `http://${OIDC_HOSTNAME}`),
        // Expo lists every asset on stdout, and reports errors on stderr.
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    ),
  );
}

export function serveApp(settings: StackSettings): Promise<RunningService> {
  return startHttpServer(settings, 'app', sirv(EXPORT_DIRECTORY, { single: true }));
}
