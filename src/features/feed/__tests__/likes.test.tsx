import { act, screen } from '@testing-library/react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { baseApi } from '../../../api/baseApi';
import { ScopedStorage } from '../../../services/scopedStorage';
import { createDeferredResponse } from '../../../testing/deferredResponse';
import { buildServerPost } from '../../../testing/postBuilders';
import { pressButton } from '../../workouts/__tests__/helpers';
import { readCachedPosts } from '../feedCache';
import { createFeedServices, renderFeed } from './renderFeed';

const POST = buildServerPost({ likeCount: 2 });

function createSuccessResponse(): Response {
  return new Response(null, { status: 204 });
}

/** Presses Like on a Feed card. The request stays pending until `sendResponse` is called. */
async function startLike() {
  const { response, sendResponse } = createDeferredResponse();
  const services = createFeedServices([POST]);
  services.api.setRoute('put', '/posts/{id}/like', () => response);
  services.api.setRoute('delete', '/posts/{id}/like', () => undefined);
  const { store } = await renderFeed(services);
  await pressButton('Like, 2 likes');
  return { services, store, sendResponse };
}

test('shows a like before the server responds', async () => {
  await startLike();

  expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
});

test('rolls back a failed like with a message', async () => {
  const { sendResponse } = await startLike();

  await sendResponse(createErrorResponse(503, 'service_unavailable'));

  expect(await screen.findByText(/Couldn’t update your like/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Like, 2 likes')).toBeOnTheScreen();
});

test('sends a second tap only after the first request has completed', async () => {
  const { services, sendResponse } = await startLike();
  await pressButton('Unlike, 3 likes');
  expect(services.api.listRequests('delete', '/posts/{id}/like')).toHaveLength(0);

  await sendResponse(createSuccessResponse());

  expect(services.api.listRequests('delete', '/posts/{id}/like')).toHaveLength(1);
  expect(screen.getByLabelText('Like, 2 likes')).toBeOnTheScreen();
});

test('sends no request for two taps that cancel each other', async () => {
  const { services, sendResponse } = await startLike();
  await pressButton('Unlike, 3 likes');
  await pressButton('Like, 2 likes');

  await sendResponse(createSuccessResponse());

  expect(services.api.listRequests('delete', '/posts/{id}/like')).toHaveLength(0);
  expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
});

test('keeps a like when an older Feed response arrives after it', async () => {
  const { services, store, sendResponse } = await startLike();
  const feedRequest = createDeferredResponse();
  services.api.setRoute('get', '/feed', () => feedRequest.response);
  await act(async () => store.dispatch(baseApi.util.invalidateTags(['Post'])));

  await sendResponse(createSuccessResponse());
  await feedRequest.sendResponse(
    Response.json({ posts: [{ ...POST, caption: 'Refetched' }], nextCursor: null }),
  );

  await screen.findByText('Refetched');
  expect(screen.getByLabelText('Unlike, 3 likes')).toBeOnTheScreen();
});

test('writes a confirmed like to the stored Feed page', async () => {
  const { services, sendResponse } = await startLike();

  await sendResponse(createSuccessResponse());

  const posts = await readCachedPosts(
    new ScopedStorage(services.storage, FAKE_USER_ID),
    'following',
  );
  expect(posts).toMatchObject([{ likedByViewer: true, likeCount: 3 }]);
});
