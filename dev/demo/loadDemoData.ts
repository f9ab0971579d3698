import type { StackSettings } from '../stack/settings';
import { createDemoUser } from './demoUser';
import { DEMO_LIFTERS } from './lifters';
import { markStepCompleted, readLoadState, runWithLoadLock } from './loadState';
import { loadAvatars } from './steps/avatars';
import { loadCustomExercise } from './steps/customExercise';
import { loadFollows } from './steps/follows';
import { loadGraphPosts } from './steps/graphPosts';
import { loadPosts } from './steps/posts';
import { loadReactions } from './steps/reactions';
import { loadSaves } from './steps/saves';
import { loadTimelines } from './steps/timelines';
import { loadTrainer } from './steps/trainer';
import { loadTraining } from './steps/training';
import type { DemoUser } from './types';

type DemoStep = (users: DemoUser[], now: Date, settings: StackSettings) => Promise<void>;

/** The steps, in order. Each must be idempotent, because an interrupted step runs again. */
const STEPS: Record<string, DemoStep> = {
  training: loadTraining,
  avatars: loadAvatars,
  customExercise: loadCustomExercise,
  follows: loadFollows,
  posts: loadPosts,
  graphPosts: loadGraphPosts,
  timelines: loadTimelines,
  reactions: loadReactions,
  saves: loadSaves,
  trainer: loadTrainer,
};

/** Runs, through the API, each step that has not yet completed on this database. */
export function loadDemoData(settings: StackSettings): Promise<void> {
  return runWithLoadLock(settings.databaseUrl, () => runPendingSteps(settings));
}

async function runPendingSteps(settings: StackSettings): Promise<void> {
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
    await loadStep(users, startedAt, settings);
    await markStepCompleted(settings.databaseUrl, name);
  }
}
