import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { FontSource } from 'expo-font';

import { DISPLAY_FONT_FAMILY } from './typography';

/** The argument of expo-font's `useFonts`. Text requires these before the first render. */
export const fontAssets: Record<string, FontSource> = {
  [DISPLAY_FONT_FAMILY]: Poppins_600SemiBold,
};
