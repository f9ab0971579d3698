import type { MuscleGroup } from '../../../../api/generated';
import { readMeasurements } from '../measurements';
import { getNoon } from '../times';
import type { SetRow } from '../types';
import type { ColumnDefinitions, FormatRow, ImportFormat } from './ImportFormat';

const COLUMNS = {
  date: { names: ['Date'], type: 'date', isRequired: true },
  exercise: { names: ['Exercise'] },
  category: { names: ['Category'] },
  weight: {
    names: ['Weight', 'Weight (kg)', 'Weight (kgs)', 'Weight (lb)', 'Weight (lbs)'],
    type: 'number',
    isRequired: true,
  },
  weightUnit: { names: ['Weight Unit'] },
  reps: { names: ['Reps'], type: 'number', isRequired: true },
  distance: { names: ['Distance'], type: 'number' },
  distanceUnit: { names: ['Distance Unit'] },
  duration: { names: ['Time'] },
  note: { names: ['Comment', 'Notes'] },
} as const satisfies ColumnDefinitions;

const MUSCLE_GROUPS_BY_CATEGORY = new Map<string, MuscleGroup>([
  ['abs', 'core'],
  ['back', 'back'],
  ['biceps', 'biceps'],
  ['cardio', 'cardio'],
  ['chest', 'chest'],
  ['legs', 'quadriceps'],
  ['shoulders', 'shoulders'],
  ['triceps', 'triceps'],
]);

function readRow(row: FormatRow<typeof COLUMNS>): SetRow {
  // A session is a whole day, so a time that a spreadsheet appended to the date is ignored.
  const startTime = getNoon(row.readLocalTime('date'));
  return {
    kind: 'set',
    session: { title: '', note: '', startTime, endTime: startTime },
    exercise: {
      name: row.readName('exercise'),
      muscleGroup: MUSCLE_GROUPS_BY_CATEGORY.get(row.readText('category').toLowerCase()),
    },
    entry: { note: row.readText('note') },
    set: { ...readMeasurements(row), setType: 'normal', done: true },
  };
}

export const fitNotesFormat: ImportFormat = {
  source: 'FitNotes',
  columns: COLUMNS,
  identifyingColumns: ['exercise', 'category'],
  readRow,
};
