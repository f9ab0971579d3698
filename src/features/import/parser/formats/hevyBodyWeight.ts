import { ImportRowError } from '../errors';
import { readWeight } from '../measurements';
import { getNoon } from '../times';
import type { BodyWeightRow } from '../types';
import type { ColumnDefinitions, FormatRow, ImportFormat } from './ImportFormat';

const COLUMNS = {
  date: { names: ['date'], type: 'date' },
  weight: { names: ['weight_kg', 'weight_lbs'], type: 'number' },
} as const satisfies ColumnDefinitions;

function readRow(row: FormatRow<typeof COLUMNS>): BodyWeightRow {
  // Hevy keeps one measurement for each day, and a spreadsheet can drop its time of 00:00.
  const time = getNoon(row.readLocalTime('date'));
  const { weightKg, enteredUnit } = readWeight(row);
  if (!weightKg) {
    throw new ImportRowError('No body weight.');
  }
  return { kind: 'body_weight', time, weightKg, enteredUnit };
}

export const hevyBodyWeightFormat: ImportFormat = {
  source: 'Hevy',
  columns: COLUMNS,
  identifyingColumns: ['date', 'weight'],
  // The training log of an unknown app also has a date and a weight.
  excludedHeaderPattern: /exercise|workout|lift|movement|\b(reps?|repetitions|sets?)\b/,
  readRow,
};
