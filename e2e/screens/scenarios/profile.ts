import { randomUUID } from 'node:crypto';

import type { Scenario } from '../support/scenario';

export const PROFILE_SCENARIOS: Scenario[] = [
  {
    route: 'Profile',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline', 'unsynced'],
  },
  { route: 'Profile', variant: 'workouts', states: ['loaded', 'empty'], actions: ['Workouts'] },
  { route: 'Profile', variant: 'trainer', role: 'trainer', states: ['loaded', 'long'] },
  {
    route: 'Profile',
    variant: 'delete-post',
    states: ['long'],
    actions: ['Post options', 'Delete post'],
  },
  {
    route: 'UserProfile',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
    getParams: (ids) => ({ userId: ids.otherUserId }),
  },
  {
    route: 'UserProfile',
    variant: 'missing',
    states: ['empty'],
    getParams: () => ({ userId: randomUUID() }),
  },
  { route: 'EditProfile', states: ['loaded', 'long', 'offline'] },
  {
    route: 'FollowList',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
    getParams: ({ userId }) => ({ userId, kind: 'followers' }),
  },
  { route: 'FollowRequests', states: ['long', 'empty', 'loading', 'error'] },
];
