import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MonthGrid } from './MonthGrid.js';
import { MonthHeader } from './MonthHeader.js';
import { MonthPickerSheet } from './MonthPickerSheet.js';
import { TraditionalMonthsSheet } from './TraditionalMonthsSheet.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/theme.js';
import { addMonths, getMonth } from '../../../utils/calendar/gregorianDates.js';

const SWIPE_START_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

export function MonthCard({ calendarMonth, selectedDate, today, onSelectDate, onSelectMonth }) {
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  // calendarMonth lags behind while a month loads, so quick steps count from selectedDate.
  const stepMonth = (monthCount) => onSelectMonth(addMonths(getMonth(selectedDate), monthCount));

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        stepMonth(-Math.sign(translationX));
      }
    });

  return (
    <Card style={styles.card}>
      <MonthHeader
        calendarMonth={calendarMonth}
        onStep={stepMonth}
        onExplain={() => setOpenSheet('explanation')}
        onJump={() => setOpenSheet('picker')}
      />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <MonthGrid
            calendarMonth={calendarMonth}
            selectedDate={selectedDate}
            today={today}
            onSelectDate={onSelectDate}
          />
        </View>
      </GestureDetector>
      {openSheet === 'explanation' && (
        <TraditionalMonthsSheet
          calendarSystem={calendarMonth.calendarSystem}
          months={calendarMonth.traditionalMonths}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'picker' && (
        <MonthPickerSheet
          month={calendarMonth.month}
          onSelect={onSelectMonth}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.small },
});
