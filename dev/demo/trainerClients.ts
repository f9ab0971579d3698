import {
  ARM_ITEMS,
  BEGINNER_ITEMS,
  FULL_BODY_ITEMS,
  GLUTE_ITEMS,
  LEG_ITEMS,
  UPPER_BODY_ITEMS,
} from './itemTemplates';
import type { DemoLifter } from './types';

const LOWER_A = { title: 'Lower A', visibility: 'private', items: LEG_ITEMS } as const;
const LOWER_B = { title: 'Lower B', visibility: 'private', items: GLUTE_ITEMS } as const;
const UPPER_A = { title: 'Upper A', visibility: 'private', items: UPPER_BODY_ITEMS } as const;
const ARMS = { title: 'Arms', visibility: 'private', items: ARM_ITEMS } as const;
const FULL_BODY = { title: 'Full Body', visibility: 'private', items: FULL_BODY_ITEMS } as const;
const FOUNDATIONS = { title: 'Foundations', visibility: 'private', items: BEGINNER_ITEMS } as const;

const LIFTER_DEFAULTS = { trainingHour: 7, sessionCaptions: [], followeeLoginNames: [] };

/** A lifter whose `workouts` the demo trainer assigns. */
export interface DemoClient extends DemoLifter {
  /** The number of most recent days without a session. */
  inactiveDayCount: number;
  bodyWeightKg: number | null;
  /** The trainer's feedback on the last session. */
  feedback: string | null;
}

export const DEMO_TRAINER_BIO =
  'Strength coach for nine years. I write simple programmes for people with busy weeks, and I read every set you log.';

/** All persons and gyms are invented. */
export const DEMO_TRAINER: DemoLifter = {
  ...LIFTER_DEFAULTS,
  loginName: 'lena',
  profile: { handle: 'coach_lena', displayName: 'Lena Marx', gym: 'Ironworks', unit: 'kg' },
  strengthRatio: 0.8,
  historyWeekCount: 6,
  sessionCaptions: ['Coaches train too. In and out before the first client.', null],
  followeeLoginNames: ['sam', 'maya', 'dario', 'ingrid', 'priya'],
  workouts: [
    { ...LOWER_A, weekday: 1 },
    { ...UPPER_A, weekday: 3 },
    { ...FULL_BODY, weekday: 6 },
  ],
};

export const DEMO_CLIENTS: DemoClient[] = [
  {
    ...LIFTER_DEFAULTS,
    loginName: 'tomas',
    profile: { handle: 'tomas_b', displayName: 'Tomas Berg', unit: 'kg' },
    strengthRatio: 0.85,
    historyWeekCount: 10,
    workouts: [
      { ...LOWER_A, weekday: 1 },
      { ...UPPER_A, weekday: 3 },
      { ...FULL_BODY, weekday: 5 },
    ],
    inactiveDayCount: 9,
    bodyWeightKg: 94,
    feedback: null,
  },
  {
    ...LIFTER_DEFAULTS,
    loginName: 'elif',
    profile: { handle: 'elif_d', displayName: 'Elif Demir', gym: 'Ironworks', unit: 'kg' },
    strengthRatio: 0.6,
    historyWeekCount: 14,
    workouts: [
      { ...LOWER_B, weekday: 1 },
      { ...UPPER_A, weekday: 3 },
      { ...LOWER_A, weekday: 6 },
    ],
    inactiveDayCount: 4,
    bodyWeightKg: 64,
    feedback: 'Strong finish. If this week is busy, the first two exercises are enough.',
  },
  {
    ...LIFTER_DEFAULTS,
    loginName: 'ravi',
    profile: { handle: 'ravi_shah', displayName: 'Ravi Shah', gym: 'Ironworks', unit: 'kg' },
    strengthRatio: 0.95,
    historyWeekCount: 30,
    workouts: [
      { ...UPPER_A, weekday: 2 },
      { ...LOWER_A, weekday: 4 },
      { ...ARMS, weekday: 6 },
    ],
    inactiveDayCount: 0,
    bodyWeightKg: 81.6,
    feedback: 'Every rep there. Add 2.5 kg to the first lift next time and keep the rest the same.',
  },
  {
    ...LIFTER_DEFAULTS,
    loginName: 'hana',
    profile: { handle: 'hana_k', displayName: 'Hana Kovac', unit: 'lb' },
    strengthRatio: 0.45,
    historyWeekCount: 8,
    workouts: [
      { ...FOUNDATIONS, weekday: 2 },
      { ...LOWER_B, weekday: 5 },
    ],
    inactiveDayCount: 0,
    bodyWeightKg: null,
    feedback: null,
  },
  {
    ...LIFTER_DEFAULTS,
    loginName: 'jonas',
    profile: { handle: 'jonas_w', displayName: 'Jonas Weber', unit: 'kg' },
    strengthRatio: 0.7,
    historyWeekCount: 0,
    workouts: [],
    inactiveDayCount: 0,
    bodyWeightKg: null,
    feedback: null,
  },
];
