import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { ROUTES } from '../../constants/routes.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme.js';
import { OLD_NORSE_WEEKDAYS } from '../../constants/weekdays.js';
import { getMoonPhase } from '../../utils/calendar/getMoonPhase.js';
import { formatLocalDate, getWeekdayIndex } from '../../utils/calendar/localDate.js';
import { joinDetails } from '../../utils/text/joinDetails.js';

export function TodayHeader({ localDate, traditionalDate }) {
  const navigation = useNavigation();
  const weekday = OLD_NORSE_WEEKDAYS[getWeekdayIndex(localDate)];
  const dateLabels = [
    formatLocalDate(localDate, 'ddd D MMM'),
    traditionalDate && `${traditionalDate.dayOfMonth} ${traditionalDate.monthName}`,
  ];
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <AppText isCompact preset="overline" color="accent">
            {joinDetails(dateLabels)}
          </AppText>
          <AppText role="heading" preset="title">
            {weekday.name}
          </AppText>
        </View>
        <IconButton
          label="Search"
          icon="search"
          onPress={() => navigation.navigate(ROUTES.search)}
        />
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </View>
      <AppText
        isCompact
        preset="subtitle"
        color="textSecondary"
      >{`${weekday.meaning} · ${getMoonPhase(localDate).name}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: SPACING.small,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.small,
  },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, paddingTop: SPACING.tiny },
});
