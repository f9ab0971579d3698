import { fillField, waitForText } from '../support/actions';
import type { Scenario } from '../support/scenario';

const SEARCH_LABEL = 'Search workouts and people';

export const EXPLORE_SCENARIOS: Scenario[] = [
  { route: 'Explore', states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'] },
  {
    route: 'Explore',
    variant: 'results',
    states: ['loaded'],
    actions: [fillField(SEARCH_LABEL, 'squat'), waitForText(/^People$/)],
  },
  {
    route: 'Explore',
    variant: 'no-results',
    states: ['empty'],
    actions: [fillField(SEARCH_LABEL, 'zumba'), waitForText('Browse workouts')],
  },
  {
    route: 'PeopleSearch',
    states: ['loaded', 'long', 'loading', 'error'],
    getParams: () => ({ text: 'ma' }),
  },
  { route: 'PeopleSearch', states: ['empty'], getParams: () => ({ text: 'zumba' }) },
];
