import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createSeededId } from '../../../dev/demo/seeds';
import { chooseFiles } from '../../support/media';
import { fillField, waitForText } from '../support/actions';
import type { Action, Scenario } from '../support/scenario';

const PICKER_PARAMS = { requestId: 'screenshot', maxCount: 40 };
const SQUAT_MEDIA_IDS = ['bottom', 'halfway', 'top'].map((phase) =>
  createSeededId('maya', 'squat', phase),
);

const ADD_VIDEO_ACTIONS: Action[] = [
  fillField('Name', 'Garage Squat'),
  'Add photos or a video',
  (page) => chooseFiles(page, 'Choose a video', 'e2e/fixtures/video-3s.mp4'),
  (page) => page.getByRole('button', { name: 'View video' }).waitFor(),
];

const PLAY_VIDEO_ACTIONS: Action[] = [
  ...ADD_VIDEO_ACTIONS,
  'View video',
  (page) =>
    page.waitForFunction(() =>
      [...document.querySelectorAll('video')].some(({ currentTime }) => currentTime > 0),
    ),
];

/** Replaces the source of the playing video with one that the browser cannot decode. */
function failPlayback(page: Page): Promise<void> {
  return page
    .locator('video')
    .last()
    .evaluate((video) => video.setAttribute('src', 'data:video/mp4,0'));
}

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
    route: 'ExerciseEditor',
    variant: 'video',
    states: ['empty'],
    getParams: getNewExercise,
    actions: ADD_VIDEO_ACTIONS,
  },
  {
    route: 'ExerciseEditor',
    variant: 'video-player',
    states: ['empty'],
    getParams: getNewExercise,
    actions: PLAY_VIDEO_ACTIONS,
  },
  {
    route: 'ExerciseEditor',
    variant: 'video-player-failed',
    states: ['long'],
    getParams: getNewExercise,
    actions: [...PLAY_VIDEO_ACTIONS, failPlayback, waitForText('Can’t play this video')],
  },
  {
    route: 'MediaViewer',
    states: ['loaded', 'loading', 'error'],
    getParams: () => ({ title: 'Anderson Squat', mediaIds: SQUAT_MEDIA_IDS }),
  },
];
