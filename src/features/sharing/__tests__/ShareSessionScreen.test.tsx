import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SyncRecord, Visibility } from '../../../api/generated';
import type { UserStore } from '../../../store/userStore';
import { buildSession, buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { typeText } from '../../workouts/__tests__/helpers';

function renderComposer(workoutVisibility: Visibility) {
  const workout = buildWorkout({ title: 'Meet Prep', visibility: workoutVisibility });
  const session = buildSession({ title: 'Meet Prep', workoutId: workout.id });
  const records: SyncRecord[] = [
    { kind: 'workout', data: workout },
    { kind: 'session', data: session },
  ];
  return renderScreen('ShareSession', { sessionId: session.id }, { records });
}

async function submitPost(store: UserStore) {
  fireEvent.press(screen.getByText('Post'));
  await screen.findByText('Added to your Feed');
  return Object.values(store.getState().records.post)[0]?.data;
}

test('the default title comes from the muscle groups if the workout is private', async () => {
  await renderComposer('private');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Chest');
});

test('the default title is the session’s if the workout is public', async () => {
  await renderComposer('public');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Meet Prep');
});

test('the post has the edited title, trimmed', async () => {
  const { store } = await renderComposer('public');

  await typeText('Title', ' Two plates ');

  expect(await submitPost(store)).toMatchObject({ title: 'Two plates' });
});

test('an empty title is refused', async () => {
  await renderComposer('public');

  await typeText('Title', '');
  fireEvent.press(screen.getByText('Post'));

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

test('the post of a followers-only workout is for followers', async () => {
  const { store } = await renderComposer('followers');

  expect(screen.queryByText('Public')).not.toBeOnTheScreen();
  expect(await submitPost(store)).toMatchObject({ visibility: 'followers' });
});

test('a private workout stays private when its session is posted', async () => {
  const { store } = await renderComposer('private');

  await submitPost(store);

  expect(Object.values(store.getState().records.workout)).toMatchObject([
    { data: { visibility: 'private' } },
  ]);
});

test('a post made offline is queued in the Feed', async () => {
  const { services } = await renderComposer('public');
  act(() => services.network.setOnline(false));

  fireEvent.press(screen.getByText('Post'));

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});
