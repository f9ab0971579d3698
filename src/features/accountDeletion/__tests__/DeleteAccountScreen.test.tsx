import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { renderScreen } from '../../../testing/renderScreen';

async function answerConfirmation(label: string): Promise<void> {
  fireEvent.press(await screen.findByText('Delete my account'));
  const button = await screen.findByText(label);
  await act(async () => fireEvent.press(button));
}

test.each([
  ['Delete forever', 1],
  ['Keep my account', 0],
])('answering "%s" sends %i deletion requests', async (label, expectedCount) => {
  const { services } = await renderScreen('DeleteAccount', undefined);
  const handleDeletion = jest.fn();
  services.api.setRoute('delete', '/me', handleDeletion);

  await answerConfirmation(label);

  expect(handleDeletion).toHaveBeenCalledTimes(expectedCount);
});

test('a server failure is shown', async () => {
  const { services } = await renderScreen('DeleteAccount', undefined);
  services.api.setRoute('delete', '/me', () => createErrorResponse(500, 'internal'));

  await answerConfirmation('Delete forever');

  expect(await screen.findByText(/Knurl is having trouble/)).toBeOnTheScreen();
});

test('deletion is disabled while offline', async () => {
  const { services } = await renderScreen('DeleteAccount', undefined);

  await act(async () => services.network.setOnline(false));

  expect(screen.getByLabelText('Delete my account')).toBeDisabled();
});

test('the screen offers an export first', async () => {
  await renderScreen('DeleteAccount', undefined);

  fireEvent.press(await screen.findByText('Export my data first'));

  expect(await screen.findByText('Export JSON')).toBeOnTheScreen();
});
