import { millisecondsInHour } from 'date-fns/constants';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight (kg),Reps,Distance,Seconds,Notes,Workout Notes,RPE';
const LAST_START_TIME = Date.UTC(2025, 11, 31, 18);
const SESSION_INTERVAL_MS = 36 * millisecondsInHour;
const SETS_PER_EXERCISE = 4;

const EXERCISE_NAMES = [
  'Bench Press (Barbell)',
  'Squat (Barbell)',
  'Deadlift (Barbell)',
  'Overhead Press (Barbell)',
  'Bent Over Row (Barbell)',
  'Lat Pulldown (Cable)',
  'Leg Press',
  'Romanian Deadlift (Barbell)',
  'Seated Row (Cable)',
  'Hip Thrust (Barbell)',
  'Garage Lever Press',
];

function listSessionRows(sessionIndex: number, sessionCount: number, setCount: number): string[] {
  const startTime = LAST_START_TIME - (sessionCount - 1 - sessionIndex) * SESSION_INTERVAL_MS;
  const date = new Date(startTime).toISOString().slice(0, 19).replace('T', ' ');
  const topWeight = 60 + 2.5 * Math.floor((sessionIndex / sessionCount) * 30);
  return Array.from({ length: setCount }, (_, setIndex) => {
    const exerciseIndex = sessionIndex * 5 + Math.floor(setIndex / SETS_PER_EXERCISE);
    const exerciseName = EXERCISE_NAMES[exerciseIndex % EXERCISE_NAMES.length];
    const setOrder = (setIndex % SETS_PER_EXERCISE) + 1;
    const weight = topWeight - 5 * (SETS_PER_EXERCISE - setOrder);
    const reps = 5 + ((sessionIndex + setIndex) % 4);
    return `${date},Day ${sessionIndex + 1},1h 5m,${exerciseName},${setOrder},${weight},${reps},0,0,,,`;
  });
}

/** Returns a Strong export with `setCount` sets, spread evenly over `sessionCount` sessions. */
export function generateImportHistory(sessionCount: number, setCount: number): string {
  const rows = Array.from({ length: sessionCount }, (_, sessionIndex) => {
    const extraSetCount = sessionIndex < setCount % sessionCount ? 1 : 0;
    const sessionSetCount = Math.floor(setCount / sessionCount) + extraSetCount;
    return listSessionRows(sessionIndex, sessionCount, sessionSetCount);
  });
  return [HEADER, ...rows.flat(), ''].join('\n');
}
