import { generateImportHistory } from '../dev/importHistory';
import type { Session } from '../src/api/generated';
import { listServerSessions, openSettingsRow, pickImportFile } from './support/dataTransfer';
import { signInDemoUser } from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureSharedContent } from './support/sharing';

/** Returns one line for each set, with the fields that an import does not derive again. */
function describeSets(sessions: Session[]): string[] {
  return sessions
    .flatMap(({ title, note, startedAt, endedAt, utcOffsetMinutes, exercises }) =>
      exercises.flatMap((entry, entryIndex) =>
        entry.sets.map((set) =>
          JSON.stringify([
            [title, note, startedAt, endedAt, utcOffsetMinutes],
            [entryIndex, entry.note, entry.restSec, entry.supersetGroup],
            { ...set, id: null },
          ]),
        ),
      ),
    )
    .sort();
}

test('a CSV export restores the same sets in another account and time zone', async ({
  createUser,
  openDevice,
}) => {
  const owner = await signInDemoUser('theo');
  const ownerPage = await openDevice(owner);
  await openSettingsRow(ownerPage, 'Export');
  const csv = await captureSharedContent(ownerPage.getByRole('button', { name: 'Export CSV' }));

  const user = await createUser();
  const page = await openDevice(user, { timezoneId: 'Asia/Kolkata' });
  await openSettingsRow(page, 'Import');
  await pickImportFile(page, csv);
  await page.getByRole('button', { name: /^Import \d+ sessions/ }).tap();

  const expectedSets = describeSets(await listServerSessions(owner));
  await expect.poll(async () => describeSets(await listServerSessions(user))).toEqual(expectedSets);
});

test('a JSON export includes sessions that have not synced', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser());
  await openSettingsRow(page, 'Import');
  await pickImportFile(page, generateImportHistory(2, 8));
  await expect(page.getByRole('heading', { name: 'From Strong' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Import 2 sessions' }).tap();
  await page.getByRole('button', { name: 'See your progress' }).tap();

  await openSettingsRow(page, 'Export');
  const json = await captureSharedContent(page.getByRole('button', { name: 'Export JSON' }));

  expect(JSON.parse(json.toString()).sessions).toMatchObject([
    { title: 'Day 2' },
    { title: 'Day 1' },
  ]);
});
