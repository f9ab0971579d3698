import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Workout } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { selectWorkouts } from '../../../sync/selectors';
import { buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { typeText } from '../../workouts/__tests__/helpers';

function renderComposer(overrides: Partial<Workout>) {
  const workout = buildWorkout(overrides);
  return renderScreen(
    'ShareWorkout',
    { workoutId: workout.id },
    { records: [{ kind: 'workout', data: workout }] },
  );
}

function listPosts(store: UserStore) {
  return Object.values(store.getState().records.post).map(({ data }) => data);
}

test('the preview shows the caption as it is typed', async () => {
  await renderComposer({ visibility: 'public' });

  await typeText('Caption', 'Pause every rep');

  const preview = within(screen.getByLabelText('Post preview'));
  expect(await preview.findByText('Pause every rep')).toBeOnTheScreen();
});

test('a private workout is not posted until an audience is chosen', async () => {
  const { store } = await renderComposer({ visibility: 'private' });

  fireEvent.press(screen.getByText('Post'));

  expect(await screen.findByText('Choose who can see this post.')).toBeOnTheScreen();
  expect(listPosts(store)).toEqual([]);
});

test('a private workout gets the chosen audience as its visibility', async () => {
  const { store } = await renderComposer({ visibility: 'private' });

  fireEvent.press(screen.getByText('Followers'));
  fireEvent.press(screen.getByText('Post'));

  await screen.findByText('Added to your Feed');
  expect(selectWorkouts(store.getState())).toMatchObject([{ visibility: 'followers' }]);
});

test('choosing followers for the first time offers to approve followers', async () => {
  const { services } = await renderComposer({ visibility: 'private' });

  fireEvent.press(screen.getByText('Followers'));
  fireEvent.press(await screen.findByText('Approve followers'));

  await screen.findByRole('switch', { checked: true });
  expect(services.api.account.approvesFollowers).toBe(true);
});

test('a followers-only workout cannot be posted publicly', async () => {
  await renderComposer({ visibility: 'followers' });

  expect(screen.getByText('Followers')).toBeOnTheScreen();
  expect(screen.queryByText('Public')).not.toBeOnTheScreen();
});

test('a locked copy cannot be shared', async () => {
  await renderComposer({ visibilityLocked: true });

  expect(screen.getByText('This copy stays private')).toBeOnTheScreen();
  expect(screen.queryByText('Post')).not.toBeOnTheScreen();
});

test('a double press creates one post', async () => {
  const { store } = await renderComposer({ visibility: 'public' });
  const postButton = screen.getByText('Post');

  fireEvent.press(postButton);
  fireEvent.press(postButton);

  await screen.findByText('Added to your Feed');
  expect(listPosts(store)).toHaveLength(1);
});

test('a caption of 501 characters is refused', async () => {
  const { store } = await renderComposer({ visibility: 'public' });

  await typeText('Caption', 'a'.repeat(501));
  fireEvent.press(screen.getByText('Post'));

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(listPosts(store)).toEqual([]);
});

test('a failed local write keeps the caption', async () => {
  const { services } = await renderComposer({ visibility: 'public' });
  services.storage.shouldFailWrite = (key) => key.includes('records/post');

  await typeText('Caption', 'Pause every rep');
  fireEvent.press(screen.getByText('Post'));

  expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Pause every rep');
});

test('closing with a typed caption asks for confirmation', async () => {
  await renderComposer({ visibility: 'public' });
  await act(async () => await typeText('Caption', 'Pause every rep'));

  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
