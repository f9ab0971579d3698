import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { buildSession } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, typeText } from '../../workouts/__tests__/helpers';
import { createTrainerServices, NOW } from './builders';

const SESSION = buildSession();

async function sendFeedback(text: string, response?: Response): Promise<FakeServices> {
  const services = createTrainerServices();
  services.api.setRoute('get', '/trainer/clients/{id}/sessions/{sessionId}', () => ({
    session: SESSION,
    exercises: [],
  }));
  services.api.setRoute('post', '/sessions/{id}/feedback', () => response);
  await renderScreen(
    'ClientSession',
    { clientId: OTHER_USER.id, sessionId: SESSION.id },
    { services },
  );
  await pressButton('Give feedback');
  await typeText('Feedback', text);
  await pressButton('Send');
  return services;
}

test('feedback is trimmed and sent for the open session', async () => {
  const services = await sendFeedback(' Good depth ');

  await screen.findByText('Feedback sent');
  expect(services.api.listRequests('post', '/sessions/{id}/feedback')).toMatchObject([
    { pathParameters: { id: SESSION.id }, body: { body: 'Good depth' } },
  ]);
});

test('a failed request keeps the typed feedback', async () => {
  await sendFeedback('Good depth', createErrorResponse(500, 'internal'));

  await screen.findByText(/^Knurl is having trouble/);
  expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Good depth');
});

test('a client reads feedback on their own session', async () => {
  const services = createFakeServices();
  services.api.setRoute('get', '/sessions/{id}/feedback', () => ({
    feedback: [
      { id: 'feedback-1', trainer: OTHER_USER, body: 'Good depth', createdAt: NOW.toISOString() },
    ],
  }));

  await renderScreen(
    'SessionDetail',
    { sessionId: SESSION.id },
    { services, records: [{ kind: 'session', data: SESSION }] },
  );

  expect(await screen.findByText('Good depth')).toBeOnTheScreen();
});
