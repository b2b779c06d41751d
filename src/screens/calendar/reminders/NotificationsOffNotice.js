import { StyleSheet, View } from 'react-native';

import { useNotificationPermission } from './useNotificationPermission.js';
import { AlertText } from '../../../components/AlertText.js';
import { Button } from '../../../components/Button.js';
import { Icon } from '../../../components/Icon.js';
import { NOTIFICATIONS_OFF_MESSAGE } from '../../../constants/reminders.js';
import { SPACING } from '../../../constants/theme.js';

export function NotificationsOffNotice() {
  const { openSettings } = useNotificationPermission();
  return (
    <>
      <View style={styles.row}>
        <Icon name="notifications-off-outline" size={20} color="danger" />
        <AlertText style={styles.message}>{NOTIFICATIONS_OFF_MESSAGE}</AlertText>
      </View>
      <Button label="Open system settings" variant="secondary" onPress={openSettings} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  message: { flex: 1 },
});
