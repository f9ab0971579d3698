import { requireSuccess } from '../../stack/apiUser';
import type { DemoUser } from '../types';
import { listFollowees } from './follows';

const SAVE_COUNT_PER_USER = 2;

/** Each user saves the first workout of some followees. */
export async function loadSaves(users: DemoUser[]): Promise<void> {
  for (const user of users) {
    const workouts = listFollowees(user, users).flatMap((followee) =>
      followee.workouts.slice(0, 1),
    );
    for (const { id } of workouts.slice(0, SAVE_COUNT_PER_USER)) {
      await requireSuccess(user.api.POST('/workouts/{id}/save', { params: { path: { id } } }));
    }
  }
}
