import { screen } from '@testing-library/react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import type { Comment, UserSummary } from '../../../api/generated';
import { createDeferredResponse } from '../../../testing/deferredResponse';
import { buildServerPost } from '../../../testing/postBuilders';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { createFeedServices, renderFeed } from '../../feed/__tests__/renderFeed';
import { pressButton, typeText } from '../../workouts/__tests__/helpers';

const POST_ID = 'post-1';
const VIEWER: UserSummary = { ...OTHER_USER, id: FAKE_USER_ID, displayName: 'Sam Keller' };

function createOutageResponse(): Response {
  return createErrorResponse(503, 'service_unavailable');
}

function buildComment(body: string, author: UserSummary = OTHER_USER): Comment {
  return { id: body, postId: POST_ID, author, body, createdAt: new Date().toISOString() };
}

/** Opens, from its Feed card, a post that has one comment. */
async function openComments({
  postAuthor = OTHER_USER,
  commentAuthor = OTHER_USER,
  hasNextPage = false,
} = {}) {
  const post = buildServerPost({ id: POST_ID, author: postAuthor, commentCount: 1 });
  const comment = buildComment('Strong work', commentAuthor);
  const services = createFeedServices([post]);
  const { api } = services;
  api.setRoute('get', '/posts/{id}', () => ({
    post,
    exercises: [],
    personalBests: [],
    sessionExercises: [],
  }));
  api.setRoute('get', '/posts/{id}/comments', () => ({
    comments: [comment],
    nextCursor: hasNextPage ? 'page-2' : null,
  }));
  await renderFeed(services);
  await pressButton('Comment, 1 comment');
  await screen.findByText('Strong work');
  return api;
}

test('shows the next page above the newer comments', async () => {
  const api = await openComments({ hasNextPage: true });
  api.setRoute('get', '/posts/{id}/comments', () => ({
    comments: [buildComment('Earlier work')],
    nextCursor: null,
  }));

  await pressButton('Show earlier comments');

  await screen.findByText('Earlier work');
  expect(screen.getAllByText(/ work$/)[0]).toHaveTextContent('Earlier work');
});

test('keeps the typed text when a commenter is blocked', async () => {
  const api = await openComments({ postAuthor: VIEWER });
  api.setRoute('post', '/blocks', () => undefined);
  api.setRoute('get', '/posts/{id}/comments', () => ({ comments: [], nextCursor: null }));
  await typeText('Add a comment', 'Thanks all');

  await pressButton(/^Options for/);
  await pressButton('Block @nadia');
  await pressButton('Block');

  await screen.findByText('No comments yet');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Thanks all');
});

describe('posting a comment', () => {
  async function startComment() {
    const api = await openComments();
    const { response, sendResponse } = createDeferredResponse();
    api.setRoute('post', '/posts/{id}/comments', () => response);
    await typeText('Add a comment', 'Nice lift');
    await pressButton('Post comment');
    return { api, sendResponse };
  }

  test('moves the text to the list before the server responds', async () => {
    await startComment();

    expect(screen.getByText('Nice lift')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  });

  test('increments the count on the Feed card before the server responds', async () => {
    await startComment();

    expect(screen.getByLabelText('Comment, 2 comments', { hidden: true })).toBeOnTheScreen();
  });

  test('moves the text back to the field on failure', async () => {
    const { sendResponse } = await startComment();

    await sendResponse(createOutageResponse());

    await screen.findByText(/Comment not posted/);
    expect(screen.queryByText('Nice lift')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Nice lift');
  });

  test('keeps text that was typed during a failed request', async () => {
    const { sendResponse } = await startComment();
    await typeText('Add a comment', 'Any tips?');

    await sendResponse(createOutageResponse());

    expect(await screen.findByDisplayValue('Nice lift\nAny tips?')).toBeOnTheScreen();
  });

  test('retries with the same comment id', async () => {
    const { api, sendResponse } = await startComment();
    await sendResponse(createOutageResponse());
    await screen.findByText(/Comment not posted/);
    api.setRoute('post', '/posts/{id}/comments', createOutageResponse);

    await pressButton('Post comment');

    const [firstRequest, secondRequest] = api.listRequests('post', '/posts/{id}/comments');
    expect(secondRequest?.body).toEqual({ id: firstRequest?.body.id, body: 'Nice lift' });
  });

  test('refuses 501 characters', async () => {
    await openComments();

    await typeText('Add a comment', 'a'.repeat(501));

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Post comment')).toBeDisabled();
  });
});

describe('deleting a comment', () => {
  test.each([
    { role: 'the comment’s author', authors: { commentAuthor: VIEWER } },
    { role: 'the post’s author', authors: { postAuthor: VIEWER } },
  ])('is offered to $role', async ({ authors }) => {
    await openComments(authors);

    await pressButton(/^Options for/);

    expect(screen.getByText('Delete comment')).toBeOnTheScreen();
  });

  test('is not offered to any other user', async () => {
    await openComments();

    await pressButton(/^Options for/);

    expect(screen.getByText('Report comment')).toBeOnTheScreen();
    expect(screen.queryByText('Delete comment')).not.toBeOnTheScreen();
  });

  test('is optimistic, and rolls back with a message on failure', async () => {
    const api = await openComments({ commentAuthor: VIEWER });
    const { response, sendResponse } = createDeferredResponse();
    api.setRoute('delete', '/comments/{id}', () => response);
    api.setRoute('get', '/posts/{id}/comments', createOutageResponse);
    await pressButton(/^Options for/);
    await pressButton('Delete comment');
    await pressButton('Delete');
    expect(screen.queryByText('Strong work')).not.toBeOnTheScreen();

    await sendResponse(createOutageResponse());

    expect(await screen.findByText(/Comment not deleted/)).toBeOnTheScreen();
    expect(screen.getByText('Strong work')).toBeOnTheScreen();
  });
});
