import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FAKE_USER_ID } from '../../../../dev/fakes/api/FakeApi';
import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { App } from '../../../App';
import { signIn } from '../credentials';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitHandle(handle: string) {
  services.api.account.handle = null;
  render(<App services={services} />);
  await pressButton('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Handle'), handle);
  await pressButton('Save');
}

test('a returning user arrives at Feed', async () => {
  render(<App services={services} />);

  await pressButton('Sign in');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('a failed sign-in can be retried from its toast', async () => {
  services.network.setOnline(false);
  render(<App services={services} />);
  await pressButton('Sign in');
  await screen.findByText(/Can’t reach Knurl/);
  services.network.setOnline(true);

  await pressButton('Retry');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('a new user arrives at Feed after Profile setup', async () => {
  await submitHandle('lift_ok');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('a handle of 2 characters is refused', async () => {
  await submitHandle('ab');

  expect(await screen.findByText('Use between 3 and 20 characters.')).toBeOnTheScreen();
});

test('a taken handle is reported at its field', async () => {
  services.api.setRoute('patch', '/me', () => createErrorResponse(409, 'handle_taken'));

  await submitHandle('nadia');

  expect(await screen.findByText('@nadia is taken. Try another.')).toBeOnTheScreen();
});

test('a 401 returns the user to Sign-in', async () => {
  await signIn(services);
  render(<App services={services} />);
  await screen.findByText('Follow people or explore workouts');
  services.api.setRoute('get', '/sync', () => createErrorResponse(401, 'unauthorized'));

  act(() => services.appState.enterForeground());

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('an unreadable token storage shows Retry and keeps the user signed in', async () => {
  await signIn(services);
  jest.spyOn(services.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Locked'));
  render(<App services={services} />);

  await pressButton('Retry');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test.each([
  'device/userId',
  `${FAKE_USER_ID}/cache/account`,
  `${FAKE_USER_ID}/cache/catalogue`,
  `${FAKE_USER_ID}/cache/pullProgress`,
  `${FAKE_USER_ID}/cache/conflicts/1`,
  `${FAKE_USER_ID}/records/workout/1`,
  `${FAKE_USER_ID}/syncDevice`,
  `${FAKE_USER_ID}/unsentPreferences`,
  `${FAKE_USER_ID}/uploads/1`,
  `${FAKE_USER_ID}/activeSession`,
  `${FAKE_USER_ID}/watch`,
])('the app opens after the user sets aside the corrupt value of %s', async (key) => {
  await signIn(services);
  services.storage.values.set(key, '{');
  render(<App services={services} />);

  await pressButton('Set aside and continue');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('Retry leaves a corrupt value under its key', async () => {
  await signIn(services);
  services.storage.values.set(`${FAKE_USER_ID}/activeSession`, '{');
  render(<App services={services} />);

  await pressButton('Retry');

  expect(await screen.findByText('Some data on this phone is damaged')).toBeOnTheScreen();
  expect(services.storage.values.get(`${FAKE_USER_ID}/activeSession`)).toBe('{');
});

test('a value of a later format version cannot be set aside', async () => {
  await signIn(services);
  services.storage.values.set(`${FAKE_USER_ID}/activeSession`, '{"formatVersion":2,"value":{}}');

  render(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set aside and continue' })).toBeNull();
});

test('a corrupt session can be set aside from Progress', async () => {
  await signIn(services);
  services.storage.values.set(`${FAKE_USER_ID}/records/session/1`, '{');
  render(<App services={services} />);
  fireEvent.press(await screen.findByText('Progress'));
  const button = await screen.findByRole('button', { name: 'Set aside and continue' });

  await act(async () => fireEvent.press(button));

  expect(await screen.findByText('Watch your strength grow')).toBeOnTheScreen();
});
