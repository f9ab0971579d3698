import { millisecondsInDay } from 'date-fns/constants';

import type { WeightUnit } from '../../../api/generated';
import { isWithinLimit, type Limit } from '../../../domain/limits';
import { formatCount } from '../../../domain/numbers';
import { ENCODING_REMEDY, ImportFileError, ImportRowError } from './errors';
import { type DecimalSeparator, parseNumber } from './numbers';
import type { TableRow } from './table';
import { cleanText } from './text';
import { type DateOrder, parseDuration, parseLocalTime } from './times';
import type { LocalTime } from './types';

export interface HeaderColumn {
  index: number;
  /** The header cell as the file spells it. */
  label: string;
  /** The normalized words of `label`. */
  words: readonly string[];
}

/** What is determined once for a file and applies to each of its rows. */
export interface FileContext {
  columns: ReadonlyMap<string, HeaderColumn>;
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator | null;
  fallbackUnit: WeightUnit;
  now: Date;
}

const REPLACEMENT_CHARACTER = '\ufffd';

/** Reads the cells of one row as values. An invalid value throws an `ImportRowError`. */
export class RowReader<Column extends string = string> {
  readonly lineNumber: number;
  readonly warnings: string[] = [];
  usesFallbackUnit = false;
  private readonly cells: readonly string[];
  private readonly context: FileContext;

  constructor({ lineNumber, cells }: TableRow, context: FileContext) {
    this.lineNumber = lineNumber;
    this.cells = cells;
    this.context = context;
  }

  getHeaderWords(column: Column): readonly string[] {
    return this.context.columns.get(column)?.words ?? [];
  }

  /** Returns the unit for an `amount` that has none, and records whether the result depends on it. */
  resolveFallbackUnit(amount: number | null): WeightUnit {
    this.usesFallbackUnit ||= amount !== null && amount !== 0;
    return this.context.fallbackUnit;
  }

  /** Returns a sentence that names the column, its value and the `problem`. */
  describeCell(column: Column, problem: string): string {
    const label = this.context.columns.get(column)?.label ?? column;
    const text = this.readText(column);
    return text === '' ? `${label} is empty.` : `${label} “${text}” ${problem}.`;
  }

  /** Returns an empty string if the file lacks the column. */
  readText(column: Column): string {
    const index = this.context.columns.get(column)?.index;
    const cell = index === undefined ? undefined : this.cells[index];
    return cell ? cleanText(cell) : '';
  }

  /** Reads single-line text. A name is part of a derived id, so an undecodable one is refused. */
  readName(column: Column): string {
    const text = this.readText(column);
    if (text.includes(REPLACEMENT_CHARACTER)) {
      throw new ImportFileError(
        `Some letters of “${text}” on line ${this.lineNumber} can’t be read, because the file isn’t UTF-8 text. ${ENCODING_REMEDY}`,
      );
    }
    return text.normalize('NFC').replace(/\s+/g, ' ');
  }

  /** The keys of `values` are in lower case. */
  readEnum<Value>(column: Column, values: ReadonlyMap<string, Value>): Value {
    const value = values.get(this.readText(column).toLowerCase());
    if (value === undefined) {
      throw new ImportRowError(this.describeCell(column, 'isn’t a value that Knurl knows'));
    }
    return value;
  }

  /** Returns null for an empty cell. */
  readNumber(column: Column): number | null {
    const text = this.readText(column);
    if (text === '') {
      return null;
    }
    const value = parseNumber(text.normalize('NFKC'), this.context.decimalSeparator);
    if (value === null) {
      throw new ImportRowError(this.describeCell(column, 'isn’t a number'));
    }
    return value;
  }

  readInteger(column: Column, limit: Limit): number | null {
    const value = this.readNumber(column);
    if (value !== null && !(Number.isInteger(value) && isWithinLimit(value, limit))) {
      const range = `${formatCount(limit.min)} to ${formatCount(limit.max)}`;
      throw new ImportRowError(this.describeCell(column, `isn’t a whole number from ${range}`));
    }
    return value;
  }

  /** Reads seconds, "1:05:00" or "1h 5m". Returns null for an empty cell. */
  readDurationSec(column: Column): number | null {
    const text = this.readText(column);
    if (text === '') {
      return null;
    }
    const durationSec = parseNumber(text, this.context.decimalSeparator) ?? parseDuration(text);
    if (durationSec === null || durationSec < 0) {
      throw new ImportRowError(this.describeCell(column, 'isn’t a time like 0:01:30'));
    }
    return Math.round(durationSec);
  }

  readLocalTime(column: Column): LocalTime {
    const time = parseLocalTime(this.readText(column), this.context.dateOrder);
    if (time === null) {
      throw new ImportRowError(this.describeCell(column, 'isn’t a date like 2024-03-09 18:05'));
    }
    if (time < 0) {
      throw new ImportRowError(this.describeCell(column, 'is before 1970'));
    }
    if (this.isInFuture(time)) {
      throw new ImportRowError(this.describeCell(column, 'is in the future'));
    }
    return time;
  }

  isInFuture(time: LocalTime): boolean {
    // No time zone is a whole day ahead of UTC.
    return time > this.context.now.getTime() + millisecondsInDay;
  }

  /** Returns the result of `readValue`, or null with a warning, for a value that a set can lack. */
  readOptional<Value>(readValue: () => Value): Value | null {
    try {
      return readValue();
    } catch (error) {
      if (!(error instanceof ImportRowError)) {
        throw error;
      }
      this.warnings.push(`${error.message} It was left out.`);
      return null;
    }
  }
}
