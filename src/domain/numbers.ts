const countFormat = new Intl.NumberFormat('en-US');

export function roundToDecimals(value: number, decimalPlaces: number): number {
  const factor = 10 ** decimalPlaces;
  return Math.round(value * factor) / factor;
}

export function roundToHalf(value: number): number {
  return Math.round(value * 2) / 2;
}

/** Formats `count` as an integer with thousands separators: "1,204". */
export function formatCount(count: number): string {
  return countFormat.format(Math.round(count));
}

/** Formats `count` as "968", "12.4k" or "1.2M", truncating so that it is never overstated. */
export function formatCompactCount(count: number): string {
  if (count >= 1_000_000) return `${Math.floor(count / 100_000) / 10}M`;
  if (count >= 1000) return `${Math.floor(count / 100) / 10}k`;
  return String(count);
}

/** Formats `count` with its noun: "1 set", "3 sets", "1,204 saves". */
export function formatQuantity(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a difference as "+2.5 kg" or "−2.5 kg". One that is displayed as zero has no sign. */
export function formatDifference(
  difference: number,
  formatMagnitude: (magnitude: number) => string,
): string {
  const text = formatMagnitude(Math.abs(difference));
  if (text === formatMagnitude(0)) return text;
  return `${difference > 0 ? '+' : '−'}${text}`;
}
