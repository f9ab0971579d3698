// Seeds run in worker threads: they use several cores there, and avoid the test runner's tracking
// of every promise.
import { inspect } from 'node:util';
import { type MessagePort, parentPort } from 'node:worker_threads';

import { runSimulation } from './runSimulation';

export interface SeedResult {
  events: string[];
  violations: string[];
}

// The app warns whenever an injected fault prevents the revocation of a token.
console.warn = () => {};

parentPort?.on('message', async ({ seed, replyPort }: { seed: number; replyPort: MessagePort }) => {
  const events: string[] = [];
  const violations = await runSimulation(seed, (event) => events.push(event)).catch(
    (error: unknown) => [inspect(error)],
  );
  replyPort.postMessage({ events, violations } satisfies SeedResult);
});
