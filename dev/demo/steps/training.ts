import { pushRecords, updateAccount } from '../../stack/apiUser';
import type { DemoUser } from '../types';

export async function loadTraining(users: DemoUser[]): Promise<void> {
  for (const user of users) {
    await updateAccount(user, user.lifter.profile);
    await pushRecords(user, [
      ...user.workouts.map((data) => ({ kind: 'workout' as const, data })),
      ...user.sessions.map((data) => ({ kind: 'session' as const, data })),
    ]);
  }
}
