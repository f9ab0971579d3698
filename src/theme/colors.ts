export const colors = {
  background: '#0D0D0F',
  /** Opaque surface of sheets, dialogs and bars. */
  surface: '#1C1C1E',
  /** Opaque surface of content that floats above `surface`, such as toasts and tooltips. */
  surfaceElevated: '#2E2E32',
  card: 'rgba(255, 255, 255, 0.05)',
  control: 'rgba(255, 255, 255, 0.1)',
  controlSelected: 'rgba(255, 255, 255, 0.15)',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.22)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.6)',

  /** Fill of the main action. */
  primary: '#FFFFFF',
  /** Text and controls on `primary` or on a solid hue. */
  textInverse: '#0D0D0F',
  textInverseSecondary: 'rgba(13, 13, 15, 0.64)',
  controlInverse: 'rgba(13, 13, 15, 0.07)',

  /** Personal bests and graph lines. */
  accent: '#9B93E4',
  accentMuted: 'rgba(155, 147, 228, 0.16)',
  gain: '#3BDF32',
  gainMuted: 'rgba(59, 223, 50, 0.14)',
  streak: '#FF8A24',
  streakMuted: 'rgba(255, 138, 36, 0.15)',
  volume: '#FFE44D',
  volumeMuted: 'rgba(255, 228, 77, 0.14)',
  destructive: '#FF3B30',
  destructiveMuted: 'rgba(255, 59, 48, 0.15)',
  /** Lighter than `destructive`, whose contrast is below 4.5:1 on tinted surfaces. */
  destructiveText: '#FF7369',

  /** Muscle maps: parts that are not muscles, and muscles that are not highlighted. */
  bodyNeutral: '#38383F',
  muscleInactive: '#47474F',
} as const;

/** Foreground colours, selected by the `tone` prop of text and icons. */
export const toneColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  inverseSecondary: colors.textInverseSecondary,
  accent: colors.accent,
  gain: colors.gain,
  streak: colors.streak,
  volume: colors.volume,
  destructive: colors.destructiveText,
} as const;

export type Tone = keyof typeof toneColors;
