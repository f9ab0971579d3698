import type { Page } from '@playwright/test';

import { pushRecords, requireSuccess } from '../../dev/stack/apiUser';
import type { Session } from '../../src/api/generated';
import { buildPost, buildSession } from '../../src/testing/recordBuilders';
import type { TestUser } from './fixtures';

/** Puts a session post titled "Heavy Push" in the Feed of `follower`, and returns its id. */
export async function postSessionForFollower(
  author: TestUser,
  follower: TestUser,
  session: Session = buildSession(),
): Promise<string> {
  const post = buildPost({ type: 'session', refId: session.id, title: 'Heavy Push' });
  await pushRecords(author, [
    { kind: 'session', data: session },
    { kind: 'post', data: post },
  ]);
  await requireSuccess(follower.api.POST('/follows', { body: { followeeId: author.id } }));
  return post.id;
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).tap();
}
