import type { Locator, Page } from '@playwright/test';

import { pushRecords, requireSuccess } from '../dev/stack/apiUser';
import { buildWorkout, buildWorkoutItem, getCatalogueId } from '../src/testing/recordBuilders';
import { test as base, expect, type TestUser } from './support/fixtures';

interface WatchFixtures {
  /** Has one workout, "Heavy Push": 3 sets of Bench Press at 55 kg × 6, and a Plank. */
  user: TestUser;
  /** Shows the Library. */
  phone: Page;
  /** The open panel of the fake watch. */
  watch: Locator;
}

const test = base.extend<WatchFixtures>({
  user: async ({ createUser }, provide) => {
    const user = await createUser();
    const items = [
      buildWorkoutItem({ targetWeightKg: 55, targetReps: 6 }),
      buildWorkoutItem({
        exerciseId: getCatalogueId('Plank'),
        targetReps: null,
        targetDurationSec: 60,
      }),
    ];
    await pushRecords(user, [{ kind: 'workout', data: buildWorkout({ items }) }]);
    await provide(user);
  },
  phone: async ({ openDevice, user }, provide) => {
    const phone = await openDevice(user);
    await phone.getByRole('tab', { name: 'Library' }).tap();
    await provide(phone);
  },
  watch: async ({ phone }, provide) => {
    await phone.keyboard.press('Alt+KeyW');
    await provide(phone.getByRole('region', { name: 'Fake watch' }));
  },
});

async function tapButtons(device: Page | Locator, ...names: string[]): Promise<void> {
  for (const name of names) {
    await device.getByRole('button', { name, exact: true }).tap();
  }
}

async function startSession(phone: Page, watch: Locator): Promise<void> {
  await tapButtons(phone, 'Start Heavy Push');
  await watch.getByText('Set 1 of 3').waitFor();
}

function setReachable(watch: Locator, isReachable: boolean): Promise<void> {
  return watch.getByRole('switch', { name: 'Phone reachable' }).setChecked(isReachable);
}

/** Returns the done rows of the logger as "60 × 8". */
async function listDoneSets(phone: Page): Promise<string[]> {
  const doneSets: string[] = [];
  const checkboxes = await phone.getByRole('checkbox', { name: /^Bench Press set/ }).all();
  for (const [index, checkbox] of checkboxes.entries()) {
    if (!(await checkbox.isChecked())) continue;
    const weight = await phone.getByLabel(`Bench Press set ${index + 1} weight`).inputValue();
    const reps = await phone.getByLabel(`Bench Press set ${index + 1} reps`).inputValue();
    doneSets.push(`${weight} × ${reps}`);
  }
  return doneSets;
}

/** Returns the weights of each session on the server. */
async function listSyncedWeights({ api }: TestUser): Promise<(number | null)[][]> {
  const { records } = await requireSuccess(api.GET('/sync', { params: { query: { cursor: 0 } } }));
  return records
    .flatMap(({ record }) => (record.kind === 'session' ? [record.data] : []))
    .map(({ exercises }) => exercises.flatMap(({ sets }) => sets.map((set) => set.weightKg)));
}

test('check 11: 60 kg × 8 entered on the watch appears in the logger within 5 s', async ({
  phone,
  watch,
}) => {
  await startSession(phone, watch);
  await tapButtons(watch, 'Increase weight', 'Increase weight', 'Increase reps', 'Increase reps');

  await tapButtons(watch, 'Log set');

  await expect.poll(() => listDoneSets(phone), { timeout: 5_000 }).toEqual(['60 × 8']);
  await expect(phone.getByLabel('Estimated max')).toHaveText('76 kg');
});

test('three sets entered while the phone is unreachable arrive once each, in order', async ({
  phone,
  watch,
}) => {
  await startSession(phone, watch);
  await setReachable(watch, false);
  await tapButtons(watch, 'Increase reps', 'Log set', 'Log set', 'Decrease reps', 'Log set');
  await watch.getByText('3 sets queued').waitFor();
  expect(await listDoneSets(phone)).toEqual([]);

  await setReachable(watch, true);

  await watch.getByText('0 sets queued').waitFor();
  expect(await listDoneSets(phone)).toEqual(['55 × 7', '55 × 6', '55 × 5']);
});

test('a set from the watch replaces the text of a focused field', async ({ phone, watch }) => {
  await startSession(phone, watch);
  await phone.getByLabel('Bench Press set 1 weight').fill('70');
  await watch.getByText('70 kg').waitFor();

  // A tap would move the focus out of the field.
  await watch.getByRole('button', { name: 'Increase weight' }).dispatchEvent('click');
  await watch.getByRole('button', { name: 'Log set' }).dispatchEvent('click');

  await expect.poll(() => listDoneSets(phone)).toEqual(['72.5 × 6']);
});

test('a set ticked on the phone starts the countdown on the watch', async ({ phone, watch }) => {
  await startSession(phone, watch);

  await phone.getByLabel('Bench Press set 1 done').tap();

  await expect(watch.getByText(/^Rest 1:/)).toBeVisible();
});

test('a timed exercise is logged on the phone', async ({ phone, watch }) => {
  await startSession(phone, watch);

  await tapButtons(watch, 'Next exercise');

  await expect(watch.getByText('Log on phone')).toBeVisible();
});

test('the glance shows the first session once it is finished', async ({ phone, watch }) => {
  await watch.getByText('No workouts yet').waitFor();
  await startSession(phone, watch);
  await tapButtons(watch, 'Log set');

  await tapButtons(phone, 'Finish', 'Finish anyway');

  await expect(watch).toContainText(/day \d+ \w+Heavy PushBench Press55 kg × 6/);
});

test('a set that arrives after Finish is synced with its session', async ({
  user,
  phone,
  watch,
}) => {
  await startSession(phone, watch);
  await tapButtons(watch, 'Log set');
  await setReachable(watch, false);
  await tapButtons(watch, 'Increase weight', 'Log set');
  await tapButtons(phone, 'Finish', 'Finish anyway');
  await expect.poll(() => listSyncedWeights(user)).toEqual([[55]]);

  await setReachable(watch, true);

  await expect.poll(() => listSyncedWeights(user)).toEqual([[55, 57.5]]);
});

test('the kept sets of a discarded session are synced', async ({ user, phone, watch }) => {
  await startSession(phone, watch);
  await setReachable(watch, false);
  await tapButtons(watch, 'Log set', 'Increase weight', 'Log set');
  await tapButtons(phone, 'Finish', 'Discard');
  await setReachable(watch, true);

  await tapButtons(phone, 'Keep 2 sets');

  await expect.poll(() => listSyncedWeights(user)).toEqual([[55, 57.5]]);
});

test('sign-out clears the watch', async ({ phone, watch }) => {
  await watch.getByText('No workouts yet').waitFor();
  await phone.getByRole('tab', { name: 'Profile' }).tap();
  await tapButtons(phone, 'Settings');

  await phone.getByRole('button', { name: /^Sign out/ }).tap();
  await tapButtons(phone.getByRole('dialog'), 'Sign out');

  await expect(watch.getByText('Sign in on iPhone')).toBeVisible();
});

test('the fake watch is absent until it is opened', async ({ phone }) => {
  await expect(phone.getByText('Fake watch')).toHaveCount(0);
});
