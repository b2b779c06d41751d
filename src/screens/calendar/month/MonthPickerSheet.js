import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Chip } from '../../../components/Chip.js';
import { IconButton } from '../../../components/IconButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { FIRST_CALENDAR_YEAR, LAST_CALENDAR_YEAR } from '../../../constants/calendar.js';
import { SPACING } from '../../../constants/theme.js';
import {
  buildMonth,
  getFirstDateOfMonth,
  getYear,
} from '../../../utils/calendar/gregorianDates.js';
import { formatLocalDate } from '../../../utils/calendar/localDate.js';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement.js';

export function MonthPickerSheet({ month: currentMonth, onSelect, onClose }) {
  const [year, setYear] = useState(getYear(currentMonth));
  const months = Array.from({ length: 12 }, (_, monthIndex) => buildMonth(year, monthIndex));

  function renderStepButton(label, icon, yearCount) {
    const targetYear = Math.min(
      Math.max(year + yearCount, FIRST_CALENDAR_YEAR),
      LAST_CALENDAR_YEAR,
    );
    return (
      <IconButton
        label={label}
        icon={icon}
        size={19}
        background="surfaceRaised"
        isDisabled={targetYear === year}
        onPress={() => setYear(targetYear)}
      />
    );
  }

  function selectMonth(month) {
    onSelect(month);
    onClose();
  }

  useAnnouncement(String(year));
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <View style={styles.stepper}>
        {renderStepButton('Ten years earlier', 'play-back-outline', -10)}
        {renderStepButton('Previous year', 'chevron-back', -1)}
        <AppText isCompact preset="heading" align="center" style={styles.year}>
          {year}
        </AppText>
        {renderStepButton('Next year', 'chevron-forward', 1)}
        {renderStepButton('Ten years later', 'play-forward-outline', 10)}
      </View>
      <View style={styles.months}>
        {months.map((month) => (
          <View key={month} style={styles.month}>
            <Chip
              label={formatLocalDate(getFirstDateOfMonth(month), 'MMM')}
              accessibilityLabel={formatLocalDate(getFirstDateOfMonth(month), 'MMMM YYYY')}
              isSelected={month === currentMonth}
              onPress={() => selectMonth(month)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  year: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  month: { flexBasis: '30%', flexGrow: 1 },
});
