import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
// The package index would also bundle moment and recyclerlistview.
import Calendar from 'react-native-calendars/src/calendar';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DayCell } from './DayCell.js';
import { AppText } from '../../../components/AppText.js';
import { SPACING } from '../../../constants/theme.js';
import { OLD_NORSE_WEEKDAYS } from '../../../constants/weekdays.js';
import { getFirstDateOfMonth, getMonth } from '../../../utils/calendar/gregorianDates.js';
import { useSetting } from '../../../utils/hooks/useSetting.js';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const ENTERING_ANIMATION = FadeIn.duration(180);

function WeekdayRow({ firstDay }) {
  const weekdays = [
    ...OLD_NORSE_WEEKDAYS.slice(firstDay),
    ...OLD_NORSE_WEEKDAYS.slice(0, firstDay),
  ];
  return (
    <View aria-hidden style={styles.weekdays}>
      {weekdays.map(({ shortName }) => (
        <AppText
          key={shortName}
          isCompact
          preset="small"
          color="textSecondary"
          align="center"
          style={styles.weekday}
        >
          {shortName}
        </AppText>
      ))}
    </View>
  );
}

export function MonthGrid({
  calendarMonth: { month, daysByDate },
  selectedDate,
  today,
  onSelectDate,
}) {
  const firstDayOfWeek = useSetting('firstDayOfWeek');
  // A swipe can end as a press on the month that it leaves, which would select that month again.
  const isLeaving = month !== getMonth(selectedDate);
  const selectDay = useCallback(
    ({ dateString }) => !isLeaving && onSelectDate(dateString),
    [isLeaving, onSelectDate],
  );
  const markedDates = Object.fromEntries(
    Object.entries(daysByDate).map(([date, day]) => [
      date,
      { ...day, isSelected: date === selectedDate, isToday: date === today },
    ]),
  );
  return (
    // Calendar reads current only when it mounts.
    <Animated.View key={month} entering={ENTERING_ANIMATION}>
      <Calendar
        hideExtraDays
        disableMonthChange
        testID="calendar"
        current={getFirstDateOfMonth(month)}
        firstDay={firstDayOfWeek}
        theme={CALENDAR_THEME}
        markedDates={markedDates}
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        onDayPress={selectDay}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', marginBottom: SPACING.tiny },
  weekday: { flex: 1 },
});
