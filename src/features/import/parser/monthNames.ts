import type { Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { sv } from 'date-fns/locale/sv';
import { tr } from 'date-fns/locale/tr';

import { normalizeName } from '../../../domain/names';

const LOCALES = [enUS, de, es, fr, it, nb, nl, pl, pt, ru, sv, tr];
const MONTH_INDEXES: readonly Month[] = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const MIN_ABBREVIATION_LENGTH = 3;
/** Chinese, Japanese and Korean write the number of the month and a suffix. */
const NUMBERED_MONTH = /^(\d{1,2})[月월]$/;

function listAbbreviations(monthIndex: Month): string[] {
  const names = LOCALES.flatMap(({ localize }) => [
    localize.month(monthIndex, { width: 'wide', context: 'formatting' }),
    localize.month(monthIndex, { width: 'wide', context: 'standalone' }),
  ]);
  return names
    .map(normalizeName)
    .flatMap((name) => Array.from(name, (_, index) => name.slice(0, index + 1)))
    .filter((prefix) => prefix.length >= MIN_ABBREVIATION_LENGTH);
}

/** An abbreviation that two months share maps to null. */
function buildMonthTable(): Map<string, number | null> {
  // German spreadsheets write "Mrz", which is not a prefix of "März".
  const table = new Map<string, number | null>([['mrz', 3]]);
  for (const monthIndex of MONTH_INDEXES) {
    for (const abbreviation of new Set(listAbbreviations(monthIndex))) {
      table.set(abbreviation, table.has(abbreviation) ? null : monthIndex + 1);
    }
  }
  return table;
}

let monthTable: Map<string, number | null> | undefined;

/** Returns the month in 1..12 that `name` spells or abbreviates, or null. */
export function parseMonthName(name: string): number | null {
  const [, monthNumber] = NUMBERED_MONTH.exec(name) ?? [];
  if (monthNumber !== undefined) {
    return Number(monthNumber);
  }
  monthTable ??= buildMonthTable();
  return monthTable.get(normalizeName(name)) ?? null;
}
