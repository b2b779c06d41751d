import { StyleSheet, View } from 'react-native';

import { EmptyDayCard } from './EmptyDayCard.js';
import { AppText } from '../../../components/AppText.js';
import { MoonIcon } from '../../../components/artwork/MoonIcon.js';
import { OccurrenceCard } from '../../../components/OccurrenceCard.js';
import { PROVENANCE_LABELS } from '../../../constants/lore.js';
import { SPACING } from '../../../constants/theme.js';
import { OLD_NORSE_WEEKDAYS } from '../../../constants/weekdays.js';
import {
  describeFeastDay,
  formatTraditionalDate,
  getTraditionLabel,
} from '../../../utils/calendar/describeOccurrence.js';
import { getMoonPhase } from '../../../utils/calendar/getMoonPhase.js';
import { formatLocalDate, getWeekdayIndex } from '../../../utils/calendar/localDate.js';
import { getOccurrenceKey } from '../../../utils/calendar/occurrences.js';
import { joinDetails } from '../../../utils/text/joinDetails.js';
import { ReminderBell } from '../reminders/ReminderBell.js';

function listOccurrenceDetails(occurrence, localDate) {
  const { event } = occurrence;
  return [
    getTraditionLabel(event),
    describeFeastDay(occurrence, localDate),
    PROVENANCE_LABELS[event.provenance],
    event.time,
    event.repeatsYearly && 'Every year',
  ];
}

/** day is the result of buildCalendarDay. */
export function SelectedDay({ day }) {
  const { localDate, traditionalDate, occurrences } = day;
  const weekday = OLD_NORSE_WEEKDAYS[getWeekdayIndex(localDate)];
  const moonPhase = getMoonPhase(localDate);
  return (
    <View testID="selected-day" style={styles.day}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" preset="heading" style={styles.title}>
            {`${weekday.name}, ${formatLocalDate(localDate, 'D MMMM')}`}
          </AppText>
          <AppText preset="caption" color="textSecondary">
            {joinDetails([formatTraditionalDate(traditionalDate), moonPhase.name, weekday.meaning])}
          </AppText>
        </View>
        <MoonIcon cycleFraction={moonPhase.cycleFraction} size={34} />
      </View>
      {occurrences.map((occurrence) => (
        <OccurrenceCard
          key={getOccurrenceKey(occurrence)}
          occurrence={occurrence}
          details={listOccurrenceDetails(occurrence, localDate)}
          action={<ReminderBell occurrence={occurrence} />}
        />
      ))}
      {occurrences.length === 0 && <EmptyDayCard day={day} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: SPACING.small },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginVertical: SPACING.tiny,
  },
  titles: { flex: 1 },
  title: { fontSize: 21 },
});
