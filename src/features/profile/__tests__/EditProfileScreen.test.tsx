import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import type { FakeServices } from '../../../../dev/fakes/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';

async function openEditProfile(): Promise<FakeServices> {
  const { services } = await renderScreen('Tabs', { screen: 'Profile' });
  fireEvent.press(screen.getByRole('button', { name: 'Edit profile' }));
  await screen.findByLabelText('Display name');
  return services;
}

test('returns to Profile with the saved name', async () => {
  await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Samira Keller');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Samira Keller')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Display name')).toBeNull();
});

test('reports a taken handle', async () => {
  const services = await openEditProfile();
  services.api.setRoute('patch', '/me', () => createErrorResponse(409, 'handle_taken'));
  fireEvent.changeText(screen.getByLabelText('Handle'), 'nadia');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('@nadia is taken. Try another.')).toBeOnTheScreen();
});

test('keeps the input when saving fails offline', async () => {
  const services = await openEditProfile();
  fireEvent.changeText(screen.getByLabelText('Gym'), 'Eastside Barbell');
  await act(async () => services.network.setOnline(false));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Gym')).toHaveDisplayValue('Eastside Barbell');
});

test('asks before discarding edits', async () => {
  await openEditProfile();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Gym'), 'Eastside Barbell'));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
