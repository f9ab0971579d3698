import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { buildServerPost } from '../../../testing/postBuilders';
import { buildUserProfile, buildWorkoutPage, OTHER_USER } from '../../../testing/profileBuilders';
import { renderScreen } from '../../../testing/renderScreen';

const POST_PAGE = { posts: [buildServerPost({ caption: 'New block' })], nextCursor: null };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.setRoute('get', '/users/{id}', () => buildUserProfile());
});

async function renderProfile(): Promise<void> {
  await renderScreen('UserProfile', { userId: OTHER_USER.id }, { services });
  await screen.findByText('@nadia');
}

test('lists the posts of the user', async () => {
  services.api.setRoute('get', '/users/{id}/posts', () => POST_PAGE);

  await renderProfile();

  expect(await screen.findByText('New block')).toBeOnTheScreen();
});

test('lists the workouts of the user on the Workouts tab', async () => {
  services.api.setRoute('get', '/users/{id}/workouts', () => buildWorkoutPage('Leg Day'));
  await renderProfile();

  fireEvent.press(screen.getByRole('tab', { name: 'Workouts' }));

  expect(await screen.findByText('Leg Day')).toBeOnTheScreen();
});

test('refetches the posts after a follow', async () => {
  await renderProfile();
  await screen.findByText('No posts to show');
  services.api.setRoute('post', '/follows', () => ({ followState: 'following' as const }));
  services.api.setRoute('get', '/users/{id}/posts', () => POST_PAGE);

  fireEvent.press(screen.getByLabelText('Follow Nadia Okafor'));

  expect(await screen.findByText('New block')).toBeOnTheScreen();
});

test('keeps the header when the posts fail to load', async () => {
  services.api.setRoute('get', '/users/{id}/posts', () => createErrorResponse(500, 'internal'));

  await renderProfile();

  expect(await screen.findByText('Couldn’t load posts')).toBeOnTheScreen();
  expect(screen.getByText('@nadia')).toBeOnTheScreen();
});
