import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import type { SetType } from '../../../../api/generated';
import { normalizeName } from '../../../../domain/names';
import { ImportRowError } from '../errors';
import { readMeasurements } from '../measurements';
import { unescapeLineBreaks } from '../text';
import { parseLocalTime } from '../times';
import type { LocalTime, SetRow } from '../types';
import type { ColumnDefinitions, FormatRow, ImportFormat } from './ImportFormat';

const COLUMNS = {
  date: { names: ['Date', 'Datum'], type: 'date', isRequired: true },
  title: { names: ['Workout Name', 'Workout-Name'] },
  sessionDuration: { names: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer'] },
  exercise: { names: ['Exercise Name', 'Name der Übung'] },
  setOrder: { names: ['Set Order', 'Reihenfolge festlegen'], isRequired: true },
  weight: {
    names: ['Weight', 'Weight (kg)', 'Weight (lb)', 'Weight (lbs)', 'kg', 'lb', 'lbs', 'Gewicht'],
    type: 'number',
    isRequired: true,
  },
  weightUnit: { names: ['Weight Unit'] },
  reps: { names: ['Reps', 'Wiederh.'], type: 'number', isRequired: true },
  distance: {
    names: [
      'Distance',
      'Distance (meters)',
      'Distance (m)',
      'Distance (km)',
      'Distance (mi)',
      'Distance (miles)',
      'km',
      'mi',
      'Entfernung',
    ],
    type: 'number',
  },
  distanceUnit: { names: ['Distance Unit'] },
  duration: { names: ['Seconds', 'Sekunden'], type: 'number' },
  note: { names: ['Notes', 'Notizen'] },
  sessionNote: { names: ['Workout Notes', 'Workout-Notizen'] },
  rpe: { names: ['RPE'], type: 'number' },
} as const satisfies ColumnDefinitions;

type Row = FormatRow<typeof COLUMNS>;

/** Strong translates this header into many languages, and keeps its order. */
const STANDARD_HEADER = [
  'date',
  'workout name',
  'duration',
  'exercise name',
  'set order',
  'weight',
  'reps',
  'distance',
  'seconds',
  'notes',
  'workout notes',
  'rpe',
];

const SET_TYPES = new Map<string, SetType>([
  ['w', 'warmup'],
  ['d', 'drop'],
  ['f', 'failure'],
]);

/** Returns true if `cells` is a set in the column order of `STANDARD_HEADER`. */
function isStandardRow(cells: readonly string[]): boolean {
  const getCell = (name: string): string => cells[STANDARD_HEADER.indexOf(name)]?.trim() ?? '';
  const date = getCell('date');
  return (
    (parseLocalTime(date, 'day_first') ?? parseLocalTime(date, 'month_first')) !== null &&
    /^(\d|$)/.test(getCell('duration')) &&
    /\p{L}/u.test(getCell('exercise name')) &&
    /^(\d+|\p{L})$/u.test(getCell('set order')) &&
    /^\d/.test(getCell('reps'))
  );
}

function translateHeader(
  header: readonly string[],
  sampleRows: readonly (readonly string[])[],
): string[] | null {
  const names = header.map(normalizeName);
  const hasStandardShape =
    names.findLastIndex((name) => name !== '') === STANDARD_HEADER.length - 1 &&
    names.every(
      (name, index) => !STANDARD_HEADER.includes(name) || name === STANDARD_HEADER[index],
    );
  const isHeader = !header.some((cell) => /\d/.test(cell));
  return isHeader && hasStandardShape && sampleRows.some(isStandardRow) ? STANDARD_HEADER : null;
}

function readEndTime(row: Row, startTime: LocalTime): LocalTime {
  const endTime = startTime + secondsToMilliseconds(row.readDurationSec('sessionDuration') ?? 0);
  if (row.isInFuture(endTime)) {
    throw new ImportRowError(row.describeCell('sessionDuration', 'ends in the future'));
  }
  return endTime;
}

function readRow(row: Row): SetRow | null {
  const setOrder = row.readText('setOrder');
  if (setOrder.toLowerCase() === 'rest timer') {
    return null;
  }
  const startTime = row.readLocalTime('date');
  return {
    kind: 'set',
    session: {
      title: row.readName('title'),
      note: unescapeLineBreaks(row.readText('sessionNote')),
      startTime,
      endTime: row.readOptional(() => readEndTime(row, startTime)) ?? startTime,
    },
    exercise: { name: row.readName('exercise') },
    entry: { note: unescapeLineBreaks(row.readText('note')) },
    set: {
      ...readMeasurements(row),
      setType: /^\d/.test(setOrder) ? 'normal' : row.readEnum('setOrder', SET_TYPES),
      done: true,
    },
  };
}

export const strongFormat: ImportFormat = {
  source: 'Strong',
  columns: COLUMNS,
  identifyingColumns: ['title', 'exercise'],
  translateHeader,
  readRow,
};
