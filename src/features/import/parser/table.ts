import Papa from 'papaparse';

import { ImportFileError } from './errors';

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

export interface TableCell {
  lineNumber: number;
  text: string;
}

/** Some include a space, because a quote opens a field only directly after the delimiter. */
export const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];

const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

function hasContent(cells: readonly string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function countLines(cells: readonly string[]): number {
  return cells.join('').split('\n').length;
}

/** Returns the cells of the first non-empty rows, in which to search for a header. */
export function readSampleRows(text: string, delimiter: string): string[][] {
  const { data } = parseCsv(text.slice(0, SAMPLE_LENGTH), delimiter);
  return data.filter(hasContent).slice(0, SAMPLE_ROW_COUNT);
}

/** Returns the non-empty rows. Throws if an unbalanced quote merged several lines into one row. */
export function readTable(text: string, delimiter: string): TableRow[] {
  const { data, errors } = parseCsv(text, delimiter);
  const malformedRowIndexes = new Set(errors.map(({ row }) => row));
  const rows: TableRow[] = [];
  let lineNumber = 1;
  data.forEach((cells, rowIndex) => {
    const lineCount = countLines(cells);
    if (lineCount > 1 && malformedRowIndexes.has(rowIndex)) {
      throw new ImportFileError(
        `Line ${lineNumber} opens a quotation mark that isn’t closed, so the rows after it can’t be read. Fix that line or export the file again.`,
      );
    }
    if (hasContent(cells)) {
      rows.push({ lineNumber, cells });
    }
    lineNumber += lineCount;
  });
  return rows;
}
