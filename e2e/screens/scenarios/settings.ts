import { scrollDown } from '../support/actions';
import type { Scenario } from '../support/scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  { route: 'Settings', states: ['loaded', 'long', 'offline'] },
  {
    route: 'Settings',
    variant: 'scrolled',
    states: ['long', 'unsynced'],
    actions: [scrollDown(600)],
  },
  { route: 'Settings', variant: 'rest-timer', states: ['loaded'], actions: [/^Rest timer/] },
  { route: 'Settings', variant: 'sign-out', states: ['unsynced'], actions: [/^Sign out/] },
  { route: 'SyncStatus', states: ['empty', 'offline', 'unsynced'] },
  { route: 'SyncStatus', variant: 'scrolled', states: ['unsynced'], actions: [scrollDown(480)] },
  { route: 'Export', states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'] },
  { route: 'DeleteAccount', states: ['loaded', 'long', 'offline'] },
  {
    route: 'DeleteAccount',
    variant: 'confirmation',
    states: ['long'],
    actions: ['Delete my account'],
  },
];
