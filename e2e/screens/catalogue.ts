import { EXERCISES_SCENARIOS } from './scenarios/exercises';
import { EXPLORE_SCENARIOS } from './scenarios/explore';
import { FEED_SCENARIOS } from './scenarios/feed';
import { IMPORT_SCENARIOS } from './scenarios/import';
import { PROFILE_SCENARIOS } from './scenarios/profile';
import { PROGRESS_SCENARIOS } from './scenarios/progress';
import { SAFETY_SCENARIOS } from './scenarios/safety';
import { SESSIONS_SCENARIOS } from './scenarios/sessions';
import { SETTINGS_SCENARIOS } from './scenarios/settings';
import { TIMELINE_SCENARIOS } from './scenarios/timeline';
import { TRAINER_SCENARIOS } from './scenarios/trainer';
import { WORKOUTS_SCENARIOS } from './scenarios/workouts';
import type { Scenario } from './support/scenario';

/** Each key names a subdirectory of the output. */
export const SCENARIOS_BY_FEATURE: Record<string, Scenario[]> = {
  feed: FEED_SCENARIOS,
  explore: EXPLORE_SCENARIOS,
  workouts: WORKOUTS_SCENARIOS,
  exercises: EXERCISES_SCENARIOS,
  progress: PROGRESS_SCENARIOS,
  profile: PROFILE_SCENARIOS,
  timeline: TIMELINE_SCENARIOS,
  safety: SAFETY_SCENARIOS,
  trainer: TRAINER_SCENARIOS,
  settings: SETTINGS_SCENARIOS,
  import: IMPORT_SCENARIOS,
  // Last, because an active session adds a bar to every tab.
  sessions: SESSIONS_SCENARIOS,
};
