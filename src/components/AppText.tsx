import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { maxFontScales, toneColors, typography, type TextVariant, type Tone } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Uses digits of equal width, for timers and columns. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const isLarge = typography[variant].fontSize >= typography.title.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? maxFontScales.compact : maxFontScales.text}
      style={[
        typography[variant],
        { color: toneColors[tone], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
