import assert from 'node:assert/strict';
import { once } from 'node:events';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { MessageChannel, Worker } from 'node:worker_threads';

import { registerBackendHooks } from './backend';
import type { SeedResult } from './simulation/worker';

const DEFAULT_SEED_COUNT = 40;
const WORKER_COUNT = 3;
const CONCURRENT_SEED_COUNT = 9;

function readPositiveInteger(variableName: string): number | undefined {
  const text = process.env[variableName];
  if (text && !/^[1-9]\d*$/.test(text)) {
    throw new Error(`${variableName} must be a positive integer, got ${text}`);
  }
  return text ? Number(text) : undefined;
}

const replayedSeed = readPositiveInteger('SYNC_SEED');
const seedCount = readPositiveInteger('SYNC_SEED_COUNT') ?? DEFAULT_SEED_COUNT;
const seeds = replayedSeed
  ? [replayedSeed]
  : Array.from({ length: seedCount }, (_, index) => index + 1);

const workers = Array.from(
  { length: WORKER_COUNT },
  () =>
    new Worker(path.join(__dirname, 'simulation/worker.ts'), {
      execArgv: ['--require', 'tsx/cjs'],
    }),
);
const workerFailure = new Promise<never>((_resolve, reject) =>
  workers.forEach((worker) => worker.once('error', reject)),
);

after(() => Promise.all(workers.map((worker) => worker.terminate())));
registerBackendHooks();

async function runSeed(seed: number): Promise<SeedResult> {
  const { port1: resultPort, port2: replyPort } = new MessageChannel();
  workers[seed % WORKER_COUNT]!.postMessage({ seed, replyPort }, [replyPort]);
  const [result] = await Promise.race([once(resultPort, 'message'), workerFailure]).finally(() =>
    resultPort.close(),
  );
  return result;
}

test('a seed produces the same events on every run', async () => {
  const [firstResult, secondResult] = await Promise.all([runSeed(1), runSeed(1)]);

  assert.deepEqual(secondResult.events, firstResult.events);
});

describe('sync keeps its guarantees under faults', { concurrency: CONCURRENT_SEED_COUNT }, () => {
  for (const seed of seeds) {
    test(`SYNC_SEED=${seed}`, async () => {
      const { events, violations } = await runSeed(seed);

      if (replayedSeed) {
        console.log(events.join('\n'));
      }
      assert.deepEqual(violations, []);
    });
  }
});
