import { randomUUID } from 'node:crypto';

import { fillField, scrollDown, waitForText } from '../support/actions';
import { openRoute } from '../support/navigation';
import type { RecordIds, Scenario } from '../support/scenario';

function getOwnWorkout({ workoutId }: RecordIds): { workoutId: string } {
  return { workoutId };
}

export const WORKOUTS_SCENARIOS: Scenario[] = [
  {
    route: 'Library',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline', 'unsynced'],
  },
  { route: 'WorkoutDetail', states: ['loaded', 'long', 'unsynced'], getParams: getOwnWorkout },
  {
    route: 'WorkoutDetail',
    variant: 'scrolled',
    states: ['long'],
    getParams: ({ workoutId }) => ({ workoutId, isComparing: true }),
    actions: [scrollDown(650)],
  },
  {
    route: 'WorkoutDetail',
    variant: 'menu',
    states: ['long'],
    getParams: getOwnWorkout,
    actions: ['More options'],
  },
  {
    route: 'WorkoutDetail',
    variant: 'delete',
    states: ['loaded'],
    getParams: getOwnWorkout,
    actions: ['More options', 'Delete'],
  },
  {
    route: 'WorkoutDetail',
    variant: 'shared',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
    getParams: (ids) => ({ workoutId: ids.otherWorkoutId, isComparing: true }),
  },
  {
    route: 'WorkoutDetail',
    variant: 'missing',
    states: ['empty'],
    getParams: () => ({ workoutId: randomUUID() }),
  },
  { route: 'WorkoutBuilder', states: ['empty'], getParams: () => ({}) },
  {
    route: 'WorkoutBuilder',
    variant: 'invalid',
    states: ['empty'],
    getParams: () => ({}),
    actions: ['Save'],
  },
  { route: 'WorkoutBuilder', states: ['loaded', 'long'], getParams: getOwnWorkout },
  {
    route: 'WorkoutBuilder',
    variant: 'targets',
    states: ['loaded', 'long'],
    getParams: getOwnWorkout,
    actions: [/^Sets for/],
  },
  {
    route: 'WorkoutBuilder',
    variant: 'scrolled',
    states: ['long'],
    getParams: getOwnWorkout,
    actions: [scrollDown(520)],
  },
  {
    route: 'WorkoutBuilder',
    variant: 'discard',
    states: ['empty'],
    getParams: () => ({}),
    actions: [
      fillField('Title', 'Leg Day'),
      (page) => openRoute(page, 'Library'),
      waitForText('Discard changes?'),
    ],
  },
];
