import { requireSuccess, signInUser } from '../stack/apiUser';
import type { StackSettings } from '../stack/settings';
import { generateSessions } from './sessions';
import type { DemoLifter, DemoUser } from './types';
import { generateWorkouts } from './workouts';

/** Signs in `lifter` and generates their training, without storing it. */
export async function createDemoUser(
  settings: StackSettings,
  lifter: DemoLifter,
  now: Date,
): Promise<DemoUser> {
  const user = await signInUser(settings, lifter.loginName);
  const catalogue = await requireSuccess(user.api.GET('/exercises'));
  const exercisesById = new Map(
    catalogue.exercises.map((exercise) => [
      exercise.id,
      { ...exercise, isCustom: false, mediaIds: [] },
    ]),
  );
  const workouts = generateWorkouts(lifter, user.id, exercisesById, now);
  const sessions = generateSessions(lifter, workouts, exercisesById, now);
  return { ...user, lifter, workouts, sessions };
}
