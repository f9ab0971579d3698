import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { Activity } from '../../../api/generated';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { renderScreen } from '../../../testing/renderScreen';

const FOLLOW_ACTIVITY: Activity = {
  id: 'activity-1',
  kind: 'follow',
  actor: OTHER_USER,
  followState: 'none',
  isActorClient: false,
  createdAt: '2026-03-02T10:00:00.000Z',
  isRead: true,
  postId: null,
  postType: null,
  workoutId: null,
  sessionId: null,
  title: null,
  body: null,
};

function setActivities(services: FakeServices, ...overrides: Partial<Activity>[]): void {
  const activities = overrides.map((fields) => ({ ...FOLLOW_ACTIVITY, ...fields }));
  services.api.setRoute('get', '/activity', () => ({ activities, nextCursor: null }));
}

async function renderActivity(overrides: Partial<Activity>): Promise<FakeServices> {
  const services = createFakeServices();
  setActivities(services, overrides);
  services.api.setRoute('post', '/activity/read', () => undefined);
  await renderScreen('Activity', undefined, { services });
  await screen.findByText('Nadia Okafor');
  return services;
}

/** Leaves each refetch pending, so that the screen shows the updated cache. */
function suspendRefetch(services: FakeServices): void {
  services.api.setRoute('get', '/activity', () => new Promise(() => {}));
}

describe('unread state', () => {
  test('the badge on Feed updates after an activity_changed message', async () => {
    const { services } = await renderScreen('Tabs', { screen: 'Feed' });
    await screen.findByText('Follow people or explore workouts');
    const counts = { unreadCount: 3, followRequestCount: 0 };
    services.api.setRoute('get', '/activity/counts', () => counts);

    await act(async () => services.push.sendMessage({ type: 'activity_changed' }));

    expect(await screen.findByLabelText('Activity, 3 new')).toBeOnTheScreen();
  });

  test('marks activities as read up to the newest displayed one', async () => {
    const services = await renderActivity({ isRead: false });

    await waitFor(() =>
      expect(services.api.listRequests('post', '/activity/read')).toMatchObject([
        { body: { newestCreatedAt: '2026-03-02T10:00:00.000Z' } },
      ]),
    );
  });

  test('keeps an activity under New after it is marked as read', async () => {
    const services = await renderActivity({ isRead: false });
    setActivities(services, {}, { id: 'activity-0', createdAt: '2026-03-01T10:00:00.000Z' });

    await act(async () => services.push.sendMessage({ type: 'activity_changed' }));

    expect(await screen.findByText('Earlier')).toBeOnTheScreen();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });
});

describe('row', () => {
  test.each<[Partial<Activity>, string]>([
    [{ kind: 'follow_accepted' }, 'accepted your follow request'],
    [{ kind: 'like', postType: 'timeline' }, 'liked your check-in'],
    [{ kind: 'comment', postType: 'graph', title: 'Squat' }, 'commented on your graph of Squat'],
    [{ kind: 'save', title: 'Leg Day' }, 'saved your workout Leg Day'],
    [{ kind: 'workout_assigned', title: 'Leg Day' }, 'assigned you Leg Day'],
  ])('describes %j', async (overrides, expectedText) => {
    await renderActivity(overrides);

    expect(screen.getByText(`Nadia Okafor ${expectedText}`)).toBeOnTheScreen();
  });

  test('quotes the body of a comment', async () => {
    await renderActivity({ kind: 'comment', postType: 'session', body: 'Strong top set!' });

    expect(screen.getByText('Strong top set!')).toBeOnTheScreen();
  });

  test.each([
    [{ kind: 'like', postId: 'post-1' }, '/posts/{id}'],
    [{ kind: 'comment', postId: 'post-1' }, '/posts/{id}/comments'],
    [{ kind: 'workout_assigned', workoutId: 'workout-1' }, '/workouts/{id}'],
    [{ kind: 'trainer_link_started', isActorClient: true }, '/trainer/clients/{id}'],
    [{ kind: 'assignment_conflict', workoutId: 'workout-1', isActorClient: false }, '/users/{id}'],
  ] as const)('%j opens the screen that loads %s', async (overrides, path) => {
    const services = await renderActivity(overrides);
    services.api.setRoute('get', path, () => new Promise<never>(() => {}));

    fireEvent.press(screen.getByText('Nadia Okafor'));

    await waitFor(() => expect(services.api.listRequests('get', path)).toHaveLength(1));
  });

  test('shows Requested after following an actor who approves followers', async () => {
    const services = await renderActivity({ kind: 'follow' });
    suspendRefetch(services);
    services.api.setRoute('post', '/follows', () => ({ followState: 'requested' as const }));

    fireEvent.press(screen.getByLabelText('Follow Nadia Okafor'));

    expect(await screen.findByLabelText('Requested Nadia Okafor')).toBeOnTheScreen();
  });
});

describe('follow request', () => {
  test('becomes a follow when accepted', async () => {
    const services = await renderActivity({ kind: 'follow_request' });
    suspendRefetch(services);
    services.api.setRoute('post', '/follow-requests/{id}/accept', () => undefined);

    fireEvent.press(screen.getByLabelText('Accept Nadia Okafor'));

    expect(await screen.findByText('Nadia Okafor started following you')).toBeOnTheScreen();
  });

  test('is removed when declined', async () => {
    const services = await renderActivity({ kind: 'follow_request' });
    suspendRefetch(services);
    services.api.setRoute('delete', '/follow-requests/{id}', () => undefined);

    fireEvent.press(screen.getByLabelText('Decline Nadia Okafor'));

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });

  test('stays pending with a message when the answer fails', async () => {
    const services = await renderActivity({ kind: 'follow_request' });
    services.api.setRoute('post', '/follow-requests/{id}/accept', () =>
      createErrorResponse(500, 'internal'),
    );

    fireEvent.press(screen.getByLabelText('Accept Nadia Okafor'));

    expect(await screen.findByText(/Knurl is having trouble/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Accept Nadia Okafor')).toBeEnabled();
  });
});
