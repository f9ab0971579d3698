import { setTimeout } from 'node:timers/promises';

import type { RunningProcess } from './processes';

const HEALTH_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 100;

/** Polls the health route of `serviceUrl`. Throws if `server` exits first, or after the timeout. */
export async function waitUntilHealthy(serviceUrl: string, server: RunningProcess): Promise<void> {
  const healthUrl = `${serviceUrl}/health`;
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
    // A server refuses connections until it has started.
    return false;
  }
}
