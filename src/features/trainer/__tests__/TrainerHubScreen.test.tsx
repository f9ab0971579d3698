import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { renderScreen } from '../../../testing/renderScreen';
import { pressButton, typeText } from '../../workouts/__tests__/helpers';
import { buildScheduledClient, createTrainerServices } from './builders';

const INVITE = { id: 'invite-1', code: 'K7QM3XPD', expiresAt: '2027-01-15T11:59:00.000Z' };

describe('trainer mode', () => {
  test('cannot be turned on without a bio', async () => {
    await renderScreen('TrainerMode', undefined);

    await pressButton('Turn on trainer mode');

    expect(await screen.findByText('Write a short bio.')).toBeOnTheScreen();
  });

  test('opens the empty hub after it is turned on', async () => {
    const services = createTrainerServices();
    services.api.account.isTrainer = false;
    services.api.setRoute('put', '/trainer/mode', () =>
      Object.assign(services.api.account, { isTrainer: true }),
    );
    await renderScreen('TrainerHub', undefined, { services });

    await pressButton('Become a trainer');
    await typeText('Bio', 'Powerlifting coach');
    await pressButton('Turn on trainer mode');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });

  test('is turned off after a confirmation that names the consequence', async () => {
    const services = createTrainerServices();
    services.api.setRoute('delete', '/trainer/mode', () => ({
      ...services.api.account,
      isTrainer: false,
    }));
    await renderScreen('TrainerMode', undefined, { services });

    await pressButton('Turn off trainer mode');
    await screen.findByText(/^This ends the link with every client/);
    await pressButton('Turn off');

    expect(await screen.findByText('Trainer mode is off')).toBeOnTheScreen();
  });
});

describe('hub', () => {
  test('shows the week of every client from one request', async () => {
    const clients = [
      buildScheduledClient('Ravi Shah', ['2027-01-06', '2027-01-04']),
      buildScheduledClient('Tomas Berg', ['2026-12-30']),
    ];
    const { services } = await renderScreen('TrainerHub', undefined, {
      services: createTrainerServices({ clients }),
    });

    expect(await screen.findByText('No session for 9 days')).toBeOnTheScreen();
    expect(screen.getByText('2 of 6')).toBeOnTheScreen();
    expect(services.api.listRequests('get', '/trainer/hub')).toHaveLength(1);
  });

  test('loads on Retry after a server error', async () => {
    const services = createTrainerServices();
    services.api.setRoute('get', '/trainer/hub', () => createErrorResponse(500, 'internal'));
    await renderScreen('TrainerHub', undefined, { services });
    await screen.findByText('Couldn’t load your clients');
    services.api.setRoute('get', '/trainer/hub', () => ({ clients: [], invites: [INVITE] }));

    await pressButton('Retry');

    expect(await screen.findByText('Invite code · expires in 7 days')).toBeOnTheScreen();
  });
});

describe('invite', () => {
  test('is shared as a deep link', async () => {
    const services = createTrainerServices();
    services.api.setRoute('post', '/trainer/invites', () => INVITE);
    await renderScreen('TrainerHub', undefined, { services });

    await pressButton('Invite client');
    await pressButton('Share invite');

    await waitFor(() => expect(services.sharing.sharedTexts[0]).toContain('knurl://join/K7QM3XPD'));
  });

  test('leaves the hub when it is revoked', async () => {
    const hub = { invites: [INVITE] };
    const services = createTrainerServices(hub);
    services.api.setRoute('delete', '/trainer/invites/{id}', () => {
      hub.invites = [];
    });
    await renderScreen('TrainerHub', undefined, { services });

    await pressButton('Revoke K7QM 3XPD');
    await pressButton('Revoke code');

    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  });
});
