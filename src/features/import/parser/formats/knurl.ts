import { validate as isUuid } from 'uuid';

import type { Equipment, MeasurementType, SetType } from '../../../../api/generated';
import { EQUIPMENT_LABELS, MUSCLE_GROUPS } from '../../../../domain/exercises';
import { type Limit, LIMITS } from '../../../../domain/limits';
import { ImportRowError } from '../errors';
import { readMeasurements } from '../measurements';
import type { SetRow } from '../types';
import {
  type ColumnDefinitions,
  type FormatRow,
  type ImportFormat,
  INDEX_LIMIT,
} from './ImportFormat';

/** The columns of Knurl's own export, in file order. */
export const KNURL_COLUMNS = {
  title: { names: ['session_title'] },
  startTime: { names: ['start_time'], type: 'date', isRequired: true },
  endTime: { names: ['end_time'], type: 'date' },
  utcOffset: { names: ['utc_offset_minutes'] },
  sessionNote: { names: ['session_note'] },
  position: { names: ['exercise_number'] },
  exercise: { names: ['exercise_name'] },
  setNumber: { names: ['set_number'] },
  setType: { names: ['set_type'], isRequired: true },
  weight: { names: ['weight'], type: 'number', isRequired: true },
  weightUnit: { names: ['weight_unit'] },
  reps: { names: ['reps'], type: 'number', isRequired: true },
  duration: { names: ['duration_seconds'], type: 'number' },
  distance: { names: ['distance_meters'], type: 'number' },
  rpe: { names: ['rpe'], type: 'number' },
  done: { names: ['done'] },
  completionTime: { names: ['completion_time'], type: 'date' },
  note: { names: ['exercise_note'] },
  restSec: { names: ['rest_seconds'] },
  supersetGroup: { names: ['superset_group'] },
  muscleGroup: { names: ['muscle_group'] },
  equipment: { names: ['equipment'] },
  measurementType: { names: ['measurement_type'] },
  exerciseId: { names: ['exercise_id'] },
  sessionId: { names: ['session_id'] },
} as const satisfies ColumnDefinitions;

/**
 * The export prefixes an apostrophe to matching text, so that a spreadsheet does not evaluate it.
 * Text that starts with an apostrophe is included, which makes the escape reversible.
 */
export const ESCAPED_TEXT_PATTERN = /^['=+\-@\t\r]/;

export type KnurlColumn = keyof typeof KNURL_COLUMNS;
type Row = FormatRow<typeof KNURL_COLUMNS>;

function mapByName<Value extends string>(values: readonly Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value, value]));
}

const UTC_OFFSET_LIMIT: Limit = { min: -1080, max: 1080 };
/** A spreadsheet would translate "true" and "false" into its own language. */
const BOOLEANS = new Map([
  ['yes', true],
  ['no', false],
]);
const SET_TYPES = mapByName<SetType>(['normal', 'warmup', 'drop', 'failure']);
const MUSCLE_GROUPS_BY_NAME = mapByName(MUSCLE_GROUPS);
// The cast restores the key type that `Object.keys` erases.
const EQUIPMENT_BY_NAME = mapByName(Object.keys(EQUIPMENT_LABELS) as Equipment[]);
const MEASUREMENT_TYPES = mapByName<MeasurementType>([
  'weight_reps',
  'bodyweight_reps',
  'assisted_reps',
  'duration',
  'distance_duration',
]);

function readEscapedText(row: Row, column: KnurlColumn): string {
  const text = row.readText(column);
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

function readOptionalEnum<Value>(
  row: Row,
  column: KnurlColumn,
  values: ReadonlyMap<string, Value>,
): Value | undefined {
  return row.readText(column) === '' ? undefined : row.readEnum(column, values);
}

function readId(row: Row, column: KnurlColumn): string | undefined {
  const id = row.readText(column).toLowerCase();
  if (id !== '' && !isUuid(id)) {
    throw new ImportRowError(row.describeCell(column, 'isn’t an id from Knurl, so leave it empty'));
  }
  return id || undefined;
}

function readRow(row: Row): SetRow {
  const startTime = row.readLocalTime('startTime');
  const hasCompletionTime = row.readText('completionTime') !== '';
  return {
    kind: 'set',
    session: {
      sourceId: readId(row, 'sessionId'),
      title: readEscapedText(row, 'title'),
      note: readEscapedText(row, 'sessionNote'),
      startTime,
      endTime: row.readOptional(() => row.readLocalTime('endTime')) ?? startTime,
      utcOffsetMinutes: row.readInteger('utcOffset', UTC_OFFSET_LIMIT) ?? undefined,
    },
    exercise: {
      sourceId: readId(row, 'exerciseId'),
      name: readEscapedText(row, 'exercise'),
      muscleGroup: readOptionalEnum(row, 'muscleGroup', MUSCLE_GROUPS_BY_NAME),
      equipment: readOptionalEnum(row, 'equipment', EQUIPMENT_BY_NAME),
      measurementType: readOptionalEnum(row, 'measurementType', MEASUREMENT_TYPES),
    },
    entry: {
      position: row.readInteger('position', INDEX_LIMIT),
      note: readEscapedText(row, 'note'),
      restSec: row.readInteger('restSec', LIMITS.restSec),
      supersetGroup: row.readInteger('supersetGroup', INDEX_LIMIT),
    },
    set: {
      ...readMeasurements(row),
      setType: row.readEnum('setType', SET_TYPES),
      done: readOptionalEnum(row, 'done', BOOLEANS) ?? true,
      completionTime: hasCompletionTime ? row.readLocalTime('completionTime') : undefined,
    },
  };
}

export const knurlFormat: ImportFormat = {
  source: 'Knurl',
  columns: KNURL_COLUMNS,
  identifyingColumns: ['title', 'exercise'],
  readRow,
};
