import type { Limit } from '../../../../domain/limits';
import type { MeasurementColumn } from '../measurements';
import type { RowReader } from '../RowReader';
import type { BodyWeightRow, ImportSource, SetRow } from '../types';

interface ColumnDefinition {
  /** The accepted headers, compared without case or punctuation. Messages use the first. */
  names: readonly [string, ...string[]];
  /** The cells of typed columns determine the file's date order and decimal separator. */
  type?: 'date' | 'number';
  isRequired?: boolean;
}

export type ColumnDefinitions = Readonly<Record<string, ColumnDefinition>>;

export type FormatRow<Columns> = RowReader<(keyof Columns & string) | MeasurementColumn>;

export interface ImportFormat {
  source: ImportSource;
  columns: ColumnDefinitions;
  /** The keys of the columns that together distinguish this format from the others. */
  identifyingColumns: readonly string[];
  /** A file is not in this format if a normalized header cell matches this pattern. */
  excludedHeaderPattern?: RegExp;
  /** Returns the English equivalent of a translated `header`, or null if it is not one. */
  translateHeader?(
    header: readonly string[],
    sampleRows: readonly (readonly string[])[],
  ): readonly string[] | null;
  /** Returns null for a row that is neither imported nor reported. */
  readRow(row: RowReader): SetRow | BodyWeightRow | null;
}

/** The range of a position or a group number, which the server stores as a 32-bit integer. */
export const INDEX_LIMIT: Limit = { min: 0, max: 2 ** 31 - 1 };
