import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import { FIRST_CALENDAR_YEAR } from '../../constants/calendar.js';

// The picker works with Date objects, and the app with "YYYY-MM-DD" and "HH:mm" strings.
function buildPickerProps({ mode, value, maximumDate, onChange }) {
  return {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`).toDate(),
    // With maximumDate and no minimumDate, Android clamps the selection to 1 January 1970.
    minimumDate: maximumDate && new Date(FIRST_CALENDAR_YEAR, 0, 1),
    maximumDate: maximumDate && dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event, date) =>
      onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')),
  };
}

function openDialog({ shouldStartOnYear, ...options }) {
  DateTimePickerAndroid.open({
    ...buildPickerProps(options),
    startOnYearSelection: shouldStartOnYear,
  });
}

function InlinePicker({ isDark, ...options }) {
  return (
    <DateTimePicker
      {...buildPickerProps(options)}
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
    />
  );
}

// Android has its own dialog. On iOS, DateTimeField puts the wheels in a sheet.
export const datePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
