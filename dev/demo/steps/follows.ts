import { requireSuccess } from '../../stack/apiUser';
import type { DemoUser } from '../types';

export function listFollowees(user: DemoUser, users: DemoUser[]): DemoUser[] {
  return users.filter(({ loginName }) => user.lifter.followeeLoginNames.includes(loginName));
}

export async function loadFollows(users: DemoUser[]): Promise<void> {
  for (const user of users) {
    for (const followee of listFollowees(user, users)) {
      await requireSuccess(user.api.POST('/follows', { body: { followeeId: followee.id } }));
    }
  }
}
