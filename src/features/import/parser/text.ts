import { trimText } from '../../../domain/limits';

/** Trims `text` and removes U+0000, which the server rejects. */
export function cleanText(text: string): string {
  return trimText(text.replaceAll('\0', ''));
}

/** Returns the first `maxLength` code points of `text`. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : trimText(Array.from(text).slice(0, maxLength).join(''));
}

/** Replaces the literal `\n` that Strong and Hevy write in notes. */
export function unescapeLineBreaks(text: string): string {
  return trimText(text.replaceAll('\\n', '\n'));
}
