import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { baseApi } from '../../../api/baseApi';
import type { Visibility } from '../../../api/generated';
import { ScopedStorage } from '../../../services/scopedStorage';
import { clearSyncedData } from '../../../sync/clearSyncedData';
import { saveRecord } from '../../../sync/editRecords';
import { buildServerPost } from '../../../testing/postBuilders';
import { buildPost, buildWorkout } from '../../../testing/recordBuilders';
import { createFeedServices, renderFeed, renderOwnWorkoutPost } from './renderFeed';

const CACHE_KEY = `${FAKE_USER_ID}/cache/feed/following`;

afterEach(() => jest.restoreAllMocks());

describe('listing', () => {
  test('shows the empty state if there are no posts', async () => {
    await renderFeed(createFeedServices([]));

    expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
  });

  test('Latest lists the posts of the latest scope', async () => {
    const services = createFakeServices();
    services.api.setRoute('get', '/feed', ({ query }) => ({
      posts: [buildServerPost({ caption: `Scope ${query.get('scope')}` })],
      nextCursor: null,
    }));
    await renderFeed(services);

    fireEvent.press(screen.getByRole('tab', { name: 'Latest' }));

    expect(await screen.findByText('Scope latest')).toBeOnTheScreen();
    expect(screen.queryByText('Scope following')).not.toBeOnTheScreen();
  });

  test('appends the next page at the end of the list', async () => {
    const services = createFakeServices();
    services.api.setRoute('get', '/feed', ({ query }) =>
      query.get('cursor') === 'page-2'
        ? { posts: [buildServerPost({ caption: 'Second page' })], nextCursor: null }
        : { posts: [buildServerPost({ caption: 'First page' })], nextCursor: 'page-2' },
    );
    await renderFeed(services);
    await screen.findByText('First page');

    fireEvent(screen.getByLabelText('Posts'), 'endReached');

    expect(await screen.findByText('Second page')).toBeOnTheScreen();
    expect(screen.getByText('First page')).toBeOnTheScreen();
  });

  test('does not report the end of the list during a refetch', async () => {
    const services = createFakeServices();
    services.api.setRoute('get', '/feed', () => ({
      posts: [buildServerPost()],
      nextCursor: 'page-2',
    }));
    const { store } = await renderFeed(services);
    await screen.findByText('Heavy Push');
    services.api.setRoute('get', '/feed', () => new Promise(() => {}));

    await act(async () => store.dispatch(baseApi.util.invalidateTags(['Post'])));

    await waitFor(() => expect(screen.getByLabelText('Posts').props.onEndReached).toBeUndefined());
  });

  test('pull to refresh shows a new post', async () => {
    const posts = [buildServerPost({ caption: 'Old post' })];
    await renderFeed(createFeedServices(posts));
    await screen.findByText('Old post');
    posts.unshift(buildServerPost({ caption: 'New post' }));

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('New post')).toBeOnTheScreen();
  });
});

describe('cached first page', () => {
  /** Returns the services of a device that has loaded one post and then lost the server. */
  async function createServicesWithCache(): Promise<FakeServices> {
    const services = createFeedServices([buildServerPost({ caption: 'Cached post' })]);
    const { store } = await renderFeed(services);
    await screen.findByText('Cached post');
    screen.unmount();
    store.close();
    services.api.setRoute('get', '/feed', () => createErrorResponse(503, 'service_unavailable'));
    return services;
  }

  test('is shown with a banner after a restart if the server is unavailable', async () => {
    await renderFeed(await createServicesWithCache());

    expect(await screen.findByText('Can’t reach Knurl. Pull down to try again.')).toBeOnTheScreen();
    expect(screen.getByText('Cached post')).toBeOnTheScreen();
  });

  test('is shown with a banner if the server is slow', async () => {
    const services = await createServicesWithCache();
    services.api.setRoute('get', '/feed', () => new Promise(() => {}));

    await renderFeed(services);

    expect(await screen.findByText(/^Slow connection/, {}, { timeout: 10_000 })).toBeOnTheScreen();
    expect(screen.getByText('Cached post')).toBeOnTheScreen();
  });

  test('is ignored if it fails validation', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = await createServicesWithCache();
    services.storage.values.set(CACHE_KEY, '{"formatVersion":1,"value":[{"id":1}]}');

    await renderFeed(services);

    expect(await screen.findByText('Couldn’t load posts')).toBeOnTheScreen();
  });

  test('is removed at sign-out', async () => {
    const { storage } = await createServicesWithCache();

    await clearSyncedData(new ScopedStorage(storage, FAKE_USER_ID));

    expect([...storage.values.values()].join()).not.toContain('Cached post');
  });

  test('does not hide the server’s posts if it cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createFeedServices([buildServerPost({ caption: 'Uncached post' })]);
    services.storage.shouldFailWrite = (key) => key === CACHE_KEY;

    await renderFeed(services);

    expect(await screen.findByText('Uncached post')).toBeOnTheScreen();
  });
});

describe('queued post', () => {
  async function queuePostOffline(visibility: Visibility = 'public') {
    const workout = buildWorkout({ visibility });
    const post = buildPost({ type: 'workout', refId: workout.id, caption: 'Local copy' });
    const { services, store } = await renderFeed(createFeedServices([]), [
      { kind: 'workout', data: workout },
    ]);
    await screen.findByText('Follow people or explore workouts');
    act(() => services.network.setOnline(false));
    await act(() => store.dispatch(saveRecord({ kind: 'post', data: post })));
    return { services, post };
  }

  test('is listed with its sync label', async () => {
    await queuePostOffline();

    expect(screen.getByText('Local copy')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('is not listed in Latest if it is for followers', async () => {
    await queuePostOffline('followers');

    fireEvent.press(screen.getByRole('tab', { name: 'Latest' }));

    expect(await screen.findByText('Couldn’t load posts')).toBeOnTheScreen();
    expect(screen.queryByText('Local copy')).not.toBeOnTheScreen();
  });

  test('stays listed after it syncs, while the Feed is refetched', async () => {
    const { services } = await queuePostOffline();
    services.api.setRoute('get', '/feed', () => new Promise(() => {}));

    await act(async () => services.network.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen());
    expect(screen.getByText('Local copy')).toBeOnTheScreen();
  });

  test('is replaced by the server’s copy', async () => {
    const { services, post } = await queuePostOffline();
    const serverPost = buildServerPost({ id: post.id, caption: 'Server copy' });
    services.api.setRoute('get', '/feed', () => ({
      posts: services.api.records.has(post.id) ? [serverPost] : [],
      nextCursor: null,
    }));

    await act(async () => services.network.setOnline(true));

    expect(await screen.findByText('Server copy')).toBeOnTheScreen();
    expect(screen.queryByText('Local copy')).not.toBeOnTheScreen();
  });
});

describe('making a posted workout private', () => {
  const workout = buildWorkout({ title: 'Leg Day', visibility: 'public' });
  const makePrivate = saveRecord({ kind: 'workout', data: { ...workout, visibility: 'private' } });

  test('hides its post while offline', async () => {
    const { services, store } = await renderOwnWorkoutPost(workout);
    await screen.findByText('Leg Day');
    act(() => services.network.setOnline(false));

    await act(() => store.dispatch(makePrivate));

    expect(screen.queryByText('Leg Day')).not.toBeOnTheScreen();
  });

  test('refetches the Feed once the change has synced', async () => {
    const { services, store } = await renderOwnWorkoutPost(workout);
    await screen.findByText('Leg Day');

    await act(() => store.dispatch(makePrivate));

    await waitFor(() => expect(services.api.listRequests('get', '/feed')).toHaveLength(2));
  });
});
