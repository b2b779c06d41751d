import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { MoonIcon } from '../../../components/artwork/MoonIcon.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADII } from '../../../constants/theme.js';
import { formatTraditionalDate } from '../../../utils/calendar/describeOccurrence.js';
import { formatLocalDate } from '../../../utils/calendar/localDate.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';

// Two digits at this scale still fit a seventh of a 320 dp screen.
const MAX_NUMBER_FONT_SCALE = 1.6;

function describeDay(localDate, { isToday, traditionalDate, newOrFullMoon, eventCount }) {
  return [
    formatLocalDate(localDate, 'D MMMM YYYY, dddd'),
    isToday && 'today',
    formatTraditionalDate(traditionalDate),
    newOrFullMoon?.name,
    eventCount > 0 && `${eventCount} ${eventCount === 1 ? 'event' : 'events'}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A dayComponent of react-native-calendars. marking is a day of buildCalendarMonth, with isSelected and isToday. */
export function DayCell({ date, marking, testID, onPress }) {
  const { colors } = useTheme();
  const { isSelected, isToday, traditionalDate, newOrFullMoon, traditions } = marking;
  const isMonthStart = traditionalDate.dayOfMonth === 1;
  const getTextColor = (isAccented, plainColor) =>
    (isSelected && 'onAccent') || (isAccented ? 'accent' : plainColor);
  return (
    <Touchable
      label={describeDay(date.dateString, marking)}
      aria-selected={isSelected}
      testID={testID}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          isToday && { borderColor: colors.accent },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <AppText
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
          color={getTextColor(isToday, 'textPrimary')}
          style={styles.number}
        >
          {date.day}
        </AppText>
        <AppText
          isCompact
          preset={isMonthStart ? 'label' : 'small'}
          color={getTextColor(isMonthStart, 'textSecondary')}
          style={styles.traditionalDay}
        >
          {isMonthStart ? traditionalDate.monthName.slice(0, 3) : traditionalDate.dayOfMonth}
        </AppText>
        {newOrFullMoon && (
          <View style={styles.moon}>
            <MoonIcon cycleFraction={newOrFullMoon.cycleFraction} size={11} />
          </View>
        )}
      </View>
      <View style={styles.dots}>
        {traditions.map((tradition) => (
          <View key={tradition} style={[styles.dot, { backgroundColor: colors[tradition] }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0, paddingBottom: 5 },
  tile: {
    alignItems: 'center',
    minWidth: 36,
    paddingTop: 1,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.small,
  },
  number: { fontSize: 18, lineHeight: 20 },
  traditionalDay: { fontSize: 11, lineHeight: 13 },
  moon: { position: 'absolute', top: -4, right: -4 },
  dots: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 7 },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
});
