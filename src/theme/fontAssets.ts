import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import type { FontSource } from 'expo-font';

import { DISPLAY_FONT_FAMILY } from './typography';

/** The argument of expo-font's `useFonts`. Text and icons require these before the first render. */
export const fontAssets: Record<string, FontSource> = {
  [DISPLAY_FONT_FAMILY]: Poppins_600SemiBold,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
