import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, maxFontScales, typography, type TextVariant } from '../theme';

interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed TextInput without a label or border. The caller supplies `aria-label`. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  // On iOS, lineHeight moves the text of a single-line input off its vertical centre.
  const { lineHeight, ...font } = typography[variant];
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={maxFontScales.text}
      style={[styles.input, font, inputProps.multiline && { lineHeight }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
});
