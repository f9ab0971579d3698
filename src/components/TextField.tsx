import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldMessage } from './FieldMessage';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Fixed text before the value, such as "@". */
  prefix?: string;
  /** Fixed text after the value, such as "kg". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="labelStrong" tone="secondary">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          multiline && styles.multilineBox,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {prefix ? <AppText tone="secondary">{prefix}</AppText> : null}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  multilineBox: { borderRadius: radii.card },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.destructive },
  input: { flex: 1, minHeight: sizes.input },
  multilineInput: {
    minHeight: sizes.input * 2,
    maxHeight: sizes.input * 4,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
