import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { generateImportHistory } from '../dev/importHistory';
import { listServerSessions, openSettingsRow, pickImportFile } from './support/dataTransfer';
import { expect, test } from './support/fixtures';
import { captureSharedContent } from './support/sharing';

const SYNCED_TEXT = 'Everything is synced';
const LARGE_HISTORY_TIMEOUT_MS = 120_000;

function readFixture(fileName: string): string {
  return readFileSync(`src/features/import/__tests__/fixtures/${fileName}`, 'utf8');
}

async function importFile(page: Page, text: string): Promise<void> {
  await pickImportFile(page, text);
  await page.getByRole('button', { name: /^Import \d/ }).tap();
  await expect(page.getByRole('button', { name: SYNCED_TEXT })).toBeVisible();
}

test('a Strong export is previewed and imported from the empty Progress screen', async ({
  createUser,
  openDevice,
}) => {
  const page = await openDevice(await createUser());
  await page.getByRole('tab', { name: 'Progress' }).tap();
  await page.getByRole('button', { name: 'Import from another app' }).tap();
  await pickImportFile(page, readFixture('strong.csv'));
  await page.getByRole('button', { name: 'Kilograms' }).tap();

  await expect(page.getByText('9 Mar 2024 – 16 Mar 2024')).toBeVisible();
  await expect(page.getByLabel('Garage Lever Press, 1 set, imported as New custom')).toBeVisible();
  await page.getByRole('button', { name: '1 row skipped' }).tap();
  await expect(page.getByRole('dialog')).toContainText('Line 8');
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Import 2 sessions' }).tap();
  await page.getByRole('button', { name: 'See your progress' }).tap();

  await expect(page.getByText('99.2').first()).toBeVisible();
});

test('an import can be undone on a second device and repeated', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const firstPage = await openDevice(user);
  await openSettingsRow(firstPage, 'Import');
  await importFile(firstPage, readFixture('fitNotes.csv'));

  const secondPage = await openDevice(user);
  await openSettingsRow(secondPage, 'Import');
  await secondPage.getByRole('button', { name: 'Undo import of 2 sessions' }).tap();
  await secondPage.getByRole('dialog').getByRole('button', { name: 'Undo import' }).tap();
  await expect.poll(() => listServerSessions(user)).toHaveLength(0);
  await importFile(secondPage, readFixture('fitNotes.csv'));

  expect(await listServerSessions(user)).toHaveLength(2);
});

test('the same file adds nothing on a device in another time zone', async ({
  createUser,
  openDevice,
}) => {
  // Clocks in New York skipped from 02:00 to 03:00 on that day.
  const text = readFixture('hevy.csv').replaceAll('9 Mar 2024, 18:05', '10 Mar 2024, 02:30');
  const user = await createUser();
  const firstPage = await openDevice(user, { timezoneId: 'America/New_York' });
  await openSettingsRow(firstPage, 'Import');
  await importFile(firstPage, text);

  const secondPage = await openDevice(user, { timezoneId: 'Pacific/Auckland' });
  await openSettingsRow(secondPage, 'Import');
  await pickImportFile(secondPage, text);

  await expect(secondPage.getByText('2 sessions already in Knurl')).toBeVisible();
});

test('two offline devices that import the same file get no conflict', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser();
  const pages = [await openDevice(user), await openDevice(user)];
  for (const page of pages) {
    await openSettingsRow(page, 'Import');
    await pickImportFile(page, readFixture('fitNotes.csv'));
    await expect(page.getByRole('heading', { name: 'From FitNotes' })).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Import 2 sessions' }).tap();
    await expect(page.getByText('2 sessions imported')).toBeVisible();
  }

  for (const page of pages) {
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: SYNCED_TEXT })).toBeVisible();
  }

  const { data } = await user.api.GET('/sync', { params: { query: { cursor: 0 } } });
  expect(data?.conflicts).toEqual([]);
});

test('body weights are imported and accepted by the server', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser());
  await openSettingsRow(page, 'Import');

  await importFile(page, readFixture('hevyBodyWeight.csv'));

  await expect(page.getByText('2 body weights imported')).toBeVisible();
});

test('1,200 sessions with 25,000 sets appear whole on a second device', async ({
  createUser,
  openDevice,
}) => {
  test.slow();
  const user = await createUser();
  const firstPage = await openDevice(user);
  await openSettingsRow(firstPage, 'Import');
  await pickImportFile(firstPage, generateImportHistory(1200, 25_000));
  await firstPage.getByRole('button', { name: 'Import 1,200 sessions' }).tap();
  // A count between 0 and the total is painted only if the import yields to the renderer.
  await firstPage.waitForFunction(() => /^[1-9]\d+ of 1,200/m.test(document.body.innerText));
  await expect(firstPage.getByRole('button', { name: SYNCED_TEXT })).toBeVisible({
    timeout: LARGE_HISTORY_TIMEOUT_MS,
  });

  const secondPage = await openDevice(user);
  secondPage.setDefaultTimeout(LARGE_HISTORY_TIMEOUT_MS);
  await openSettingsRow(secondPage, 'Export');
  const csv = await captureSharedContent(secondPage.getByRole('button', { name: 'Export CSV' }));

  const setRows = csv.toString().split('\r\n').slice(1);
  expect(setRows.length).toBe(25_000);
  expect(new Set(setRows.map((row) => row.split(',')[0])).size).toBe(1200);
});
