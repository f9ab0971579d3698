import { setTimeout as sleep } from 'node:timers/promises';

/** The server retries a failed job after 30 s, and a loaded machine takes several times that. */
const TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 100;

/** Polls `condition`. Throws an error that names `description` after the timeout. */
export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout of ${TIMEOUT_MS} ms while waiting until ${description}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Repeats `operation` until it resolves. Throws its last error after the timeout. */
export async function retryOperation(operation: () => Promise<unknown>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      await operation();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
