import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';

import { registerBackendHooks } from './backend';
import { runSimulation } from './simulation/runSimulation';

const DEFAULT_SEED_COUNT = 40;
const CONCURRENT_SEED_COUNT = 6;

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

registerBackendHooks();
// The app warns whenever an injected fault prevents the revocation of a token.
mock.method(console, 'warn', () => {});

test('a seed produces the same events on every run', async () => {
  const firstEvents: string[] = [];
  const secondEvents: string[] = [];

  await runSimulation(1, (event) => firstEvents.push(event));
  await runSimulation(1, (event) => secondEvents.push(event));

  assert.deepEqual(secondEvents, firstEvents);
});

describe('sync keeps its guarantees under faults', { concurrency: CONCURRENT_SEED_COUNT }, () => {
  for (const seed of seeds) {
    test(`SYNC_SEED=${seed}`, async () => {
      const violations = await runSimulation(seed, replayedSeed ? console.log : () => {});

      assert.deepEqual(violations, []);
    });
  }
});
