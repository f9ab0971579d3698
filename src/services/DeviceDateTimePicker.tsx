import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { colors } from '../theme';

export interface DateTimePickerProps {
  /** The name for screen readers. */
  label: string;
  /** The part of `value` that is edited, in the device's time zone. The other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  /** The last selectable day in `date` mode. */
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

const VALUE_FORMATS = { date: 'd MMM yyyy', time: 'HH:mm' } as const;

export function IosDateTimePicker({
  label,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no inline picker, so a button shows the value and opens the system dialog. */
export function AndroidDateTimePicker({
  label,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const valueText = format(pickerProps.value, VALUE_FORMATS[pickerProps.mode]);
  return (
    <Button
      label={valueText}
      aria-label={`${label}, ${valueText}`}
      variant="secondary"
      size="small"
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          onValueChange: (_event, date) => onChange(date),
        })
      }
    />
  );
}
