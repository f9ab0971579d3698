import { format, isValid, parseISO } from 'date-fns';
import type { CSSProperties, ReactElement } from 'react';

import { toCalendarDate } from '../../src/domain/dates';
import type { DateTimePickerProps } from '../../src/services/DeviceDateTimePicker';
import { colors, radii, sizes, spacing, typography } from '../../src/theme';

const INPUT_STYLE: CSSProperties = {
  height: sizes.touchTarget,
  paddingInline: spacing.lg,
  border: 'none',
  borderRadius: radii.pill,
  background: colors.control,
  color: colors.text,
  colorScheme: 'dark',
  font: `600 ${typography.label.fontSize}px system-ui`,
};

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = { date: toCalendarDate(value), time: format(value, 'HH:mm') };

  function handleChange(text: string): void {
    const changedParts = { ...parts, [mode]: text };
    const changedValue = parseISO(`${changedParts.date}T${changedParts.time}`);
    if (text !== '' && isValid(changedValue)) {
      onChange(changedValue);
    }
  }

  return (
    <input
      aria-label={label}
      type={mode}
      value={parts[mode]}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={INPUT_STYLE}
    />
  );
}
