import type { WeightUnit } from '../../../api/generated';
import { FILE_LIMITS } from '../../../domain/limits';
import { forEachBatch } from '../forEachBatch';
import { ImportFileError, ImportRowError } from './errors';
import { findHeader, type Header } from './header';
import { detectDecimalSeparator } from './numbers';
import { ParsedFileBuilder } from './ParsedFileBuilder';
import { type FileContext, RowReader } from './RowReader';
import { readTable, type TableCell, type TableRow } from './table';
import { detectDateOrder } from './times';
import type { ParsedFile, RowMessage } from './types';

interface ParseOptions {
  /** The unit of weights for which the file states none. Distances follow it: km or mi. */
  fallbackUnit: WeightUnit;
  now: Date;
}

const ROW_BATCH_SIZE = 1000;

/** Throws an `ImportFileError` if a file of `sizeBytes` must not be read. */
export function checkImportFileSize(sizeBytes: number): void {
  if (sizeBytes > FILE_LIMITS.maxImportBytes) {
    throw new ImportFileError(
      'This file is larger than 25 MB. Split it by year and import each part.',
    );
  }
}

function listCells(
  header: Header,
  rows: readonly TableRow[],
  type: 'date' | 'number',
): TableCell[] {
  return [...header.columns]
    .filter(([key]) => header.format.columns[key]?.type === type)
    .flatMap(([, { index }]) => listDistinctCells(rows, index));
}

/** Returns the first occurrence of each text in the column at `columnIndex`. */
function listDistinctCells(rows: readonly TableRow[], columnIndex: number): TableCell[] {
  const cellsByText = new Map<string, TableCell>();
  for (const { lineNumber, cells } of rows) {
    const text = cells[columnIndex] ?? '';
    if (!cellsByText.has(text)) {
      cellsByText.set(text, { lineNumber, text: text.normalize('NFKC').trim() });
    }
  }
  return [...cellsByText.values()];
}

/** An unquoted separator shifts the later cells, and an interrupted download cuts a value short. */
function checkCellCount({ cells }: TableRow, header: Header, isUnterminated: boolean): void {
  if (cells.length > header.cellCount) {
    throw new ImportRowError(
      `It has ${cells.length} values for ${header.cellCount} columns. A value that contains the separator needs quotation marks.`,
    );
  }
  if (cells.length < header.cellCount && isUnterminated) {
    throw new ImportRowError('The file ends in the middle of this row.');
  }
}

/** Parses the `text` of an export in linear time. Rejects with an `ImportFileError`. */
export async function parseImportFile(text: string, options: ParseOptions): Promise<ParsedFile> {
  const header = findHeader(text);
  const { format } = header;
  const rows = readTable(text, header.delimiter).slice(header.rowIndex + 1);
  if (rows.length === 0) {
    throw new ImportFileError(`This ${format.source} export has column names but no rows.`);
  }
  const context: FileContext = {
    ...options,
    columns: header.columns,
    dateOrder: detectDateOrder(listCells(header, rows, 'date')),
    decimalSeparator: detectDecimalSeparator(
      listCells(header, rows, 'number').map((cell) => cell.text),
    ),
  };

  const unterminatedRow = /[\r\n]/.test(text.slice(-1)) ? undefined : rows.at(-1);
  const builder = new ParsedFileBuilder();
  const skippedRows: RowMessage[] = [];
  let usesFallbackUnit = false;

  function parseRow(row: TableRow): void {
    const reader = new RowReader(row, context);
    try {
      checkCellCount(row, header, row === unterminatedRow);
      const parsedRow = format.readRow(reader);
      if (parsedRow !== null) {
        builder.addRow(parsedRow, row.lineNumber);
      }
      reader.warnings.forEach((warning) => builder.addWarning(row.lineNumber, warning));
    } catch (error) {
      if (!(error instanceof ImportRowError)) {
        throw error;
      }
      skippedRows.push({ lineNumber: row.lineNumber, reason: error.message });
    }
    usesFallbackUnit ||= reader.usesFallbackUnit;
  }

  await forEachBatch(rows, ROW_BATCH_SIZE, (batch) => batch.forEach(parseRow));
  return { source: format.source, ...builder.getContent(), skippedRows, usesFallbackUnit };
}
