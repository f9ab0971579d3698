const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Splits `name` into lower-case words without accents or punctuation. */
export function splitNormalizedWords(name: string): string[] {
  return (
    name.normalize('NFKD').toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '').match(WORD) ?? []
  );
}

/** Returns the normalized words of `name` joined by spaces; empty if it has no letter or digit. */
export function normalizeName(name: string): string {
  return splitNormalizedWords(name).join(' ');
}
