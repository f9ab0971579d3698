import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '../../../sync/editRecords';
import { buildWorkout } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';

async function renderOfflineSettings() {
  const rendered = await renderScreen('Settings', undefined);
  act(() => rendered.services.network.setOnline(false));
  return rendered;
}

test('the unit changes while offline', async () => {
  await renderOfflineSettings();

  fireEvent.press(screen.getByRole('tab', { name: 'lb' }));

  expect(await screen.findByRole('tab', { name: 'lb', selected: true })).toBeOnTheScreen();
});

test('a unit changed offline reaches the server on reconnect', async () => {
  const { services } = await renderOfflineSettings();
  fireEvent.press(screen.getByRole('tab', { name: 'lb' }));
  await screen.findByRole('tab', { name: 'lb', selected: true });

  act(() => services.network.setOnline(true));

  await waitFor(() => expect(services.api.account.unit).toBe('lb'));
});

test('the default rest changes in steps of 15 s', async () => {
  const { services } = await renderScreen('Settings', undefined);
  fireEvent.press(screen.getByRole('button', { name: /Rest timer/ }));

  fireEvent.press(await screen.findByRole('button', { name: 'Increase Default rest' }));

  await waitFor(() => expect(services.api.account.defaultRestSec).toBe(105));
});

test('sign-out says how many changes stay on the phone', async () => {
  const { store } = await renderOfflineSettings();
  await act(() => store.dispatch(saveRecord({ kind: 'workout', data: buildWorkout() })));

  fireEvent.press(screen.getByRole('button', { name: /Sign out/ }));

  expect(await screen.findByText(/^1 change couldn’t be synced/)).toBeOnTheScreen();
});
