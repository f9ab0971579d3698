import type { WorkoutItem } from '../api/generated';
import { formatDuration } from './duration';
import { formatQuantity } from './numbers';
import type { WorkoutTotals } from './totals';

const WEEKDAY_ABBREVIATIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Formats the target of an item: "3 × 5", "3 × 1:00" or "3 sets". */
export function formatItemTarget({
  targetSets,
  targetReps,
  targetDurationSec,
}: Pick<WorkoutItem, 'targetSets' | 'targetReps' | 'targetDurationSec'>): string {
  if (targetReps !== null) return `${targetSets} × ${targetReps}`;
  if (targetDurationSec !== null) return `${targetSets} × ${formatDuration(targetDurationSec)}`;
  return formatQuantity(targetSets, 'set');
}

/** Formats the size of a workout: "5 exercises · 17 sets". */
export function formatWorkoutTotals({ exerciseCount, setCount }: WorkoutTotals): string {
  return `${formatQuantity(exerciseCount, 'exercise')} · ${formatQuantity(setCount, 'set')}`;
}

/** Formats distinct ISO weekdays: "Mon, Thu" or "Every day". */
export function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === WEEKDAY_ABBREVIATIONS.length) return 'Every day';
  return weekdays.map((weekday) => WEEKDAY_ABBREVIATIONS[weekday - 1]).join(', ');
}
