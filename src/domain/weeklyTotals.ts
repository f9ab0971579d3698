import { subWeeks } from 'date-fns/subWeeks';

import type { Session } from '../api/generated';
import type { ExercisesById } from './exercises';
import { filterSessionsByPeriod, getWeekPeriod, type Period } from './periods';
import type { LoggedExercise } from './sets';
import { calculateVolumeKg, countWorkingSets } from './totals';

export interface WeekTotals {
  period: Period;
  sessionCount: number;
  setCount: number;
  volumeKg: number;
  /** The exercises of every session in the week. */
  exercises: LoggedExercise[];
}

/** Totals the week that contains `date`. */
export function calculateWeekTotals(
  sessions: readonly Session[],
  exercisesById: ExercisesById,
  date: Date,
): WeekTotals {
  const period = getWeekPeriod(date);
  const weekSessions = filterSessionsByPeriod(sessions, period);
  const exercises = weekSessions.flatMap((session) => session.exercises);
  return {
    period,
    sessionCount: weekSessions.length,
    setCount: countWorkingSets(exercises),
    volumeKg: calculateVolumeKg(exercises, exercisesById),
    exercises,
  };
}

/** Totals `weekCount` consecutive weeks, oldest first. The last one contains `lastDate`. */
export function listWeeklyTotals(
  sessions: readonly Session[],
  exercisesById: ExercisesById,
  lastDate: Date,
  weekCount: number,
): WeekTotals[] {
  const sessionsInRange = filterSessionsByPeriod(sessions, {
    firstDate: getWeekPeriod(subWeeks(lastDate, weekCount - 1)).firstDate,
    lastDate: getWeekPeriod(lastDate).lastDate,
  });
  return Array.from({ length: weekCount }, (_, index) =>
    calculateWeekTotals(sessionsInRange, exercisesById, subWeeks(lastDate, index)),
  ).reverse();
}
