import { randomUUID } from 'node:crypto';

import { createSeededId } from '../../../dev/demo/seeds';
import { fillField, waitForText } from '../support/actions';
import type { Scenario } from '../support/scenario';

const PICKER_PARAMS = { requestId: 'screenshot', maxCount: 40 };
const SQUAT_MEDIA_IDS = ['bottom', 'halfway', 'top'].map((phase) =>
  createSeededId('maya', 'squat', phase),
);

function getNewExercise(): { exerciseId: string } {
  return { exerciseId: randomUUID() };
}

export const EXERCISES_SCENARIOS: Scenario[] = [
  {
    route: 'ExercisePicker',
    states: ['loaded', 'long'],
    getParams: () => PICKER_PARAMS,
    actions: [(page) => page.getByRole('checkbox').first().tap()],
  },
  {
    route: 'ExercisePicker',
    states: ['empty'],
    getParams: () => PICKER_PARAMS,
    actions: [fillField('Search exercises', 'zumba'), waitForText('No exercises found')],
  },
  { route: 'CustomExercises', states: ['loaded', 'long', 'empty', 'loading'] },
  { route: 'ExerciseEditor', states: ['empty'], getParams: getNewExercise },
  { route: 'ExerciseEditor', states: ['long'], getParams: ({ exerciseId }) => ({ exerciseId }) },
  {
    route: 'ExerciseEditor',
    variant: 'invalid',
    states: ['empty'],
    getParams: getNewExercise,
    actions: ['Save'],
  },
  {
    route: 'ExerciseEditor',
    variant: 'muscles',
    states: ['empty', 'long'],
    getParams: getNewExercise,
    actions: [/^Muscle group/],
  },
  {
    route: 'ExerciseEditor',
    variant: 'media-menu',
    states: ['empty'],
    getParams: getNewExercise,
    actions: ['Add photos or a video'],
  },
  {
    route: 'MediaViewer',
    states: ['loaded', 'loading', 'error'],
    getParams: () => ({ title: 'Anderson Squat', mediaIds: SQUAT_MEDIA_IDS }),
  },
];
