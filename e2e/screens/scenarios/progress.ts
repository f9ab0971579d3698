import { createSeededId } from '../../../dev/demo/seeds';
import { getCatalogueId } from '../../../src/testing/recordBuilders';
import { scrollDown } from '../support/actions';
import type { RecordIds, Scenario } from '../support/scenario';

function getSession({ sessionId }: RecordIds): { sessionId: string } {
  return { sessionId };
}

export const PROGRESS_SCENARIOS: Scenario[] = [
  { route: 'Progress', states: ['loaded', 'long', 'empty', 'loading', 'error'] },
  {
    route: 'Progress',
    variant: 'picker',
    states: ['loaded', 'long'],
    actions: [/change exercise$/],
  },
  {
    route: 'Progress',
    variant: 'history',
    states: ['loaded', 'long', 'empty', 'loading'],
    actions: ['History'],
  },
  {
    route: 'Progress',
    variant: 'history-scrolled',
    states: ['loaded', 'long', 'unsynced'],
    actions: ['History', scrollDown(550)],
  },
  {
    route: 'Progress',
    variant: 'weekly-volume',
    states: ['loaded', 'long'],
    actions: ['History', /^Weekly volume/],
  },
  {
    route: 'ExerciseProgress',
    states: ['loaded', 'long', 'empty', 'loading'],
    getParams: ({ exerciseId }) => ({ exerciseId }),
  },
  {
    route: 'SessionDetail',
    states: ['loaded', 'long', 'empty', 'loading', 'unsynced'],
    getParams: getSession,
  },
  {
    route: 'SessionDetail',
    variant: 'scrolled',
    states: ['loaded'],
    getParams: getSession,
    actions: [scrollDown(700)],
  },
  {
    route: 'SessionDetail',
    variant: 'delete',
    states: ['long'],
    getParams: getSession,
    actions: ['Delete session'],
  },
  {
    route: 'ShareGraph',
    states: ['loaded', 'long', 'empty'],
    getParams: ({ exerciseId }) => ({ exerciseId, range: null }),
  },
  {
    route: 'PostGraph',
    states: ['loaded'],
    getParams: () => {
      const exerciseId = getCatalogueId('Back Squat');
      const graph = {
        metric: 'estimated_max',
        range: 'all_time',
        latestValue: 130,
        gain: 18,
      } as const;
      return { exerciseId, mediaId: createSeededId('maya', 'graph', exerciseId), graph };
    },
  },
];
