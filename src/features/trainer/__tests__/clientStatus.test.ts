import {
  formatAttentionReason,
  formatPersonalBests,
  getClientStatus,
  listClientStatuses,
} from '../clientStatus';
import { buildClientSummary, buildScheduledClient, buildSessionSummary, NOW } from './builders';

test('the week has done, missed and planned days', () => {
  const { week } = getClientStatus(buildScheduledClient('Ravi', ['2027-01-04']), NOW);

  expect(week).toMatchObject({ doneWeekdays: [1], missedWeekdays: [3], plannedWeekdays: [5] });
});

test('a session at 00:20 on Monday in UTC+5:30 is done on Monday', () => {
  const session = buildSessionSummary('', {
    startedAt: '2027-01-03T18:50:00.000Z',
    utcOffsetMinutes: 330,
  });

  const { week } = getClientStatus(buildClientSummary({ recentSessions: [session] }), NOW);

  expect(week.doneWeekdays).toEqual([1]);
});

test('a day is not missed until it has ended in the time zone of the client', () => {
  const recentSessions = [buildSessionSummary('2027-01-04', { utcOffsetMinutes: -480 })];
  const client = { ...buildScheduledClient('Ravi', []), recentSessions };

  const { week } = getClientStatus(client, new Date('2027-01-07T03:00:00.000Z'));

  expect(week).toMatchObject({ todayWeekday: 3, missedWeekdays: [] });
});

test('a day before the schedule was set is not missed', () => {
  const client = buildClientSummary({
    recentSessions: [buildSessionSummary('2027-01-03')],
    schedules: [{ scheduledWeekdays: [1, 3], updatedAt: '2027-01-05T12:00:00.000Z' }],
  });

  expect(formatAttentionReason(getClientStatus(client, NOW))).toBe('Missed Wed');
});

test('a client who trained on other days than scheduled needs no attention', () => {
  const client = buildScheduledClient('Ravi', ['2027-01-07', '2027-01-05']);

  expect(formatAttentionReason(getClientStatus(client, NOW))).toBeNull();
});

test('a client without sessions is inactive since the link started', () => {
  const client = buildClientSummary({ joinedAt: '2026-12-29T12:00:00.000Z' });

  expect(formatAttentionReason(getClientStatus(client, NOW))).toBe('No session for 10 days');
});

test('personal bests of the previous week are not new', () => {
  const recentSessions = [
    buildSessionSummary('2027-01-04', { personalBestExerciseNames: ['Bench Press'] }),
    buildSessionSummary('2027-01-03', { personalBestExerciseNames: ['Back Squat'] }),
  ];

  const status = getClientStatus(buildClientSummary({ recentSessions }), NOW);

  expect(formatPersonalBests(status)).toBe('Bench Press record');
});

test('clients are ordered by inactivity, missed days and lack of an assignment', () => {
  const clients = [
    buildScheduledClient('On track', ['2027-01-06', '2027-01-04']),
    { ...buildScheduledClient('Unassigned', []), schedules: [] },
    buildScheduledClient('Missed one', ['2027-01-04']),
    buildScheduledClient('Missed two', ['2027-01-02']),
    buildScheduledClient('Inactive', ['2026-12-30']),
  ];

  const names = listClientStatuses(clients, NOW).map(({ summary }) => summary.user.displayName);

  expect(names).toEqual(['Inactive', 'Missed two', 'Missed one', 'Unassigned', 'On track']);
});
