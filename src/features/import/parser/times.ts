import { millisecondsInDay, millisecondsInSecond, secondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '../../../domain/dates';
import { ImportFileError } from './errors';
import { parseMonthName } from './monthNames';
import type { TableCell } from './table';
import type { LocalTime } from './types';

export type DateOrder = 'day_first' | 'month_first';

type DateParts = [year: number, month: number | null, day: number];

const YEAR_FIRST_DATE = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?/;
const YEAR_LAST_DATE = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{2})/;
const DAY_AND_MONTH_NAME =
  /^(\d{1,2})\.?[ /-](?:de )?(\p{L}+|\d{1,2}[月월])\.?,?[ /-](?:de )?(\d{4}|\d{2})/u;
const MONTH_NAME_AND_DAY = /^(\p{L}+)\.? (\d{1,2}),? (\d{4})/u;
/** The weekday of "Saturday, March 16, 2024". */
const LEADING_WEEKDAY = /^[\p{L}-]+\.?,\s+/u;
const TIME_SEPARATOR = /^(?:T|,? (?:at )?)/i;
const TIME_OF_DAY = /^(\d{1,2})[:.]([0-5]\d)(?:[:.]([0-5]\d(?:\.\d+)?))? ?(?:([ap])\.? ?m\.?)?$/i;
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const SERIAL_DATE_OF_UNIX_EPOCH = 25_569;
/** The time of a date that has none. */
const NOON_SEC = secondsInDay / 2;

const CLOCK_DURATION = /^(\d+):([0-5]\d):([0-5]\d)$/;
const UNIT_DURATION =
  /^(?=\d)(?:(\d+) ?d ?)?(?:(\d+) ?hr? ?)?(?:(\d+) ?m(?:in)? ?)?(?:(\d+) ?s(?:ec)?)?$/i;

function convertToSeconds(hours: number, minutes: number, seconds: number): number {
  return (hours * 60 + minutes) * 60 + seconds;
}

export function getLocalDate(time: LocalTime): CalendarDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function getNoon(time: LocalTime): LocalTime {
  return time - (time % millisecondsInDay) + NOON_SEC * millisecondsInSecond;
}

/** Returns the order of day and month in the numeric dates of a file. Throws if it is ambiguous. */
export function detectDateOrder(cells: readonly TableCell[]): DateOrder {
  const dates = cells.flatMap(({ lineNumber, text }) => {
    const [date, first, separator, second] =
      YEAR_LAST_DATE.exec(text.replace(LEADING_WEEKDAY, '')) ?? [];
    return date
      ? [{ lineNumber, date, separator, first: Number(first), second: Number(second) }]
      : [];
  });
  const dayFirstDate = dates.find(({ first, second }) => first > 12 && second <= 12);
  const monthFirstDate = dates.find(({ first, second }) => first <= 12 && second > 12);
  const remedy = 'Use the original export, or save the dates like 2024-03-09 18:05.';

  if (dayFirstDate && monthFirstDate) {
    throw new ImportFileError(
      `The dates mix day and month order: line ${dayFirstDate.lineNumber} has “${dayFirstDate.date}” and line ${monthFirstDate.lineNumber} has “${monthFirstDate.date}”. ${remedy}`,
    );
  }
  if (monthFirstDate) {
    return 'month_first';
  }
  // Locales that separate with dots put the day first.
  const ambiguousDate = dates.find((date) => date.separator !== '.' && date.first !== date.second);
  if (ambiguousDate && !dayFirstDate) {
    throw new ImportFileError(
      `The date “${ambiguousDate.date}” on line ${ambiguousDate.lineNumber} could have the day or the month first. ${remedy}`,
    );
  }
  return 'day_first';
}

/** Matches the date at the start of `text`, and returns its parts and its length. */
function matchDate(text: string, order: DateOrder): [DateParts, number] | null {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) {
    const [date, year, month, day] = yearFirst;
    return [[Number(year), Number(month), Number(day)], date.length];
  }
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const [date, first, , second, year] = yearLast;
    const [day, month] = order === 'day_first' ? [first, second] : [second, first];
    return [[Number(year), Number(month), Number(day)], date.length];
  }
  const dayAndName = DAY_AND_MONTH_NAME.exec(text);
  if (dayAndName) {
    const [date, day, monthName = '', year] = dayAndName;
    return [[Number(year), parseMonthName(monthName), Number(day)], date.length];
  }
  const nameAndDay = MONTH_NAME_AND_DAY.exec(text);
  if (nameAndDay) {
    const [date, monthName = '', day, year] = nameAndDay;
    return [[Number(year), parseMonthName(monthName), Number(day)], date.length];
  }
  return null;
}

/** Parses "18:05", "18:05:30" or "6:05 PM" to seconds after midnight. */
function parseTimeOfDay(text: string): number | null {
  const [, hourText, minutes, seconds = '0', period] = TIME_OF_DAY.exec(text) ?? [];
  const hour = Number(hourText);
  if (hourText === undefined || hour > (period ? 12 : 23)) {
    return null;
  }
  const periodStartHour = period?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = period ? periodStartHour + (hour % 12) : hour;
  return convertToSeconds(hourOfDay, Number(minutes), Number(seconds));
}

/** Parses a spreadsheet's count of days since 30 December 1899. */
function parseSerialDate(text: string): LocalTime {
  const dayCount = Number(text.replace(',', '.')) - SERIAL_DATE_OF_UNIX_EPOCH;
  const defaultTimeSec = /[.,]/.test(text) ? 0 : NOON_SEC;
  return (Math.round(dayCount * secondsInDay) + defaultTimeSec) * millisecondsInSecond;
}

/**
 * Parses a date with an optional time, or returns null. date-fns' `parse` is not used, because it
 * shifts a time that daylight saving skips in the device's zone, which would change derived ids.
 */
export function parseLocalTime(cellText: string, order: DateOrder): LocalTime | null {
  if (SERIAL_DATE.test(cellText)) {
    return parseSerialDate(cellText);
  }
  const text = cellText.normalize('NFKC').replace(/\s+/g, ' ').replace(LEADING_WEEKDAY, '');
  const match = matchDate(text, order);
  if (match === null) {
    return null;
  }
  const [[writtenYear, month, day], dateLength] = match;
  const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
  const timeText = text.slice(dateLength);
  const timeSec = timeText === '' ? NOON_SEC : parseTimeOfDay(timeText.replace(TIME_SEPARATOR, ''));
  if (month === null || timeSec === null || !isExists(year, month - 1, day)) {
    return null;
  }
  return Date.UTC(year, month - 1, day) + Math.round(timeSec * millisecondsInSecond);
}

/** Parses "1:05:00" or "1h 5m" to seconds, or returns null. "1:05" has no certain unit. */
export function parseDuration(text: string): number | null {
  const clock = CLOCK_DURATION.exec(text);
  if (clock) {
    return convertToSeconds(Number(clock[1]), Number(clock[2]), Number(clock[3]));
  }
  const units = UNIT_DURATION.exec(text);
  if (units) {
    const [, days = 0, hours = 0, minutes = 0, seconds = 0] = units;
    return convertToSeconds(Number(days) * 24 + Number(hours), Number(minutes), Number(seconds));
  }
  // A spreadsheet can save the duration 0:01:30 as the time of day 12:01:30 AM.
  return /[ap]m$/i.test(text) ? parseTimeOfDay(text) : null;
}
