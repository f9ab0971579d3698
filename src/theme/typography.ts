import type { TextStyle } from 'react-native';

export const DISPLAY_FONT_FAMILY = 'Poppins_600SemiBold';

// Poppins styles omit fontWeight: with it, Android falls back to the system font.
export const typography = {
  display: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 44, lineHeight: 56, letterSpacing: -1 },
  largeTitle: {
    fontFamily: DISPLAY_FONT_FAMILY,
    fontSize: 32,
    lineHeight: 42,
    letterSpacing: -0.6,
  },
  title: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: DISPLAY_FONT_FAMILY, fontSize: 18, lineHeight: 25, letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20 },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bounds of the system font scale: for running text, and for text in a fixed-width box. */
export const maxFontScales = { text: 2, compact: 1.3 } as const;
