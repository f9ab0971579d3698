import { ImportRowError } from './errors';

export type DecimalSeparator = '.' | ',';

const INTEGER_PATTERN = /^\d+$/;
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};
const GROUP_SEPARATORS: Record<DecimalSeparator, RegExp> = { '.': /[,\s'’]/g, ',': /[.\s'’]/g };

function parseWithSeparator(text: string, separator: DecimalSeparator): number | null {
  if (!NUMBER_PATTERNS[separator].test(text)) {
    return null;
  }
  return Number(text.replace(GROUP_SEPARATORS[separator], '').replace(',', '.'));
}

function requiresSeparator(text: string, separator: DecimalSeparator): boolean {
  const otherSeparator = separator === '.' ? ',' : '.';
  return (
    text.includes(separator) &&
    NUMBER_PATTERNS[separator].test(text) &&
    !NUMBER_PATTERNS[otherSeparator].test(text)
  );
}

/** Returns the decimal separator of a file's numeric `texts`, or null if they do not establish it. */
export function detectDecimalSeparator(texts: readonly string[]): DecimalSeparator | null {
  const hasDecimalPoint = texts.some((text) => requiresSeparator(text, '.'));
  const hasDecimalComma = texts.some((text) => requiresSeparator(text, ','));
  if (hasDecimalPoint !== hasDecimalComma) {
    return hasDecimalPoint ? '.' : ',';
  }
  // The source apps write a decimal point and no group separator.
  return texts.some((text) => text.includes(',')) ? null : '.';
}

/** `fileSeparator` decides only a `text` that is valid with either separator, such as "1,250". */
export function parseNumber(text: string, fileSeparator: DecimalSeparator | null): number | null {
  if (INTEGER_PATTERN.test(text)) {
    return Number(text);
  }
  const valueWithPoint = parseWithSeparator(text, '.');
  const valueWithComma = parseWithSeparator(text, ',');
  if (valueWithPoint === null || valueWithComma === null || valueWithPoint === valueWithComma) {
    return valueWithPoint ?? valueWithComma;
  }
  if (fileSeparator === null) {
    throw new ImportRowError(
      `“${text}” could mean ${valueWithPoint} or ${valueWithComma}. Save the file with decimal points and no thousands separators.`,
    );
  }
  return fileSeparator === '.' ? valueWithPoint : valueWithComma;
}
