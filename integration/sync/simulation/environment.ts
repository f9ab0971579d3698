import type { History } from './history';
import type { Random } from './Random';
import type { Scheduler } from './Scheduler';

/** In the server's past, so that the server clamps only the time of a clock that is set ahead. */
export const START_TIME_MS = Date.parse('2025-03-03T10:00:00.000Z');

/** The state that the devices of one simulation share. */
export interface Environment {
  random: Random;
  scheduler: Scheduler;
  history: History;
  stepNumber: number;
  areFaultsEnabled: boolean;
  /** Each function delivers a request that has already timed out on its device. */
  delayedDeliveries: (() => Promise<unknown>)[];
  logEvent: (event: string) => void;
}
