import { scrollDown } from '../support/actions';
import type { RecordIds, Scenario } from '../support/scenario';

function getEntry({ entryId }: RecordIds): { entryId: string } {
  return { entryId };
}

export const TIMELINE_SCENARIOS: Scenario[] = [
  {
    route: 'Profile',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'unsynced'],
    actions: ['Timeline'],
  },
  {
    route: 'Profile',
    variant: 'entries',
    states: ['loaded', 'long'],
    actions: ['Timeline', scrollDown(600)],
  },
  {
    route: 'Profile',
    variant: 'entry-menu',
    states: ['loaded'],
    actions: ['Timeline', /^Options for/],
  },
  {
    route: 'Profile',
    variant: 'delete-entry',
    states: ['loaded'],
    actions: ['Timeline', /^Options for/, 'Delete entry'],
  },
  { route: 'BodyEntryEditor', states: ['empty'], getParams: () => ({}) },
  { route: 'BodyEntryEditor', states: ['loaded', 'long'], getParams: getEntry },
  { route: 'PhotoComparison', states: ['loaded', 'empty'], getParams: () => ({}) },
  { route: 'ShareBodyEntry', states: ['loaded', 'long'], getParams: getEntry },
];
