import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../../components/ListCard.js';
import { OccurrenceCard } from '../../../components/OccurrenceCard.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { UPCOMING_EVENT_COUNT } from '../../../constants/calendar.js';
import { EMBLEMS } from '../../../constants/emblems.js';
import { ROUTES } from '../../../constants/routes.js';
import { SPACING } from '../../../constants/theme.js';
import {
  describeCountdown,
  getTraditionLabel,
} from '../../../utils/calendar/describeOccurrence.js';
import { formatLocalDate } from '../../../utils/calendar/localDate.js';
import { getOccurrenceKey } from '../../../utils/calendar/occurrences.js';
import { useCalendarDay } from '../../../utils/hooks/useCalendarDay.js';
import { ReminderBell } from '../reminders/ReminderBell.js';

export const UpcomingList = memo(function UpcomingList({ today }) {
  const navigation = useNavigation();
  const occurrences = useCalendarDay(today).latestData?.laterOccurrences;
  if (!occurrences) {
    return null;
  }
  return (
    <View testID="upcoming" style={styles.list}>
      <SectionHeading>Upcoming</SectionHeading>
      {occurrences.slice(0, UPCOMING_EVENT_COUNT).map((occurrence) => (
        <OccurrenceCard
          key={getOccurrenceKey(occurrence)}
          occurrence={occurrence}
          details={[
            describeCountdown(occurrence, today),
            formatLocalDate(occurrence.startDate, 'D MMM'),
            getTraditionLabel(occurrence.event),
          ]}
          action={<ReminderBell occurrence={occurrence} />}
        />
      ))}
      {occurrences.length === 0 && (
        <ListCard
          leading={<EmblemBadge name={EMBLEMS.calendar} />}
          title="Nothing in the year ahead"
          subtitle="Choose a tradition to follow, or add an event of your own."
          onPress={() => navigation.navigate(ROUTES.calendarSettings)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ list: { gap: SPACING.small } });
