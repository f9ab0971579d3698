import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker, IosDateTimePicker } from '../DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date(2027, 0, 8, 18, 5);
const PICKED_DATE = new Date(2027, 0, 6, 18, 5);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

test('the iOS picker reports the picked date', () => {
  const onChange = jest.fn();
  render(<IosDateTimePicker label="Date" mode="date" value={VALUE} onChange={onChange} />);

  fireEvent(screen.getByLabelText('Date'), 'valueChange', CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test('the Android button opens a dialog that reports the picked date', () => {
  const onChange = jest.fn();
  render(<AndroidDateTimePicker label="Date" mode="date" value={VALUE} onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Date, 8 Jan 2027' }));
  jest
    .mocked(DateTimePickerAndroid.open)
    .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DATE);

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});
