import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { FieldMessage } from '../../../components/FieldMessage';
import { WeightUnitControl } from '../../../components/WeightUnitControl';
import { maxFontScales, spacing, typography } from '../../../theme';
import type { EntryControl } from '../hooks/useEntryForm';

interface WeightFieldProps {
  control: EntryControl;
  hint?: string;
  autoFocus: boolean;
}

export function WeightField({ control, hint, autoFocus }: WeightFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'weightText' });
  const {
    field: { value: unit, onChange: setUnit },
  } = useController({ control, name: 'enteredUnit' });

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="labelStrong" tone="secondary">
        Weight
      </AppText>
      <View style={styles.row}>
        <AppTextInput
          ref={ref}
          variant="largeTitle"
          aria-label="Weight"
          accessibilityHint={error?.message ?? hint}
          value={value}
          placeholder="0"
          inputMode="decimal"
          returnKeyType="done"
          autoFocus={autoFocus}
          selectTextOnFocus
          maxFontSizeMultiplier={maxFontScales.compact}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.input}
        />
        <WeightUnitControl value={unit} onChange={setUnit} />
      </View>
      <FieldMessage error={error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { flex: 1, minHeight: typography.largeTitle.lineHeight + spacing.lg },
});
