/** A parsed field value, or the error message to show to the user. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/**
 * Parses an unsigned number with a point or a comma as its decimal separator, whatever the locale.
 * Returns null for any other `text`.
 */
export function parseDecimal(text: string): number | null {
  const decimalText = text.trim().replace(',', '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(decimalText) ? Number(decimalText) : null;
}
