import type { Page } from '@playwright/test';

import { fillField, performActions, scrollDown, waitForText } from '../support/actions';
import { openRoute } from '../support/navigation';
import type { RecordIds, Scenario } from '../support/scenario';

const EXERCISE_MENU = /Press.* options$/;

const pagesWithSession = new WeakSet<Page>();

/** Starts the lifter's workout, unless an earlier scenario has. */
async function startSession(page: Page, { workoutId }: RecordIds): Promise<void> {
  if (pagesWithSession.has(page)) return;
  pagesWithSession.add(page);
  await openRoute(page, 'WorkoutDetail', { workoutId });
  await performActions(page, ['Start', waitForText('Finish')]);
}

function completeNextSet(page: Page): Promise<void> {
  return page.getByRole('checkbox', { checked: false }).first().tap();
}

const LOGGER = { route: 'SessionLogger', prepareApp: startSession } as const;

export const SESSIONS_SCENARIOS: Scenario[] = [
  {
    route: 'SessionSummary',
    states: ['loaded', 'long', 'unsynced'],
    getParams: ({ sessionId }) => ({ sessionId }),
  },
  {
    route: 'SessionEditor',
    states: ['loaded', 'long'],
    getParams: ({ sessionId }) => ({ sessionId }),
  },
  {
    route: 'Library',
    variant: 'new-session',
    states: ['empty'],
    actions: [/^Start.* empty/, waitForText('Finish')],
  },
  {
    ...LOGGER,
    states: ['loaded'],
    actions: [
      completeNextSet,
      completeNextSet,
      fillField('Bench Press set 2 weight', '100'),
      completeNextSet,
    ],
  },
  { ...LOGGER, states: ['long'], actions: [completeNextSet] },
  { ...LOGGER, variant: 'sets', states: ['long'], actions: [scrollDown(420)] },
  { ...LOGGER, variant: 'exercise-menu', states: ['loaded', 'long'], actions: [EXERCISE_MENU] },
  { ...LOGGER, variant: 'set-options', states: ['loaded', 'long'], actions: [/set 1 options$/] },
  {
    ...LOGGER,
    variant: 'plates',
    states: ['loaded', 'long'],
    actions: [EXERCISE_MENU, 'Plate calculator'],
  },
  { ...LOGGER, variant: 'rest', states: ['loaded'], actions: [EXERCISE_MENU, 'Rest timer'] },
  { ...LOGGER, variant: 'note', states: ['loaded'], actions: [EXERCISE_MENU, 'Add note'] },
  {
    ...LOGGER,
    variant: 'reorder',
    states: ['loaded', 'long'],
    actions: [EXERCISE_MENU, 'Reorder exercises'],
  },
  { ...LOGGER, variant: 'details', states: ['loaded'], actions: ['Title and note'] },
  { ...LOGGER, variant: 'discard', states: ['loaded'], actions: ['Discard session'] },
  { route: 'Library', variant: 'minimized', states: ['loaded', 'long'], prepareApp: startSession },
];
