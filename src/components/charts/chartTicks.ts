import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

/** Inclusive bounds in milliseconds since the Unix epoch. */
export interface TimeRange {
  start: number;
  end: number;
}

interface DateTick {
  timestamp: number;
  label: string;
}

const DAY = { startOf: startOfDay, add: addDays, pattern: 'd MMM' };
const MONTH = { startOf: startOfMonth, add: addMonths, pattern: 'MMM' };
const YEAR = { startOf: startOfYear, add: addYears, pattern: 'yyyy' };

/** In ascending order of duration. */
const DATE_INTERVALS = [
  ...[1, 2, 4, 7, 10, 14].map((step) => ({ ...DAY, step })),
  ...[1, 2, 3].map((step) => ({ ...MONTH, step })),
  ...[4, 6].map((step) => ({ ...MONTH, step, pattern: 'MMM ’yy' })),
  ...[1, 2, 5, 10, 25].map((step) => ({ ...YEAR, step })),
];

/**
 * Returns at most `maxCount` ticks on local calendar boundaries within `range`. A range within
 * one day has a single tick at its start.
 */
export function calculateDateTicks(range: TimeRange, maxCount: number): DateTick[] {
  if (isSameDay(range.start, range.end)) {
    return [{ timestamp: range.start, label: format(range.start, DAY.pattern) }];
  }
  for (const { startOf, add, step, pattern } of DATE_INTERVALS) {
    const boundary = startOf(range.start);
    const firstDate = boundary.getTime() < range.start ? add(boundary, 1) : boundary;
    const timestamps = Array.from({ length: maxCount + 1 }, (_, index) =>
      add(firstDate, index * step).getTime(),
    ).filter((timestamp) => timestamp <= range.end);
    if (timestamps.length <= maxCount) {
      return timestamps.map((timestamp) => ({ timestamp, label: format(timestamp, pattern) }));
    }
  }
  return [];
}

/**
 * Returns ascending round ticks that enclose `values`, with about `intervalCount` intervals.
 * Integer values produce integer ticks, and non-negative values produce non-negative ticks.
 */
export function calculateValueTicks(values: readonly number[], intervalCount: number): number[] {
  if (values.length === 0) {
    return [];
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = max > min ? max - min : Math.abs(max) / 10;
  const minStep = values.every(Number.isInteger) ? 1 : 0.1;
  const step = roundUpStep(Math.max(minStep, span / intervalCount));
  // The first tick is below `min` where possible, which keeps the line off the time axis.
  const firstIndex = min === 0 ? 0 : Math.ceil(min / step) - 1;
  const tickCount = Math.max(3, Math.ceil(max / step) - firstIndex + 1);
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * step).toFixed(1)),
  );
}

/** Rounds `step` up to 1, 2 or 5 times a power of ten. */
function roundUpStep(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= step) ?? 10);
}
