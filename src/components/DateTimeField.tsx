import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '../services/DeviceDateTimePicker';
import { useServices } from '../services/ServicesContext';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

interface DateTimeFieldProps extends DateTimePickerProps {
  error?: string;
}

/** A form row with `label` at the left and the platform's date or time picker at the right. */
export function DateTimeField({ error, ...pickerProps }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  return (
    <View>
      <View style={styles.row}>
        <AppText aria-hidden variant="bodyStrong" style={styles.label}>
          {pickerProps.label}
        </AppText>
        <DateTimePicker {...pickerProps} />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
