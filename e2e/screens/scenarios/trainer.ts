import { waitForText } from '../support/actions';
import type { RecordIds, Scenario } from '../support/scenario';

function getClient({ clientId }: RecordIds): { clientId: string } {
  return { clientId };
}

export const TRAINER_SCENARIOS: Scenario[] = [
  { route: 'TrainerHub', variant: 'introduction', states: ['empty', 'long'] },
  { route: 'TrainerMode', states: ['empty'] },
  { route: 'JoinTrainer', states: ['empty', 'offline'] },
  {
    route: 'JoinTrainer',
    variant: 'consent',
    states: ['empty'],
    getParams: (ids) => ({ code: ids.inviteCode }),
  },
  { route: 'OwnTrainer', states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'] },
  {
    route: 'TrainerHub',
    role: 'trainer',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
  },
  {
    route: 'TrainerHub',
    variant: 'invite',
    role: 'trainer',
    states: ['long'],
    actions: ['Invite client', waitForText('Share invite')],
  },
  { route: 'TrainerMode', role: 'trainer', states: ['loaded', 'long', 'offline'] },
  {
    route: 'ClientDetail',
    role: 'trainer',
    states: ['loaded', 'long', 'loading', 'error', 'offline'],
    getParams: getClient,
  },
  {
    route: 'ClientDetail',
    variant: 'unlinked',
    role: 'trainer',
    states: ['empty'],
    getParams: getClient,
  },
  ...['Plan', 'History', 'Graphs', 'Weight'].map((section): Scenario => ({
    route: 'ClientDetail',
    variant: `new-client-${section.toLowerCase()}`,
    role: 'trainer',
    states: ['loaded'],
    getParams: (ids) => ({ clientId: ids.newClientId }),
    actions: [section],
  })),
  {
    route: 'ClientDetail',
    variant: 'history',
    role: 'trainer',
    states: ['loaded'],
    getParams: getClient,
    actions: ['History'],
  },
  {
    route: 'ClientDetail',
    variant: 'graphs',
    role: 'trainer',
    states: ['loaded'],
    getParams: getClient,
    actions: ['Graphs'],
  },
  {
    route: 'ClientDetail',
    variant: 'weight',
    role: 'trainer',
    states: ['loaded', 'long'],
    getParams: getClient,
    actions: ['Weight'],
  },
  {
    route: 'ClientDetail',
    variant: 'end-link',
    role: 'trainer',
    states: ['long'],
    getParams: getClient,
    actions: ['Client options', 'End link'],
  },
  {
    route: 'ClientSession',
    role: 'trainer',
    states: ['loaded', 'long', 'loading', 'error', 'offline'],
    getParams: (ids) => ({ clientId: ids.clientId, sessionId: ids.clientSessionId }),
  },
  {
    route: 'AssignWorkout',
    role: 'trainer',
    states: ['loaded', 'long', 'empty', 'loading', 'error', 'offline'],
    getParams: getClient,
  },
  {
    route: 'AssignWorkout',
    variant: 'workouts',
    role: 'trainer',
    states: ['loaded', 'empty'],
    getParams: getClient,
    actions: ['Choose a workout'],
  },
  { route: 'AssignmentBuilder', role: 'trainer', states: ['empty'] },
  {
    route: 'AssignmentEditor',
    role: 'trainer',
    states: ['loaded', 'long', 'loading', 'error'],
    getParams: (ids) => ({ clientId: ids.clientId, workoutId: ids.clientWorkoutId }),
  },
];
