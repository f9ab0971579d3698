import type { TextVariant } from '../theme';

const MAX_SHORT_TITLE_LENGTH = 20;

const SMALLER_VARIANTS = { largeTitle: 'title', title: 'heading', heading: 'bodyStrong' } as const;

/** A long title needs the full width of its container, and a smaller font. */
export function isLongTitle(title: string): boolean {
  return title.length > MAX_SHORT_TITLE_LENGTH;
}

/** Returns `variant`, or the next smaller one if `title` is long. For titles that users write. */
export function getTitleVariant(
  title: string,
  variant: keyof typeof SMALLER_VARIANTS,
): TextVariant {
  return isLongTitle(title) ? SMALLER_VARIANTS[variant] : variant;
}
