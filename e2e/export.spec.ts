import { createDemoUser } from '../dev/demo/demoUser';
import { DEMO_LIFTERS } from '../dev/demo/lifters';
import { generateImportHistory } from '../dev/importHistory';
import { pushRecords, updateAccount } from '../dev/stack/apiUser';
import { readTestSettings } from '../dev/stack/settings';
import type { Session } from '../src/api/generated';
import { listServerSessions, openSettingsRow, pickImportFile } from './support/dataTransfer';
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

/** Returns a user with the sessions of one demo lifter, and no posts or workouts for other tests to see. */
async function createUserWithHistory() {
  const lifter = DEMO_LIFTERS.find(({ loginName }) => loginName === 'theo')!;
  const user = await createDemoUser(readTestSettings(), lifter, new Date());
  await updateAccount(user, lifter.profile);
  await pushRecords(
    user,
    user.sessions.map((data) => ({ kind: 'session', data })),
  );
  return user;
}

test('a CSV export restores the same sets in another account and time zone', async ({
  createUser,
  openDevice,
}) => {
  const owner = await createUserWithHistory();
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
