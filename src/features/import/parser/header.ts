import { normalizeName, splitNormalizedWords } from '../../../domain/names';
import { ENCODING_REMEDY, ImportFileError } from './errors';
import { fitNotesFormat } from './formats/fitNotes';
import { hevyFormat } from './formats/hevy';
import { hevyBodyWeightFormat } from './formats/hevyBodyWeight';
import type { ImportFormat } from './formats/ImportFormat';
import { knurlFormat } from './formats/knurl';
import { strongFormat } from './formats/strong';
import type { HeaderColumn } from './RowReader';
import { DELIMITERS, readSampleRows } from './table';

export interface Header {
  format: ImportFormat;
  delimiter: string;
  /** The index of the header among the non-empty rows. */
  rowIndex: number;
  cellCount: number;
  /** The number of sampled rows that have `cellCount` cells, which ranks the delimiters. */
  alignedRowCount: number;
  /** The columns of `format` that the file has, by key. */
  columns: Map<string, HeaderColumn>;
}

const FORMATS = [knurlFormat, hevyFormat, fitNotesFormat, strongFormat, hevyBodyWeightFormat];

/** Returns the columns of `format` in `cells`, or null if `cells` is not a header of `format`. */
function matchColumns(
  format: ImportFormat,
  cells: readonly string[],
  sampleRows: readonly (readonly string[])[],
): Header['columns'] | null {
  const headerNames = (format.translateHeader?.(cells, sampleRows) ?? cells).map(normalizeName);
  if (headerNames.some((name) => format.excludedHeaderPattern?.test(name))) {
    return null;
  }
  const columns: Header['columns'] = new Map();
  for (const [key, { names }] of Object.entries(format.columns)) {
    const acceptedNames = names.map(normalizeName);
    const index = headerNames.findIndex((name) => acceptedNames.includes(name));
    const label = cells[index]?.trim();
    if (label !== undefined) {
      columns.set(key, { index, label, words: splitNormalizedWords(label) });
    }
  }
  return format.identifyingColumns.every((key) => columns.has(key)) ? columns : null;
}

function findHeaderWithDelimiter(text: string, delimiter: string): Header | null {
  const rows = readSampleRows(text, delimiter);
  for (const [rowIndex, cells] of rows.entries()) {
    for (const format of FORMATS) {
      const cellCount = cells.length;
      const columns = cellCount > 1 && matchColumns(format, cells, rows.slice(rowIndex + 1));
      if (columns) {
        const alignedRowCount = rows.filter((row) => row.length === cellCount).length;
        return { format, delimiter, rowIndex, cellCount, alignedRowCount, columns };
      }
    }
  }
  return null;
}

function describeUnknownFile(text: string): string {
  if (text.trim() === '') {
    return 'This file is empty. Export it again.';
  }
  if (text.includes('\0')) {
    return `This file isn’t a CSV file in UTF-8 text. ${ENCODING_REMEDY}`;
  }
  return 'This file doesn’t have the column names of a Strong, Hevy, FitNotes or Knurl export. Choose the CSV file that one of those apps made.';
}

/** Finds the format, delimiter and header row of a file. Throws an `ImportFileError` otherwise. */
export function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap(
    (delimiter) => findHeaderWithDelimiter(text, delimiter) ?? [],
  ).sort((first, second) => second.alignedRowCount - first.alignedRowCount);
  if (header === undefined) {
    throw new ImportFileError(describeUnknownFile(text));
  }
  for (const [key, { names, isRequired }] of Object.entries(header.format.columns)) {
    if (isRequired && !header.columns.has(key)) {
      throw new ImportFileError(
        `This looks like a ${header.format.source} export, but its “${names[0]}” column is missing. Export it again.`,
      );
    }
  }
  return header;
}
