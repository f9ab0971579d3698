import { randomUUID } from 'node:crypto';

import { createSeededId } from '../../../dev/demo/seeds';
import { scrollDown } from '../support/actions';
import type { RecordIds, Scenario } from '../support/scenario';

function getSessionPost({ otherSessionPostId }: RecordIds): { postId: string } {
  return { postId: otherSessionPostId };
}

export const FEED_SCENARIOS: Scenario[] = [
  { route: 'Feed', states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline', 'unsynced'] },
  { route: 'Feed', variant: 'scrolled', states: ['loaded', 'long'], actions: [scrollDown(650)] },
  { route: 'Feed', variant: 'post-menu', states: ['loaded'], actions: ['Post options'] },
  {
    route: 'PostDetail',
    variant: 'timeline',
    states: ['loaded', 'long'],
    getParams: () => ({
      postId: createSeededId('dario', 'post', createSeededId('dario', 'timeline', 0)),
    }),
  },
  {
    route: 'PostDetail',
    variant: 'session',
    states: ['loaded', 'long', 'loading', 'error', 'offline'],
    getParams: getSessionPost,
  },
  {
    route: 'PostDetail',
    variant: 'workout',
    states: ['loaded', 'long'],
    getParams: (ids) => ({ postId: ids.otherWorkoutPostId }),
  },
  {
    route: 'PostDetail',
    variant: 'missing',
    states: ['empty'],
    getParams: () => ({ postId: randomUUID() }),
  },
  {
    route: 'PostComments',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
    getParams: getSessionPost,
  },
  {
    route: 'PostLikes',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
    getParams: getSessionPost,
  },
  {
    route: 'PostComparison',
    states: ['loaded', 'long', 'empty', 'loading', 'error'],
    getParams: getSessionPost,
  },
  {
    route: 'ShareWorkout',
    states: ['loaded', 'long', 'empty', 'offline'],
    getParams: ({ workoutId }) => ({ workoutId }),
  },
  {
    route: 'ShareSession',
    states: ['loaded', 'long'],
    getParams: ({ sessionId }) => ({ sessionId }),
  },
  { route: 'Activity', states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'] },
  { route: 'InvalidLink', states: ['empty'] },
];
