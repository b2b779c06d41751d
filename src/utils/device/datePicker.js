import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

// The picker works with Date objects, and the app with "YYYY-MM-DD" and "HH:mm" strings.
function buildPickerProps({ mode, value, maximumDate, onChange }) {
  return {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`).toDate(),
    maximumDate: maximumDate && dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event, date) =>
      onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')),
  };
}

function openDialog({ startsOnYear, ...options }) {
  DateTimePickerAndroid.open({ ...buildPickerProps(options), startOnYearSelection: startsOnYear });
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
