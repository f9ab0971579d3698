import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { UserProfile } from '../../../api/generated';
import { buildServerPost } from '../../../testing/postBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildUserProfile, OTHER_USER } from '../../../testing/profileBuilders';

/** Follow and unfollow requests stay pending, so the screen shows the optimistic state. */
async function renderProfile(overrides: Partial<UserProfile> = {}): Promise<FakeServices> {
  const services = createFakeServices();
  services.api.setRoute('get', '/users/{id}', () => buildUserProfile(overrides));
  services.api.setRoute('post', '/follows', () => new Promise(() => {}));
  services.api.setRoute('delete', '/follows/{id}', () => new Promise(() => {}));
  await renderScreen('UserProfile', { userId: OTHER_USER.id }, { services });
  await screen.findByText('Nadia Okafor');
  return services;
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('profile', () => {
  test('shows the handle, gym and counts', async () => {
    await renderProfile();

    for (const text of ['@nadia', 'Eastside Barbell', '7', '1,204', '96']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the badge and bio of a trainer', async () => {
    await renderProfile({
      user: { ...OTHER_USER, isTrainer: true },
      trainerBio: 'Strength coach.',
    });

    expect(screen.getByText('Personal trainer')).toBeOnTheScreen();
    expect(screen.getByText('Strength coach.')).toBeOnTheScreen();
  });

  test('shares the link of the profile', async () => {
    const services = await renderProfile();

    pressButton('Share profile');

    await waitFor(() =>
      expect(services.sharing.sharedTexts).toEqual([
        'Nadia Okafor on Knurl\nknurl://profile/00000000-0000-7000-8000-000000000002',
      ]),
    );
  });

  test('removes a cached profile when a refetch returns 404', async () => {
    const services = await renderProfile();
    services.api.setRoute('get', '/users/{id}', () => createErrorResponse(404, 'not_found'));

    await act(async () => services.network.setOnline(false));
    await act(async () => services.network.setOnline(true));

    expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Nadia Okafor')).toBeNull();
  });

  test('shows the posts for followers as soon as the request is accepted', async () => {
    const { api, push } = await renderProfile({ followState: 'requested' });
    api.setRoute('get', '/users/{id}', () => buildUserProfile({ followState: 'following' }));
    api.setRoute('get', '/users/{id}/posts', () => ({
      posts: [buildServerPost({ visibility: 'followers' })],
      nextCursor: null,
    }));

    await act(async () => push.sendMessage({ type: 'activity_changed' }));

    expect(await screen.findByText('Heavy Push')).toBeOnTheScreen();
  });

  test('loads on Retry after a server error', async () => {
    const services = createFakeServices();
    services.api.setRoute('get', '/users/{id}', () => createErrorResponse(500, 'internal'));
    await renderScreen('UserProfile', { userId: OTHER_USER.id }, { services });
    await screen.findByText('Couldn’t load this profile');
    services.api.setRoute('get', '/users/{id}', () => buildUserProfile());

    pressButton('Retry');

    expect(await screen.findByText('Nadia Okafor')).toBeOnTheScreen();
  });

  test('offers Edit profile instead of Follow for the id of the viewer', async () => {
    await renderScreen('UserProfile', { userId: FAKE_USER_ID });

    expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
    expect(screen.queryByText('Follow')).toBeNull();
  });
});

describe('FollowButton', () => {
  test('sends the id of the followee', async () => {
    const services = await renderProfile();

    pressButton('Follow Nadia Okafor');

    await waitFor(() =>
      expect(services.api.listRequests('post', '/follows')).toMatchObject([
        { body: { followeeId: OTHER_USER.id } },
      ]),
    );
  });

  test('shows Following and increments the count before the response', async () => {
    await renderProfile();

    pressButton('Follow Nadia Okafor');

    expect(await screen.findByLabelText('Following Nadia Okafor')).toBeOnTheScreen();
    expect(screen.getByText('1,205')).toBeOnTheScreen();
  });

  test('shows Requested and keeps the count if the user approves followers', async () => {
    await renderProfile({ approvesFollowers: true });

    pressButton('Follow Nadia Okafor');

    expect(await screen.findByLabelText('Requested Nadia Okafor')).toBeOnTheScreen();
    expect(screen.getByText('1,204')).toBeOnTheScreen();
  });

  test('decrements the count on unfollow', async () => {
    await renderProfile({ followState: 'following' as const });

    pressButton('Following Nadia Okafor');

    expect(await screen.findByText('1,203')).toBeOnTheScreen();
  });

  test('asks before an unfollow that would need a new approval', async () => {
    const services = await renderProfile({ followState: 'following', approvesFollowers: true });

    pressButton('Following Nadia Okafor');

    expect(await screen.findByText('Unfollow @nadia?')).toBeOnTheScreen();
    expect(services.api.listRequests('delete', '/follows/{id}')).toEqual([]);
  });

  test.each([
    ['none', 'Follow Nadia Okafor', /^Couldn’t follow\. Can’t reach Knurl/],
    ['requested', 'Requested Nadia Okafor', /^Couldn’t cancel your request\./],
    ['following', 'Following Nadia Okafor', /^Couldn’t unfollow\./],
  ] as const)('rolls back to %s with a message on failure', async (followState, name, message) => {
    const services = await renderProfile({ followState });
    await act(async () => services.network.setOnline(false));

    pressButton(name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    expect(screen.getByText('1,204')).toBeOnTheScreen();
  });
});
