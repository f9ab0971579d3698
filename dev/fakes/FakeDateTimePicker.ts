import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/services/DeviceDateTimePicker';

/** A test picks a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function FakeDateTimePicker({ label, ...pickerProps }: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', { 'aria-label': label, ...pickerProps });
}
