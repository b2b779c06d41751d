import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/theme.js';
import { formatLocalDate } from '../../../utils/calendar/localDate.js';
import { isUserEvent } from '../../../utils/calendar/occurrences.js';
import { getPage } from '../../../utils/database/assetRepository.js';
import { useOpenOccurrence } from '../../../utils/hooks/useOpenOccurrence.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { MonthLore } from '../MonthLore.js';
import { StackedCard } from '../StackedCard.js';

function NextObservanceRow({ occurrence }) {
  const { colors } = useTheme();
  const openOccurrence = useOpenOccurrence();
  const text = `${occurrence.event.title}, ${formatLocalDate(occurrence.startDate, 'D MMMM')}`;
  return (
    <Touchable
      label={`Next observance, ${text}`}
      onPress={() => openOccurrence(occurrence)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={styles.text}>
        <AppText preset="overline" color="accent">
          Next observance
        </AppText>
        <AppText preset="label">{text}</AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

/** For a day without events: what its month was known for, and the next observance. */
export function EmptyDayCard({ day: { traditionalMonth, laterOccurrences } }) {
  const { data: page } = useContentQuery(getPage, 'calendars');
  const nextObservance = laterOccurrences.find(({ event }) => !isUserEvent(event));
  return (
    <StackedCard>
      {page ? (
        <MonthLore page={page} month={traditionalMonth} />
      ) : (
        <AppText color="textSecondary">Nothing falls on this day.</AppText>
      )}
      {nextObservance && <NextObservanceRow occurrence={nextObservance} />}
    </StackedCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.tiny,
    paddingTop: SPACING.small,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
