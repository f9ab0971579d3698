import { act, fireEvent, render, screen } from '@testing-library/react-native';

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
