import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { buildServerPost } from '../../../testing/postBuilders';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { createFeedServices, renderFeed } from '../../feed/__tests__/renderFeed';
import { pressButton } from '../../workouts/__tests__/helpers';

function createOutageResponse(): Response {
  return createErrorResponse(503, 'service_unavailable');
}

/** Blocks the author of the only Feed card. Every later Feed request fails. */
async function blockPostAuthor(handleBlock: () => Response | undefined): Promise<void> {
  const services = createFeedServices([buildServerPost()]);
  await renderFeed(services);
  await pressButton('Post options');
  services.api.setRoute('get', '/feed', createOutageResponse);
  services.api.setRoute('post', '/blocks', handleBlock);
  await pressButton('Block @nadia');
  await pressButton('Block');
}

test('a block removes the author from the Feed and its stored page without a refetch', async () => {
  await blockPostAuthor(() => undefined);

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('a failed block keeps the post and shows a message', async () => {
  await blockPostAuthor(createOutageResponse);

  expect(await screen.findByText(/@nadia wasn’t blocked/)).toBeOnTheScreen();
  expect(screen.getByText('Heavy Push')).toBeOnTheScreen();
});

test('a failed unblock keeps the user in the blocked list and shows a message', async () => {
  const services = createFakeServices();
  services.api.setRoute('get', '/blocks', () => ({ users: [OTHER_USER], nextCursor: null }));
  services.api.setRoute('delete', '/blocks/{id}', createOutageResponse);
  await renderScreen('BlockedUsers', undefined, { services });
  await pressButton('Unblock Nadia Okafor');
  services.api.setRoute('get', '/blocks', createOutageResponse);

  await pressButton('Unblock them');

  expect(await screen.findByText(/@nadia is still blocked/)).toBeOnTheScreen();
  expect(screen.getByText('Nadia Okafor')).toBeOnTheScreen();
});
