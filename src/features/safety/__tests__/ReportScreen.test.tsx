import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, pressControl, typeText } from '../../workouts/__tests__/helpers';

async function renderReport() {
  const { services } = await renderScreen('Report', {
    target: 'post',
    targetId: 'post-1',
    user: OTHER_USER,
  });
  return services.api;
}

async function submitSpamReport(): Promise<void> {
  await pressControl('radio', 'Spam or a scam');
  await typeText('Details (optional)', 'Sells pills');
  await pressButton('Send report');
}

test('sends the target, reason and details', async () => {
  const api = await renderReport();
  api.setRoute('post', '/reports', () => undefined);

  await submitSpamReport();

  await screen.findByText('Report sent');
  expect(api.listRequests('post', '/reports').map(({ body }) => body)).toEqual([
    { target: 'post', targetId: 'post-1', reason: 'spam', details: 'Sells pills' },
  ]);
});

test('requires a reason', async () => {
  await renderReport();

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('keeps the details if the request fails', async () => {
  const api = await renderReport();
  api.setRoute('post', '/reports', () => createErrorResponse(503, 'service_unavailable'));

  await submitSpamReport();

  await screen.findByText(/Knurl is having trouble/);
  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Sells pills');
});
