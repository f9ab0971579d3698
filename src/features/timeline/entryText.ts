import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { BodyEntry, WeightUnit } from '../../api/generated';
import { formatWeightDifference } from '../../domain/bodyWeight';
import { parseCalendarDate, type CalendarDate } from '../../domain/dates';
import { formatQuantity } from '../../domain/numbers';
import { formatWeight, getDisplayWeight } from '../../domain/weight';

export function formatEntryWeight(entry: BodyEntry, unit: WeightUnit): string | null {
  return entry.weightKg === null ? null : formatWeight(entry.weightKg, entry.enteredUnit, unit);
}

/** Formats the change from the earlier entry to the later one. Null unless both have a weight. */
export function formatWeightChange(
  first: BodyEntry,
  second: BodyEntry,
  unit: WeightUnit,
): string | null {
  const [earlier, later] = first.date <= second.date ? [first, second] : [second, first];
  if (earlier.weightKg === null || later.weightKg === null) {
    return null;
  }
  const difference =
    getDisplayWeight(later.weightKg, later.enteredUnit, unit) -
    getDisplayWeight(earlier.weightKg, earlier.enteredUnit, unit);
  return formatWeightDifference(difference, unit);
}

export function formatDaysBetween(first: BodyEntry, second: BodyEntry): string {
  const dayCount = Math.abs(
    differenceInCalendarDays(parseCalendarDate(first.date), parseCalendarDate(second.date)),
  );
  return dayCount === 0 ? 'Same day' : formatQuantity(dayCount, 'day');
}

/** Formats a day as "8 Jan", or as "8 Oct ’26" if its year differs from that of `today`. */
export function formatShortDate(calendarDate: CalendarDate, today: Date): string {
  const date = parseCalendarDate(calendarDate);
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM ’yy');
}
