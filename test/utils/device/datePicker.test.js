import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { datePicker } from '../../../src/utils/device/datePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens this platform's picker and returns the props that the native module received. */
function openPicker(options) {
  if (datePicker.openDialog) {
    datePicker.openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<datePicker.InlinePicker {...options} />);
  return DateTimePicker.mock.lastCall[0];
}

test('opens on the given local day', () => {
  expect(openPicker({ mode: 'date', value: '1990-07-05' }).value).toEqual(new Date(1990, 6, 5, 12));
});

test.each([
  ['date', '2027-01-11', '2027-12-21'],
  ['time', '09:00', '23:30'],
])('reports a chosen %s in local time', (mode, value, expected) => {
  const onChange = jest.fn();

  openPicker({ mode, value, onChange }).onValueChange({}, new Date(2027, 11, 21, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('allows dates before 1970 when there is a maximumDate', () => {
  const { minimumDate } = openPicker({
    mode: 'date',
    value: '1990-07-05',
    maximumDate: '2027-01-11',
  });

  expect(minimumDate).toEqual(new Date(1900, 0, 1));
});
