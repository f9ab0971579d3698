import type { BodyWeight, GraphRange, WeightUnit } from '../api/generated';
import { formatCalendarDate, parseCalendarDate, toCalendarDate, type CalendarDate } from './dates';
import { formatDifference, roundToDecimals } from './numbers';
import { getRangeStart } from './progressGraph';
import { getDisplayWeight } from './weight';

export type DatedWeight = Pick<BodyWeight, 'date' | 'weightKg' | 'enteredUnit'>;

interface BodyWeightPoint {
  date: CalendarDate;
  timestamp: number;
  /** The weight as it is displayed, in the requested unit. */
  value: number;
}

/** Lists the points of `range`, oldest first. `entries` must be newest first. */
export function listBodyWeightPoints(
  entries: readonly DatedWeight[],
  range: GraphRange,
  unit: WeightUnit,
  today: Date,
): BodyWeightPoint[] {
  const firstDate = range === 'all_time' ? '' : toCalendarDate(getRangeStart(range, today));
  return entries
    .filter(({ date }) => date >= firstDate)
    .map(({ date, weightKg, enteredUnit }) => ({
      date,
      timestamp: parseCalendarDate(date).getTime(),
      value: getDisplayWeight(weightKg, enteredUnit, unit),
    }))
    .reverse();
}

/** Formats the difference of two displayed weights with its sign: "−2.4 kg". */
export function formatWeightDifference(difference: number, unit: WeightUnit): string {
  return formatDifference(difference, (magnitude) => `${roundToDecimals(magnitude, 2)} ${unit}`);
}

/** Formats the change from the first to the last of `points`: "−2.4 kg since 8 October". */
export function formatBodyWeightChange(
  points: readonly BodyWeightPoint[],
  unit: WeightUnit,
  today: Date,
): string {
  const [first, last] = [points.at(0), points.at(-1)];
  if (!first || !last) return 'No entries in this period';
  if (first === last) return '1 entry in this period';
  const change = formatWeightDifference(last.value - first.value, unit);
  return `${change} since ${formatCalendarDate(first.date, today)}`;
}
