import { screen } from '@testing-library/react-native';

import type { ExerciseSummary } from '../../../api/generated';
import { selectCustomExercises } from '../../../sync/selectors';
import { buildServerPost } from '../../../testing/postBuilders';
import {
  buildExercise,
  buildSessionExercise,
  buildSetLog,
  getCatalogueId,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildSingleSetRecord, createFixedDateServices } from '../../../testing/sessionHistory';
import { selectActiveDraft } from '../../sessions/activeSessionSlice';
import { pressButton } from '../../workouts/__tests__/helpers';

const MATCHING_EXERCISE = buildExercise({ name: 'bench-press' });
const UNMATCHED_EXERCISE = buildExercise({ name: 'Pin Press Off Blocks' });

async function renderComparison(exercise: ExerciseSummary) {
  const post = buildServerPost();
  const sets = [buildSetLog({ weightKg: 100, reps: 5 }), buildSetLog({ weightKg: 125, reps: 1 })];
  const services = createFixedDateServices();
  services.api.setRoute('get', '/posts/{id}', () => ({
    post,
    exercises: [exercise],
    sessionExercises: [buildSessionExercise({ exerciseId: exercise.id, sets })],
    personalBests: [],
  }));
  const records = [
    buildSingleSetRecord('2026-12-20', { weightKg: 80, reps: 1 }),
    buildSingleSetRecord('2027-01-04', { weightKg: 60, reps: 5 }),
  ];
  return renderScreen('PostComparison', { postId: post.id }, { services, records });
}

test('shows the viewer’s best and last session beside an exercise that matches by name', async () => {
  await renderComparison(MATCHING_EXERCISE);

  expect(await screen.findByText('80 kg')).toBeOnTheScreen();
  expect(screen.getByText('Last: 60 kg × 5')).toBeOnTheScreen();
});

test('shows "No history" beside an unmatched exercise', async () => {
  await renderComparison(UNMATCHED_EXERCISE);

  expect(await screen.findByText('No history')).toBeOnTheScreen();
});

test('a row opens the graph of the viewer’s exercise', async () => {
  await renderComparison(MATCHING_EXERCISE);

  await pressButton(/You: 80 kg/);

  expect(screen.getByRole('heading', { name: 'Bench Press' })).toBeOnTheScreen();
});

describe('Start with my numbers', () => {
  test('starts the viewer’s matching exercise with scaled weights', async () => {
    const { store } = await renderComparison(MATCHING_EXERCISE);

    await pressButton('Start with my numbers');

    expect(selectActiveDraft(store.getState())?.exercises).toMatchObject([
      {
        exerciseId: getCatalogueId('Bench Press'),
        sets: [
          { weightKg: 62.5, done: false },
          { weightKg: 80, done: false },
        ],
      },
    ]);
  });

  test('copies an unmatched exercise', async () => {
    const { store } = await renderComparison(UNMATCHED_EXERCISE);

    await pressButton('Start with my numbers');

    const exerciseId = selectActiveDraft(store.getState())?.exercises[0]?.exerciseId;
    expect(exerciseId).not.toBe(UNMATCHED_EXERCISE.id);
    expect(selectCustomExercises(store.getState())).toMatchObject([
      { id: exerciseId, name: 'Pin Press Off Blocks' },
    ]);
  });
});
