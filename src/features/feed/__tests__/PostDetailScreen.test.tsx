import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import type { PostDetail, SyncRecord } from '../../../api/generated';
import { buildServerPost } from '../../../testing/postBuilders';
import {
  buildExercise,
  buildPost,
  buildSession,
  buildSessionExercise,
  buildSetLog,
} from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';

const POST_ID = 'post-1';
const EXERCISE = buildExercise();
const DETAIL: PostDetail = {
  post: buildServerPost({ id: POST_ID }),
  exercises: [EXERCISE],
  personalBests: [],
  sessionExercises: [
    buildSessionExercise({
      exerciseId: EXERCISE.id,
      sets: [buildSetLog({ weightKg: 60, reps: 8, setType: 'warmup' }), buildSetLog()],
    }),
  ],
};

function createOutageResponse(): Response {
  return createErrorResponse(503, 'service_unavailable');
}

async function renderPost(handleRequest: () => PostDetail | Response, records: SyncRecord[] = []) {
  const services = createFakeServices();
  services.api.setRoute('get', '/posts/{id}', handleRequest);
  await renderScreen('PostDetail', { postId: POST_ID }, { services, records });
  return services;
}

test('shows every set of a session post', async () => {
  await renderPost(() => DETAIL);

  expect(await screen.findByText('60 kg × 8')).toBeOnTheScreen();
  expect(screen.getByText('100 kg × 5')).toBeOnTheScreen();
});

test('replaces a loaded post with the hidden state when a refetch returns 404', async () => {
  const { api, network } = await renderPost(() => DETAIL);
  await screen.findByText('Heavy Push');
  api.setRoute('get', '/posts/{id}', () => createErrorResponse(404, 'not_found'));

  act(() => network.setOnline(false));
  await act(async () => network.setOnline(true));

  expect(await screen.findByText('Post unavailable')).toBeOnTheScreen();
});

test('a hidden post stays hidden when a later refetch fails', async () => {
  const { api, push } = await renderPost(() => DETAIL);
  await screen.findByText('Heavy Push');
  api.setRoute('get', '/posts/{id}', () => createErrorResponse(404, 'not_found'));
  await act(async () => push.sendMessage({ type: 'activity_changed' }));
  await screen.findByText('Post unavailable');
  api.setRoute('get', '/posts/{id}', createOutageResponse);

  await act(async () => push.sendMessage({ type: 'activity_changed' }));

  await waitFor(() => expect(api.listRequests('get', '/posts/{id}')).toHaveLength(3));
  expect(screen.queryByText('Heavy Push')).not.toBeOnTheScreen();
});

test('Retry loads the post after a failure', async () => {
  const { api } = await renderPost(createOutageResponse);
  const retryButton = await screen.findByText('Retry');
  api.setRoute('get', '/posts/{id}', () => DETAIL);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Heavy Push')).toBeOnTheScreen();
});

describe('the viewer’s own post, without the server', () => {
  const session = buildSession({ exercises: [buildSessionExercise({ note: 'Shoulder hurt' })] });
  const post = buildPost({ id: POST_ID, type: 'session', refId: session.id, title: 'Chest Day' });
  const records: SyncRecord[] = [
    { kind: 'session', data: session },
    { kind: 'post', data: post },
  ];

  test('shows the sets of the local session', async () => {
    await renderPost(createOutageResponse, records);

    expect(await screen.findByText('100 kg × 5')).toBeOnTheScreen();
  });

  test('omits the session’s notes, as the server does', async () => {
    await renderPost(createOutageResponse, records);

    await screen.findByText('Chest Day');
    expect(screen.queryByText('Shoulder hurt')).not.toBeOnTheScreen();
  });
});
