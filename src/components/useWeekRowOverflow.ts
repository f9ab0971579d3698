import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../theme';

const MIN_ROW_WIDTH = 7 * sizes.touchTarget;

/**
 * Returns how far a row of seven touch targets must extend on each side, if its parent is
 * `parentInset` inside the screen margin. Returns 0 if the row fits.
 */
export function useWeekRowOverflow(parentInset: number = 0): number {
  const { width } = useWindowDimensions();
  const parentWidth = width - 2 * (spacing.screen + parentInset);
  return Math.max(0, (MIN_ROW_WIDTH - parentWidth) / 2);
}
