import type { Session, Visibility, WeightUnit, Workout } from '../../src/api/generated';
import type { ApiUser } from '../stack/apiUser';

export interface ItemTemplate {
  /** The name of a catalogue exercise. */
  name: string;
  sets: number;
  reps?: number;
  durationSec?: number;
  /** The current working weight of a lifter whose `strengthRatio` is 1. */
  weightKg?: number;
  note?: string;
  supersetGroup?: number;
}

export interface WorkoutTemplate {
  /** ISO weekday: 1 is Monday. */
  weekday: number;
  title: string;
  description?: string;
  /** Public if omitted. */
  visibility?: Visibility;
  items: ItemTemplate[];
}

export interface DemoLifter {
  loginName: string;
  profile: { handle: string; displayName: string; gym?: string; unit: WeightUnit };
  /** Multiplies every weight of the templates. */
  strengthRatio: number;
  historyWeekCount: number;
  trainingHour: number;
  workouts: WorkoutTemplate[];
  /** One for each of the latest sessions that the lifter posts, newest first. */
  sessionCaptions: (string | null)[];
  followeeLoginNames: string[];
}

/** A signed-in lifter with the generated training. `sessions` is in chronological order. */
export interface DemoUser extends ApiUser {
  lifter: DemoLifter;
  workouts: Workout[];
  sessions: Session[];
}
