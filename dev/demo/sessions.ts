import { addMinutes, addSeconds, getISODay, startOfDay, subDays } from 'date-fns';

import type { Session, SessionExercise, Workout } from '../../src/api/generated';
import { getUtcOffsetMinutes } from '../../src/domain/dates';
import { buildExerciseHistory } from '../../src/domain/exerciseHistory';
import type { ExercisesById } from '../../src/domain/exercises';
import { detectSessionPersonalBests } from '../../src/domain/personalBests';
import { createSeededId, getSeededFraction } from './seeds';
import { generateSets } from './sets';
import type { DemoLifter } from './types';

const SKIP_PROBABILITY = 0.08;
const YEARLY_GAIN = 0.24;
const DAILY_VARIATION = 0.025;
/** A training block, newest week first: it starts with a deload and ends with a peak. */
const BLOCK_WEEK_RATIOS = [1.012, 1, 1, 1, 1, 1, 1, 1, 0.995, 0.975];
const SET_DURATION_SEC = 45;

/** Generates a session on each scheduled day of the lifter's history, in chronological order. */
export function generateSessions(
  lifter: DemoLifter,
  workouts: Workout[],
  exercisesById: ExercisesById,
  now: Date,
): Session[] {
  const sessions: Session[] = [];
  for (let ageDays = lifter.historyWeekCount * 7; ageDays >= 0; ageDays -= 1) {
    const id = createSeededId(lifter.loginName, 'session', ageDays);
    const day = startOfDay(subDays(now, ageDays));
    const workout = workouts.find(({ scheduledWeekdays }) =>
      scheduledWeekdays.includes(getISODay(day)),
    );
    if (!workout || getSeededFraction(id, 'skip') < SKIP_PROBABILITY) {
      continue;
    }
    const start = addMinutes(day, (lifter.trainingHour + getSeededFraction(id, 'start')) * 60);
    const exercises = generateExercises(id, workout, exercisesById, ageDays);
    sessions.push(createSession(id, workout, start, exercises));
  }
  const finishedSessions = sessions.filter(({ endedAt }) => endedAt <= now.toISOString());
  const history = buildExerciseHistory(finishedSessions);
  return finishedSessions.map((session) => ({
    ...session,
    personalBests: detectSessionPersonalBests(session, history, exercisesById),
  }));
}

/** Returns the lifter's strength `ageDays` ago as a fraction of today's. */
function calculateProgress(seed: string, ageDays: number): number {
  const trend = 1 - (YEARLY_GAIN * ageDays) / 365;
  const variation = (getSeededFraction(seed, 'variation') - 0.5) * DAILY_VARIATION;
  const blockWeekIndex = Math.floor(ageDays / 7) % BLOCK_WEEK_RATIOS.length;
  return (trend + variation) * (BLOCK_WEEK_RATIOS[blockWeekIndex] ?? 1);
}

function generateExercises(
  sessionId: string,
  workout: Workout,
  exercisesById: ExercisesById,
  ageDays: number,
): SessionExercise[] {
  return workout.items.map((item) => {
    const exercise = exercisesById.get(item.exerciseId);
    if (!exercise) {
      throw new Error(`The catalogue has no exercise with id ${item.exerciseId}.`);
    }
    const id = createSeededId(sessionId, item.position);
    return {
      id,
      exerciseId: item.exerciseId,
      note: null,
      restSec: item.restSec,
      supersetGroup: item.supersetGroup,
      sets: generateSets(item, exercise, calculateProgress(id, ageDays), id),
    };
  });
}

function createSession(
  id: string,
  workout: Workout,
  start: Date,
  exercises: SessionExercise[],
): Session {
  const durationSec = exercises.reduce(
    (total, { sets, restSec }) => total + sets.length * (SET_DURATION_SEC + (restSec ?? 0)),
    0,
  );
  const durationRatio = 0.85 + getSeededFraction(id, 'duration') * 0.3;
  const endedAt = addSeconds(start, durationSec * durationRatio).toISOString();
  return {
    id,
    createdAt: endedAt,
    updatedAt: endedAt,
    deleted: false,
    userId: workout.ownerId,
    workoutId: workout.id,
    title: workout.title,
    note: null,
    startedAt: start.toISOString(),
    endedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(start),
    exercises,
    personalBests: [],
    importId: null,
  };
}
