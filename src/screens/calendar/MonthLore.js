import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { PROVENANCE_LABELS } from '../../constants/lore.js';
import { SPACING } from '../../constants/theme.js';
import { formatDateRange } from '../../utils/calendar/describeOccurrence.js';
import { joinDetails } from '../../utils/text/joinDetails.js';

/** What a traditional month was known for. page is content/pages/calendars.yaml. */
export function MonthLore({ page, month }) {
  const { calendarSystem, meaning, emblem, description } = page.monthsByName[month.name];
  return (
    <>
      <View style={styles.header}>
        <EmblemBadge name={emblem} color={calendarSystem} />
        <View style={styles.titles}>
          <AppText preset="cardTitle">{joinDetails([month.name, meaning])}</AppText>
          <AppText preset="caption" color="textSecondary">
            {joinDetails([
              formatDateRange(month, { monthTemplate: 'MMM' }),
              month.isApproximate && 'approximate',
              PROVENANCE_LABELS[page.systems[calendarSystem].provenance],
            ])}
          </AppText>
        </View>
      </View>
      <AppText>{description}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  titles: { flex: 1 },
});
