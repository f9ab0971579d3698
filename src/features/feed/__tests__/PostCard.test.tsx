import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import type { FeedPost } from '../../../api/generated';
import { selectUnsentRecords } from '../../../sync/selectors';
import {
  buildServerPost,
  buildSessionPostContent,
  buildWorkoutPostContent,
} from '../../../testing/postBuilders';
import { buildUserProfile } from '../../../testing/profileBuilders';
import { buildWorkout } from '../../../testing/recordBuilders';
import { createFeedServices, renderFeed, renderOwnWorkoutPost } from './renderFeed';

const GRAPH_CONTENT = {
  type: 'graph',
  exerciseName: 'Back Squat',
  graph: { metric: 'estimated_max', range: 'one_year', latestValue: 168, gain: 26 },
} as const;

async function renderCard(overrides: Partial<FeedPost> = {}) {
  const { services } = await renderFeed(createFeedServices([buildServerPost(overrides)]));
  await screen.findByText('Nadia Okafor');
  return services;
}

describe('content', () => {
  test('a session post shows the best set of an exercise', async () => {
    await renderCard();

    expect(screen.getByText('4 sets · 85 kg × 5')).toBeOnTheScreen();
  });

  test('a session post counts the exercises that it does not list', async () => {
    await renderCard({ content: buildSessionPostContent({ exerciseCount: 4 }) });

    expect(screen.getByText('and 3 more')).toBeOnTheScreen();
  });

  test('a workout post shows the targets', async () => {
    await renderCard({ content: buildWorkoutPostContent() });

    expect(screen.getByText('4 × 8')).toBeOnTheScreen();
  });

  test('a graph post shows the gain over its range', async () => {
    await renderCard({ content: GRAPH_CONTENT });

    expect(screen.getByText('Back Squat · 1 year')).toBeOnTheScreen();
    expect(screen.getByText('+26 kg')).toBeOnTheScreen();
  });

  test('a timeline post shows the weight in the viewer’s unit', async () => {
    await renderCard({
      content: {
        type: 'timeline',
        date: '2026-03-03',
        weightKg: 81.6466,
        enteredUnit: 'lb',
        note: null,
      },
    });

    expect(screen.getByText('81.5 kg')).toBeOnTheScreen();
  });

  test('an image is cached by its media id', async () => {
    await renderCard({ mediaId: 'media-1', imageUrl: 'http://media.knurl.test/1?signature=a' });

    expect(screen.getByLabelText('Session photo by Nadia Okafor').props.source).toEqual([
      { uri: 'http://media.knurl.test/1?signature=a', cacheKey: 'media-1' },
    ]);
  });
});

describe('actions', () => {
  test('the author opens the profile', async () => {
    const { api } = await renderCard();
    api.setRoute('get', '/users/{id}', () => buildUserProfile());

    fireEvent.press(screen.getByText('Nadia Okafor'));

    expect(await screen.findByText('@nadia')).toBeOnTheScreen();
  });

  test('a workout post opens its workout', async () => {
    const { api } = await renderCard({
      workoutId: 'workout-1',
      content: buildWorkoutPostContent(),
    });
    api.setRoute('get', '/workouts/{id}', () => createErrorResponse(404, 'not_found'));

    fireEvent.press(screen.getByText('Squat Volume'));

    await waitFor(() =>
      expect(api.listRequests('get', '/workouts/{id}')).toMatchObject([
        { pathParameters: { id: 'workout-1' } },
      ]),
    );
  });

  test('Save copies a session post that links to no workout', async () => {
    const { api } = await renderCard({ id: 'post-1' });
    const copy = buildWorkout({ sourcePostId: 'post-1' });
    api.setRoute('post', '/posts/{id}/save', () => ({
      workoutId: copy.id,
      records: [api.storeRecord({ kind: 'workout', data: copy })],
    }));

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Added to your Library')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('a graph post has no Save button', async () => {
    await renderCard({ content: GRAPH_CONTENT });

    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('the menu of another user’s post has no Delete', async () => {
    await renderCard();

    fireEvent.press(screen.getByLabelText('Post options'));

    expect(screen.getByText('View profile')).toBeOnTheScreen();
    expect(screen.queryByText('Delete post')).not.toBeOnTheScreen();
  });

  test('the author can delete a post offline', async () => {
    const workout = buildWorkout({ title: 'Leg Day', visibility: 'public' });
    const { services, store } = await renderOwnWorkoutPost(workout);
    await screen.findByText('Leg Day');
    act(() => services.network.setOnline(false));

    fireEvent.press(screen.getByLabelText('Post options'));
    fireEvent.press(screen.getByText('Delete post'));
    fireEvent.press(await screen.findByText('Delete'));

    await screen.findByText('Post deleted');
    expect(screen.queryByText('Leg Day')).not.toBeOnTheScreen();
    expect(selectUnsentRecords(store.getState())).toMatchObject([
      { kind: 'post', data: { deleted: true } },
    ]);
  });
});
