import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Touchable } from '../../../components/Touchable.js';
import { SPACING } from '../../../constants/theme.js';
import {
  addMonths,
  getFirstDateOfMonth,
  isWithinCalendar,
} from '../../../utils/calendar/gregorianDates.js';
import { formatLocalDate } from '../../../utils/calendar/localDate.js';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement.js';

const MAX_LARGE_TITLE_LENGTH = 19;

export function MonthHeader({
  calendarMonth: { month, traditionalMonths },
  onStep,
  onExplain,
  onJump,
}) {
  // A line may break between two names, but not inside one.
  const title = traditionalMonths.map(({ name }) => name.replace(' ', '\u00a0')).join('\u00a0– ');
  const gregorianName = formatLocalDate(getFirstDateOfMonth(month), 'MMMM YYYY');
  useAnnouncement(gregorianName);
  return (
    <View style={styles.header}>
      <IconButton
        label="Previous month"
        icon="chevron-back"
        size={20}
        isDisabled={!isWithinCalendar(addMonths(month, -1))}
        onPress={() => onStep(-1)}
      />
      <View style={styles.titles}>
        <Touchable
          label={`About ${traditionalMonths.map(({ name }) => name).join(' and ')}`}
          onPress={onExplain}
          style={styles.upperTarget}
        >
          <AppText
            isCompact
            preset={title.length > MAX_LARGE_TITLE_LENGTH ? 'cardTitle' : 'heading'}
            align="center"
          >
            {`${title}\u00a0`}
            <Icon name="information-circle-outline" size={16} color="accent" />
          </AppText>
        </Touchable>
        <Touchable label={`${gregorianName}, choose a month`} onPress={onJump}>
          <View style={styles.line}>
            <AppText isCompact preset="caption" color="textSecondary">
              {gregorianName}
            </AppText>
            <Icon name="chevron-down" size={14} color="textSecondary" />
          </View>
        </Touchable>
      </View>
      <IconButton
        label="Next month"
        icon="chevron-forward"
        size={20}
        isDisabled={!isWithinCalendar(addMonths(month, 1))}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The lower target extends behind the weekday names, which take no touches.
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.medium, zIndex: 1 },
  titles: { flex: 1 },
  upperTarget: { justifyContent: 'flex-end', paddingTop: SPACING.small },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
});
