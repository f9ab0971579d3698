import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { SERVER_BINARY_NAME } from './cargo';
import { startProcess, type RunningProcess } from './processes';
import {
  getServiceAddress,
  getServicePort,
  getServiceUrl,
  OIDC_CLIENT_ID,
  type StackSettings,
} from './settings';

const HEALTH_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

export function startApiServer(settings: StackSettings, binaryDirectory: string): RunningProcess {
  const browserOrigins = [
    getServiceUrl(settings, 'app'),
    `http://localhost:${getServicePort(settings, 'app')}`,
  ];
  return startProcess(path.join(binaryDirectory, SERVER_BINARY_NAME), ['serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      DATABASE_URL: settings.databaseUrl,
      DATABASE_POOL_SIZE: process.env.DATABASE_POOL_SIZE || '8',
      LISTEN_ADDRESS: getServiceAddress(settings, 'api'),
      OIDC_ISSUER: getServiceUrl(settings, 'oidc'),
      OIDC_CLIENT_ID,
      CORS_ALLOWED_ORIGINS: browserOrigins.join(','),
      RUST_LOG: process.env.RUST_LOG || 'warn',
    },
  });
}

/** Polls the health route. Throws if `server` exits first, or after the timeout. */
export async function waitUntilHealthy(
  settings: StackSettings,
  server: RunningProcess,
): Promise<void> {
  const healthUrl = `${getServiceUrl(settings, 'api')}/health`;
  const signal = AbortSignal.timeout(HEALTH_TIMEOUT_MS);
  while (!(await isHealthy(healthUrl, signal))) {
    if (signal.aborted) {
      throw new Error(`GET ${healthUrl} did not succeed within ${HEALTH_TIMEOUT_MS} ms.`);
    }
    const exit = await Promise.race([server.exit, setTimeout(HEALTH_POLL_INTERVAL_MS, null)]);
    if (exit) {
      throw new Error(exit.description);
    }
  }
}

async function isHealthy(healthUrl: string, signal: AbortSignal): Promise<boolean> {
  try {
    const response = await fetch(healthUrl, { signal });
    return response.ok;
  } catch {
    // The server refuses connections until it has migrated the database.
    return false;
  }
}
