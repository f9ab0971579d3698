import { requireSuccess } from '../../stack/apiUser';
import type { DemoUser } from '../types';

export function listFollowees(user: DemoUser, users: DemoUser[]): DemoUser[] {
  return users.filter(({ loginName }) => user.lifter.followeeLoginNames.includes(loginName));
}

export async function loadFollows(users: DemoUser[]): Promise<void> {
  for (const user of users) {
    await followUsers(user, listFollowees(user, users));
  }
}

export async function followUsers(follower: DemoUser, followees: DemoUser[]): Promise<void> {
  for (const { id } of followees) {
    await requireSuccess(follower.api.POST('/follows', { body: { followeeId: id } }));
  }
}
