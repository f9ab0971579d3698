import { pushRecords } from '../dev/stack/apiUser';
import type { Visibility, Workout } from '../src/api/generated';
import { buildPost, buildWorkout } from '../src/testing/recordBuilders';
import { createUniqueName, expect, test, type TestUser } from './support/fixtures';
import { launchWithLink, openLink } from './support/links';
import { captureSharedContent } from './support/sharing';
import { completeProfileSetup, signInWithLogin } from './support/signIn';

async function pushWorkout(author: TestUser, visibility: Visibility): Promise<Workout> {
  const workout = buildWorkout({ title: createUniqueName(), visibility });
  await pushRecords(author, [{ kind: 'workout', data: workout }]);
  return workout;
}

test('a link that launches the app opens after sign-in and Profile setup', async ({
  createUser,
  openDevice,
}) => {
  const workout = await pushWorkout(await createUser(), 'public');
  const page = await openDevice();
  await launchWithLink(page, `knurl://workout/${workout.id}`);

  const loginName = createUniqueName();
  await signInWithLogin(page, loginName);
  await completeProfileSetup(page, loginName, 'New Lifter');

  await expect(page.getByRole('heading', { name: workout.title })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test('a link shared from a post opens it on another device', async ({ createUser, openDevice }) => {
  const author = await createUser();
  const workout = await pushWorkout(author, 'public');
  const post = buildPost({ type: 'workout', refId: workout.id, caption: 'Try this one' });
  await pushRecords(author, [{ kind: 'post', data: post }]);
  const authorPage = await openDevice(author);
  await authorPage.getByRole('button', { name: 'Post options' }).tap();
  const sharedText = await captureSharedContent(
    authorPage.getByRole('button', { name: 'Share link' }),
  );
  const [, url = ''] = sharedText.toString().split('\n');
  const page = await openDevice(await createUser());
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();

  await openLink(page, url);

  await expect(page.getByText('Try this one')).toBeVisible();
});

test('a link to a private workout shows the unavailable state', async ({
  createUser,
  openDevice,
}) => {
  const workout = await pushWorkout(await createUser(), 'private');
  const page = await openDevice(await createUser());

  await launchWithLink(page, `knurl://workout/${workout.id}`);

  await expect(page.getByText('Workout unavailable')).toBeVisible();
});
