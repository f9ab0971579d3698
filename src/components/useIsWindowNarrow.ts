import { useWindowDimensions } from 'react-native';

/** Returns true if the window width, divided by the font scale, is below `minWidth`. */
export function useIsWindowNarrow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
