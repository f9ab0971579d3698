import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { ClientSessionSummary, ClientSummary, TrainerHub } from '../../../api/generated';
import { OTHER_USER } from '../../../testing/profileBuilders';

/** A Friday. */
export const NOW = new Date('2027-01-08T12:00:00.000Z');

export function buildClientSummary(overrides: Partial<ClientSummary> = {}): ClientSummary {
  return {
    linkId: 'link-1',
    user: OTHER_USER,
    joinedAt: '2027-01-06T12:00:00.000Z',
    recentSessions: [],
    schedules: [],
    ...overrides,
  };
}

export function buildSessionSummary(
  date: string,
  overrides: Partial<ClientSessionSummary> = {},
): ClientSessionSummary {
  return {
    id: `session-${date}`,
    title: 'Lower A',
    startedAt: `${date}T09:00:00.000Z`,
    utcOffsetMinutes: 0,
    personalBestExerciseNames: [],
    ...overrides,
  };
}

/** A client with sessions on `sessionDates`, scheduled for Monday, Wednesday and Friday. */
export function buildScheduledClient(displayName: string, sessionDates: string[]): ClientSummary {
  return buildClientSummary({
    user: { ...OTHER_USER, id: displayName, displayName },
    recentSessions: sessionDates.map((date) => buildSessionSummary(date)),
    schedules: [{ scheduledWeekdays: [1, 3, 5], updatedAt: '2026-12-01T12:00:00.000Z' }],
  });
}

export function createTrainerServices(hub: Partial<TrainerHub> = {}): FakeServices {
  const services = createFakeServices();
  services.getCurrentTime = () => NOW;
  Object.assign(services.api.account, { isTrainer: true, trainerBio: 'Strength coach' });
  services.api.setRoute('get', '/trainer/hub', () => ({ clients: [], invites: [], ...hub }));
  return services;
}
