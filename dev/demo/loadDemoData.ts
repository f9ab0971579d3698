import { requireSuccess, signInUser } from '../stack/apiUser';
import type { StackSettings } from '../stack/settings';
import { DEMO_LIFTERS } from './lifters';
import { markStepCompleted, readLoadState } from './loadState';
import { generateSessions } from './sessions';
import { loadAvatars } from './steps/avatars';
import { loadCustomExercise } from './steps/customExercise';
import { loadFollows } from './steps/follows';
import { loadGraphPosts } from './steps/graphPosts';
import { loadPosts } from './steps/posts';
import { loadReactions } from './steps/reactions';
import { loadSaves } from './steps/saves';
import { loadTimelines } from './steps/timelines';
import { loadTraining } from './steps/training';
import type { DemoLifter, DemoUser } from './types';
import { generateWorkouts } from './workouts';

/** The steps, in order. Each must be idempotent, because an interrupted step runs again. */
const STEPS: Record<string, (users: DemoUser[], now: Date) => Promise<void>> = {
  training: loadTraining,
  avatars: loadAvatars,
  customExercise: loadCustomExercise,
  follows: loadFollows,
  posts: loadPosts,
  graphPosts: loadGraphPosts,
  timelines: loadTimelines,
  reactions: loadReactions,
  saves: loadSaves,
};

/** Runs, through the API, each step that has not yet completed on this database. */
export async function loadDemoData(settings: StackSettings): Promise<void> {
  const { startedAt, completedStepNames } = await readLoadState(settings.databaseUrl);
  const pendingSteps = Object.entries(STEPS).filter(([name]) => !completedStepNames.includes(name));
  if (pendingSteps.length === 0) {
    return;
  }
  const users = await Promise.all(
    DEMO_LIFTERS.map((lifter) => createDemoUser(settings, lifter, startedAt)),
  );
  for (const [name, loadStep] of pendingSteps) {
    console.log(`Loading demo data: ${name}`);
    await loadStep(users, startedAt);
    await markStepCompleted(settings.databaseUrl, name);
  }
}

async function createDemoUser(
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
