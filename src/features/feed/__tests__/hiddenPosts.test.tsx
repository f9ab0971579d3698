import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import type { FakeServices } from '../../../../dev/fakes/fakeServices';
import { ScopedStorage } from '../../../services/scopedStorage';
import { buildServerPost } from '../../../testing/postBuilders';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { toggleFollow } from '../../profile/followThunks';
import { pressButton } from '../../workouts/__tests__/helpers';
import { readCachedPosts, updateCachedPosts, writeCachedPosts } from '../feedCache';
import { createFeedServices, renderFeed } from './renderFeed';

/** Renders a Feed with one post. Later Feed requests fail, and the post and author return 404. */
async function renderStaleFeed() {
  const { services, store } = await renderFeed(createFeedServices([buildServerPost()]));
  await screen.findByText('Heavy Push');
  services.api.setRoute('get', '/feed', () => createErrorResponse(503, 'service_unavailable'));
  services.api.setRoute('get', '/posts/{id}', () => createErrorResponse(404, 'not_found'));
  services.api.setRoute('get', '/users/{id}', () => createErrorResponse(404, 'not_found'));
  services.api.setRoute('delete', '/follows/{id}', () => undefined);
  return { services, store };
}

function openUserStorage({ storage }: FakeServices): ScopedStorage {
  return new ScopedStorage(storage, FAKE_USER_ID);
}

test.each([
  ['post', 'Heavy Push'],
  ['author', 'Nadia Okafor'],
])('a card leaves the Feed once its %s returns 404', async (_target, linkText) => {
  await renderStaleFeed();

  fireEvent.press(screen.getByText(linkText));
  await pressButton('Go back');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('an unfollow removes the author from the stored page without a refetch', async () => {
  const { services, store } = await renderStaleFeed();

  await act(() => store.dispatch(toggleFollow({ user: OTHER_USER, followState: 'following' })));

  await waitFor(() => expect(screen.queryByText('Heavy Push')).not.toBeOnTheScreen());
  expect(await readCachedPosts(openUserStorage(services), 'following')).toEqual([]);
});

test('a concurrent update does not restore a removed post', async () => {
  const userStorage = openUserStorage(createFeedServices([]));
  await writeCachedPosts(userStorage, 'following', [buildServerPost()]);

  await Promise.all([
    updateCachedPosts(userStorage, () => []),
    updateCachedPosts(userStorage, (posts) => posts.map((post) => ({ ...post, likeCount: 9 }))),
  ]);

  expect(await readCachedPosts(userStorage, 'following')).toEqual([]);
});
