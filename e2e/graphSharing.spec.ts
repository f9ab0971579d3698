import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { pushRecords, requireSuccess } from '../dev/stack/apiUser';
import { buildSession, buildSessionExercise, buildSetLog } from '../src/testing/recordBuilders';
import { tapButton, tapTab } from './support/actions';
import { expect, test, type TestUser } from './support/fixtures';
import { getImageWidth } from './support/media';
import { captureSharedContent } from './support/sharing';

function pushBenchPressHistory(user: TestUser) {
  const sessions = [100, 95, 90].map((weightKg, index) =>
    buildSession({
      startedAt: subDays(new Date(), 7 * (index + 1)).toISOString(),
      exercises: [buildSessionExercise({ sets: [buildSetLog({ weightKg })] })],
    }),
  );
  return pushRecords(
    user,
    sessions.map((data) => ({ kind: 'session', data })),
  );
}

async function openGraphSharing(page: Page) {
  await tapTab(page, 'Progress');
  await tapButton(page, 'Share graph');
}

/** Reads the IHDR chunk, which is the first in every PNG file. */
function readPngSize(png: Buffer) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test('a graph that is posted offline reaches a follower’s Feed as an image', async ({
  createUser,
  openDevice,
}) => {
  const [author, follower] = [await createUser(), await createUser()];
  await requireSuccess(follower.api.POST('/follows', { body: { followeeId: author.id } }));
  await pushBenchPressHistory(author);
  const authorPage = await openDevice(author);
  await openGraphSharing(authorPage);
  await authorPage.context().setOffline(true);

  await tapButton(authorPage, 'Post to Feed');
  await tapButton(authorPage, 'Post');
  await expect(authorPage.getByText('Your post will go out')).toBeVisible();
  await authorPage.context().setOffline(false);

  await expect
    .poll(() => requireSuccess(follower.api.GET('/feed')))
    .toMatchObject({ posts: [{ imageUrl: expect.any(String) }] });
  const followerPage = await openDevice(follower);
  const image = followerPage.getByAltText(`Progress graph by ${author.displayName}`);
  await expect(image).toBeVisible();
  await expect.poll(() => getImageWidth(image)).toBe(1080);
});

for (const { width, deviceScaleFactor } of [
  { width: 320, deviceScaleFactor: 2 },
  { width: 430, deviceScaleFactor: 3 },
]) {
  test(`the share sheet gets a 1080 × 1080 image from a phone ${width} pt wide`, async ({
    createUser,
    openDevice,
  }) => {
    const user = await createUser();
    await pushBenchPressHistory(user);
    const page = await openDevice(user, { viewport: { width, height: 700 }, deviceScaleFactor });
    await openGraphSharing(page);

    const png = await captureSharedContent(page.getByRole('button', { name: 'Share image' }));

    expect(readPngSize(png)).toEqual({ width: 1080, height: 1080 });
  });
}
