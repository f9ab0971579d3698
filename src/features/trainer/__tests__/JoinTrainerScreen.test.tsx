import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { OTHER_USER } from '../../../testing/profileBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, typeText } from '../../workouts/__tests__/helpers';

const TRAINER = { user: { ...OTHER_USER, isTrainer: true }, bio: 'Strength coach' };
const LINK = { id: 'link-1', trainer: TRAINER, joinedAt: '2027-01-08T12:00:00.000Z' };

function createInviteServices(): FakeServices {
  const services = createFakeServices();
  services.api.setRoute('post', '/trainer/join/preview', () => TRAINER);
  services.api.setRoute('post', '/trainer/join', () => LINK);
  return services;
}

async function submitCode(services: FakeServices, code: string): Promise<void> {
  await renderScreen('JoinTrainer', undefined, { services });
  await typeText('Invite code', code);
  await pressButton('Continue');
}

test('a linked code shows the trainer and their access without being consumed', async () => {
  const services = createInviteServices();

  await renderScreen('JoinTrainer', { code: 'k7qm3xpd' }, { services });

  expect(await screen.findByText('Strength coach')).toBeOnTheScreen();
  expect(screen.getByText('Your trainer can’t')).toBeOnTheScreen();
  expect(services.api.listRequests('post', '/trainer/join')).toEqual([]);
});

test('accepting sends the code in upper case, without spaces and hyphens', async () => {
  const services = createInviteServices();
  await submitCode(services, ' k7qm - 3xpd');

  await pressButton('Accept and join');

  await screen.findByText(/^Nadia Okafor is now your trainer/);
  expect(services.api.listRequests('post', '/trainer/join')).toMatchObject([
    { body: { code: 'K7QM3XPD' } },
  ]);
});

test('an incomplete code is not sent', async () => {
  const services = createInviteServices();

  await submitCode(services, 'K7QM');

  await screen.findByText('Enter the 8 letters and numbers of your code.');
  expect(services.api.listRequests('post', '/trainer/join/preview')).toEqual([]);
});

test.each([
  ['invite_not_found', 404, /^That code isn’t right/],
  ['invite_expired', 410, /^That code has expired/],
  ['invite_used', 409, /^That code has already been used/],
  ['own_invite', 409, /^That’s your own code/],
  ['already_has_trainer', 409, /^You already have a trainer/],
  ['invite_attempts_exceeded', 429, /^That’s 10 wrong codes/],
] as const)('%s has its own message', async (errorCode, status, expectedMessage) => {
  const services = createFakeServices();
  services.api.setRoute('post', '/trainer/join/preview', () =>
    createErrorResponse(status, errorCode),
  );

  await submitCode(services, 'K7QM3XPD');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('the consent screen reports a code that was used in the meantime', async () => {
  const services = createInviteServices();
  services.api.setRoute('post', '/trainer/join', () => createErrorResponse(409, 'invite_used'));
  await submitCode(services, 'K7QM3XPD');

  await pressButton('Accept and join');

  expect(await screen.findByText(/^That code has already been used/)).toBeOnTheScreen();
});

test('a client ends the link after confirmation', async () => {
  const services = createFakeServices();
  services.api.setRoute('get', '/me/trainer', () => ({ link: LINK }));
  services.api.setRoute('delete', '/trainer/links/{id}', () => undefined);
  await renderScreen('OwnTrainer', undefined, { services });

  await pressButton('End link');
  await screen.findByText('End link with Nadia Okafor?');
  await pressButton('End link now');

  expect(await screen.findByText('Link with Nadia Okafor ended')).toBeOnTheScreen();
});
