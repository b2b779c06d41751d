import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { MAX_REMINDER_OFFSET_DAYS } from '../../../constants/reminders.js';
import { SPACING } from '../../../constants/theme.js';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement.js';

function describeOffset(offsetDays) {
  return ['On the day', '1 day before'][offsetDays] ?? `${offsetDays} days before`;
}

export function ReminderOffsetStepper({ offsetDays, caption, onChange }) {
  useAnnouncement(caption);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText preset="label">{describeOffset(offsetDays)}</AppText>
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <IconButton
        label="Remind me a day later"
        icon="remove"
        background="surfaceRaised"
        isDisabled={offsetDays === 0}
        onPress={() => onChange(offsetDays - 1)}
      />
      <IconButton
        label="Remind me a day earlier"
        icon="add"
        background="surfaceRaised"
        isDisabled={offsetDays === MAX_REMINDER_OFFSET_DAYS}
        onPress={() => onChange(offsetDays + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
