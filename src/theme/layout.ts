export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 } as const;

export const radii = { small: 6, thumbnail: 12, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  /** Minimum width and height of anything that can be pressed. */
  touchTarget: 44,
  controlSmall: 36,
  controlLarge: 52,
  input: 48,
  icon: 24,
  iconSmall: 20,
  iconInline: 14,
} as const;
