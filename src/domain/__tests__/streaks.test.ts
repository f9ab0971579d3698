import { calculateWeeklyStreak, summarizeWeek } from '../streaks';
import { buildSession } from './builders';

const FRIDAY = new Date(2027, 0, 8, 18);

function buildSessions(...dates: string[]) {
  return dates.map((date) => buildSession(date, []));
}

describe('calculateWeeklyStreak', () => {
  it('counts consecutive weeks across a year boundary', () => {
    const sessions = buildSessions('2027-01-04', '2027-01-03', '2026-12-28', '2026-12-27');
    expect(calculateWeeklyStreak(sessions, FRIDAY)).toBe(3);
  });

  it('continues while the current week has no session', () => {
    expect(calculateWeeklyStreak(buildSessions('2026-12-30', '2026-12-22'), FRIDAY)).toBe(2);
  });

  it('stops at a week without a session', () => {
    expect(calculateWeeklyStreak(buildSessions('2027-01-05', '2026-12-22'), FRIDAY)).toBe(1);
  });

  it('is 0 if neither the current nor the previous week has a session', () => {
    expect(calculateWeeklyStreak(buildSessions('2026-12-27'), FRIDAY)).toBe(0);
  });

  it('assigns a session to the week of its local day', () => {
    const mondaySession = { startedAt: '2027-01-03T18:50:00.000Z', utcOffsetMinutes: 330 };
    expect(calculateWeeklyStreak([mondaySession, ...buildSessions('2027-01-01')], FRIDAY)).toBe(2);
  });
});

describe('summarizeWeek', () => {
  it('classifies weekdays as done, missed and planned', () => {
    const sessions = buildSessions('2027-01-04', '2027-01-05', '2027-01-03');
    expect(summarizeWeek(sessions, [7, 1, 3, 5, 3], FRIDAY)).toEqual({
      sessionCount: 2,
      doneWeekdays: [1, 2],
      missedWeekdays: [3],
      plannedWeekdays: [5, 7],
      todayWeekday: 5,
    });
  });

  it('counts two sessions on one day as one done weekday', () => {
    expect(summarizeWeek(buildSessions('2027-01-08', '2027-01-08'), [], FRIDAY)).toMatchObject({
      sessionCount: 2,
      doneWeekdays: [5],
    });
  });
});
