import { expect, test } from '@playwright/test';

import { loadDemoData } from '../dev/demo/loadDemoData';
import { requireSuccess, signInUser } from '../dev/stack/apiUser';
import { startBackend } from '../dev/stack/backend';
import { executeStatement } from '../dev/stack/database';
import type { RunningService } from '../dev/stack/listeners';
import { readTestSettings, SERVICE_NAMES } from '../dev/stack/settings';

/** Returns the settings of a second backend, which keeps the demo data out of the other tests. */
function createDemoSettings() {
  const testSettings = readTestSettings();
  const databaseUrl = new URL(testSettings.databaseUrl);
  databaseUrl.pathname += '_demo';
  const basePort = testSettings.basePort + SERVICE_NAMES.length;
  return { ...testSettings, basePort, databaseUrl: databaseUrl.href };
}

const settings = createDemoSettings();
let backend: RunningService | undefined;

function countDemoRows() {
  return executeStatement(
    settings.databaseUrl,
    `SELECT (SELECT count(*) FROM workouts) AS workouts, (SELECT count(*) FROM sessions) AS sessions,
            (SELECT count(*) FROM posts) AS posts, (SELECT count(*) FROM follows) AS follows`,
  );
}

test.beforeAll(async () => {
  backend = await startBackend(settings);
  await loadDemoData(settings);
});

test.afterAll(() => backend?.stop());

test('the test login sam has a full first page in Feed', async () => {
  const sam = await signInUser(settings, 'sam');

  const feed = await requireSuccess(sam.api.GET('/feed'));

  expect(feed.posts).toHaveLength(20);
});

test('the first page of sam’s Feed has every post type', async () => {
  const sam = await signInUser(settings, 'sam');

  const feed = await requireSuccess(sam.api.GET('/feed'));

  expect(new Set(feed.posts.map(({ content }) => content.type))).toEqual(
    new Set(['workout', 'session', 'graph', 'timeline']),
  );
});

test('running every demo step again adds no rows', async () => {
  const initialRowCounts = await countDemoRows();
  await executeStatement(settings.databaseUrl, "UPDATE demo.load_state SET completed_steps = '{}'");

  await loadDemoData(settings);

  expect(await countDemoRows()).toEqual(initialRowCounts);
});
