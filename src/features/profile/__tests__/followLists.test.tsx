import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { buildUserPage, buildUserProfile, OTHER_USER } from '../../../testing/profileBuilders';
import { renderScreen } from '../../../testing/renderScreen';

const LISTED_USER = { ...OTHER_USER, id: 'user-3', handle: 'ravi', displayName: 'Ravi Shah' };

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.setRoute('get', '/users/{id}', () => buildUserProfile());
  services.api.setRoute('get', '/users/{id}/followers', () => buildUserPage({ user: LISTED_USER }));
  services.api.setRoute('get', '/users/{id}/following', () => buildUserPage());
});

async function pressControl(label: string): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.press(control);
  });
}

describe('follower and following lists', () => {
  test.each([
    ['1,204 Followers', 'Ravi Shah'],
    ['96 Following', 'Not following anyone'],
  ])('the count "%s" opens its list', async (label, expectedText) => {
    await renderScreen('UserProfile', { userId: OTHER_USER.id }, { services });

    await pressControl(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a row shows Following before the response', async () => {
    services.api.setRoute('post', '/follows', () => new Promise(() => {}));
    await renderScreen('FollowList', { userId: OTHER_USER.id, kind: 'followers' }, { services });

    await pressControl('Follow Ravi Shah');

    expect(await screen.findByLabelText('Following Ravi Shah')).toBeOnTheScreen();
  });

  test('a row rolls back when the follow fails', async () => {
    await renderScreen('FollowList', { userId: OTHER_USER.id, kind: 'followers' }, { services });
    await screen.findByText('Ravi Shah');
    await act(async () => services.network.setOnline(false));

    await pressControl('Follow Ravi Shah');

    expect(await screen.findByText(/^Couldn’t follow/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Follow Ravi Shah')).toBeOnTheScreen();
  });

  test('the viewer removes a follower after a confirmation', async () => {
    services.api.setRoute('delete', '/followers/{id}', () =>
      services.api.setRoute('get', '/users/{id}/followers', () => buildUserPage()),
    );
    await renderScreen('FollowList', { userId: FAKE_USER_ID, kind: 'followers' }, { services });

    await pressControl('Remove Ravi Shah');
    await pressControl('Remove follower');

    expect(await screen.findByText('No followers yet')).toBeOnTheScreen();
    expect(services.api.listRequests('delete', '/followers/{id}')).toMatchObject([
      { pathParameters: { id: 'user-3' } },
    ]);
  });
});

describe('Approve followers', () => {
  test('is turned off at once without pending requests', async () => {
    services.api.account.approvesFollowers = true;
    await renderScreen('Settings', undefined, { services });

    await pressControl('Approve followers');

    await screen.findByRole('switch', { name: 'Approve followers', checked: false });
    expect(services.api.account.approvesFollowers).toBe(false);
  });

  test('asks before it accepts the pending requests', async () => {
    services.api.account.approvesFollowers = true;
    const counts = { unreadCount: 0, followRequestCount: 2 };
    services.api.setRoute('get', '/activity/counts', () => counts);
    await renderScreen('Settings', undefined, { services });

    await pressControl('Approve followers');

    expect(await screen.findByText('Accept all requests?')).toBeOnTheScreen();
    expect(services.api.account.approvesFollowers).toBe(true);
  });

  test('is offered when Followers is first picked in the Builder', async () => {
    await renderScreen('WorkoutBuilder', {}, { services });

    fireEvent.press(screen.getByText('Followers'));
    await pressControl('Approve followers');

    await screen.findByRole('switch', { name: 'Approve followers', checked: true });
    expect(services.api.account.approvesFollowers).toBe(true);
  });
});
