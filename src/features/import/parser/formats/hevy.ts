import type { SetType } from '../../../../api/generated';
import { readMeasurements } from '../measurements';
import { unescapeLineBreaks } from '../text';
import type { SetRow } from '../types';
import {
  type ColumnDefinitions,
  type FormatRow,
  type ImportFormat,
  INDEX_LIMIT,
} from './ImportFormat';

const COLUMNS = {
  title: { names: ['title'], isRequired: true },
  startTime: { names: ['start_time'], type: 'date', isRequired: true },
  endTime: { names: ['end_time'], type: 'date' },
  sessionNote: { names: ['description'] },
  exercise: { names: ['exercise_title'] },
  supersetGroup: { names: ['superset_id'] },
  note: { names: ['exercise_notes'] },
  setType: { names: ['set_type'], isRequired: true },
  weight: { names: ['weight_kg', 'weight_lbs'], type: 'number', isRequired: true },
  reps: { names: ['reps'], type: 'number', isRequired: true },
  distance: { names: ['distance_km', 'distance_miles', 'distance_meters'], type: 'number' },
  duration: { names: ['duration_seconds'], type: 'number' },
  rpe: { names: ['rpe'], type: 'number' },
} as const satisfies ColumnDefinitions;

const SET_TYPES = new Map<string, SetType>([
  ['normal', 'normal'],
  ['warmup', 'warmup'],
  ['dropset', 'drop'],
  ['failure', 'failure'],
]);

function readRow(row: FormatRow<typeof COLUMNS>): SetRow {
  const startTime = row.readLocalTime('startTime');
  return {
    kind: 'set',
    session: {
      title: row.readName('title'),
      note: unescapeLineBreaks(row.readText('sessionNote')),
      startTime,
      endTime: row.readOptional(() => row.readLocalTime('endTime')) ?? startTime,
    },
    exercise: { name: row.readName('exercise') },
    entry: {
      note: unescapeLineBreaks(row.readText('note')),
      supersetGroup: row.readOptional(() => row.readInteger('supersetGroup', INDEX_LIMIT)),
    },
    set: { ...readMeasurements(row), setType: row.readEnum('setType', SET_TYPES), done: true },
  };
}

export const hevyFormat: ImportFormat = {
  source: 'Hevy',
  columns: COLUMNS,
  identifyingColumns: ['exercise'],
  readRow,
};
