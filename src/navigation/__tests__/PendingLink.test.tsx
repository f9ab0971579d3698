import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { createErrorResponse } from '../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../dev/fakes/fakeServices';
import { App } from '../../App';
import { buildUserProfile, OTHER_USER } from '../../testing/profileBuilders';
import { renderScreen } from '../../testing/renderScreen';

const PROFILE_URL = `knurl://profile/${OTHER_USER.id}`;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.setRoute('get', '/users/{id}', () => buildUserProfile());
});

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openUrl(url: string): Promise<void> {
  await act(async () => services.links.openUrl(url));
}

test('the launch URL opens above the tabs', async () => {
  services.links.initialUrl = PROFILE_URL;
  await renderScreen('Tabs', undefined, { services });
  await screen.findByText('@nadia');

  await pressButton('Back');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
});

test('the launch URL opens after sign-in and Profile setup', async () => {
  services.links.initialUrl = PROFILE_URL;
  services.api.account.handle = null;
  render(<App services={services} />);

  await pressButton('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Handle'), 'lift_ok');
  await pressButton('Save');

  expect(await screen.findByText('@nadia')).toBeOnTheScreen();
});

test('the sign-in redirect does not replace a link opened on Sign-in', async () => {
  render(<App services={services} />);
  await openUrl(PROFILE_URL);

  await openUrl('knurl://sign-in?code=abc');
  await pressButton('Sign in');

  expect(await screen.findByText('@nadia')).toBeOnTheScreen();
});

describe('a link opened on Sign-in before a restart', () => {
  beforeEach(async () => {
    render(<App services={services} />);
    await screen.findByRole('button', { name: 'Sign in' });
    await openUrl(PROFILE_URL);
    screen.unmount();
  });

  test('opens after sign-in', async () => {
    render(<App services={services} />);

    await pressButton('Sign in');

    expect(await screen.findByText('@nadia')).toBeOnTheScreen();
  });

  test('expires after an hour', async () => {
    render(
      <App
        services={{ ...services, getCurrentTime: () => addMinutes(services.getCurrentTime(), 61) }}
      />,
    );

    await pressButton('Sign in');

    expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
  });
});

test('an opened link does not open again after the next sign-in', async () => {
  services.links.initialUrl = PROFILE_URL;
  services.api.setRoute('post', '/follows', () => createErrorResponse(401, 'unauthorized'));
  render(<App services={services} />);
  await pressButton('Sign in');
  await pressButton('Follow Nadia Okafor');

  await pressButton('Sign in');

  expect(await screen.findByText('Follow people or explore workouts')).toBeOnTheScreen();
  expect(screen.queryByText('@nadia')).toBeNull();
});

test.each([
  ['workout', 'Workout unavailable'],
  ['post', 'Post unavailable'],
  ['profile', 'Profile unavailable'],
])('a link to a hidden %s shows its unavailable state', async (type, expectedTitle) => {
  services.api.setRoute('get', '/users/{id}', () => createErrorResponse(404, 'not_found'));
  await renderScreen('Tabs', undefined, { services });

  await openUrl(`knurl://${type}/${OTHER_USER.id}`);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a malformed link shows its own state', async () => {
  await renderScreen('Tabs', undefined, { services });

  await openUrl('knurl://workout/123');

  expect(await screen.findByText('This link doesn’t work')).toBeOnTheScreen();
});
