import type { Page } from '@playwright/test';

import type { RootRoutes, TabRoutes } from '../../../src/navigation/types';

type Routes = Omit<RootRoutes, 'Tabs'> & TabRoutes;

export type RouteName = keyof Routes;

/** `long` also enlarges text to 130%. `unsynced` has pending, failed and conflicting records. */
export const STATE_NAMES = [
  'loaded',
  'long',
  'empty',
  'loading',
  'error',
  'offline',
  'unsynced',
] as const;

export type StateName = (typeof STATE_NAMES)[number];

export const USER_ROLES = ['lifter', 'trainer'] as const;

export type UserRole = (typeof USER_ROLES)[number];

/** The ids from which scenarios build route parameters. `other…` belongs to a followed user. */
export interface RecordIds {
  userId: string;
  workoutId: string;
  sessionId: string;
  exerciseId: string;
  entryId: string;
  otherUserId: string;
  otherWorkoutId: string;
  otherSessionPostId: string;
  otherWorkoutPostId: string;
  clientId: string;
  /** A client without sessions or assigned workouts. */
  newClientId: string;
  clientSessionId: string;
  clientWorkoutId: string;
  inviteCode: string;
}

/** The accessible name of a button, tab, checkbox or switch to tap, or any other interaction. */
export type Action = string | RegExp | ((page: Page) => Promise<unknown>);

interface RouteScenario<Route extends RouteName> {
  route: Route;
  /** Distinguishes the scenarios of one route in file names. */
  variant?: string;
  states: StateName[];
  /** Defaults to `lifter`. */
  role?: UserRole;
  getParams?: (ids: RecordIds) => Routes[Route];
  /** Runs before the route opens. */
  prepareApp?: (page: Page, ids: RecordIds) => Promise<void>;
  /** Run in order after the route has opened. */
  actions?: Action[];
}

export type Scenario = { [Route in RouteName]: RouteScenario<Route> }[RouteName];
