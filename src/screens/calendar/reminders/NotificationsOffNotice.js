import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { NOTIFICATIONS_OFF_MESSAGE } from '../../../constants/reminders.js';
import { SPACING } from '../../../constants/theme.js';
import { useNotificationPermission } from './useNotificationPermission.js';

export function NotificationsOffNotice() {
  const { openSettings } = useNotificationPermission();
  return (
    <>
      <View style={styles.row}>
        <Icon name="notifications-off-outline" size={20} color="danger" />
        <AppText role="alert" color="danger" style={styles.message}>
          {NOTIFICATIONS_OFF_MESSAGE}
        </AppText>
      </View>
      <Button label="Open system settings" variant="secondary" onPress={openSettings} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  message: { flex: 1 },
});
