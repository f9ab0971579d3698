import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes/fakeServices';
import { buildSession } from '../../../testing/recordBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { buildUserProfile } from '../../../testing/profileBuilders';

test('shows the follow counts from the server', async () => {
  const services = createFakeServices();
  services.api.setRoute('get', '/users/{id}', () =>
    buildUserProfile({ followerCount: 182, followingCount: 96 }),
  );

  await renderScreen('Tabs', { screen: 'Profile' }, { services });

  expect(await screen.findByText('182')).toBeOnTheScreen();
  expect(screen.getByText('96')).toBeOnTheScreen();
});

test('shows the stored follow counts after a restart without a response', async () => {
  const services = createFakeServices();
  services.api.setRoute('get', '/users/{id}', () => buildUserProfile({ followerCount: 182 }));
  const { store } = await renderScreen('Tabs', { screen: 'Profile' }, { services });
  await screen.findByText('182');
  screen.unmount();
  store.close();
  services.api.setRoute('get', '/users/{id}', () => new Promise(() => {}));

  await renderScreen('Tabs', { screen: 'Profile' }, { services });

  expect(await screen.findByText('182')).toBeOnTheScreen();
});

test('counts the local sessions that are not deleted', async () => {
  const sessions = [buildSession(), buildSession(), buildSession({ deleted: true })];

  await renderScreen(
    'Tabs',
    { screen: 'Profile' },
    { records: sessions.map((data) => ({ kind: 'session', data })) },
  );

  expect(await screen.findByText('2')).toBeOnTheScreen();
});

test('shows the cached account offline, with unknown follow counts as dashes', async () => {
  const { services } = await renderScreen('Tabs', { screen: 'Explore' });
  await act(async () => services.network.setOnline(false));

  fireEvent.press(screen.getByLabelText('Profile'));

  expect(await screen.findByText('@lift_ok')).toBeOnTheScreen();
  expect(screen.getAllByText('–')).toHaveLength(2);
});

test('opens Settings', async () => {
  await renderScreen('Tabs', { screen: 'Profile' });

  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});
