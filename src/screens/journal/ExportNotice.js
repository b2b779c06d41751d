import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { useSetting, useUpdateSettings } from '../../utils/hooks/useSetting.js';

/** Shown until the user has answered it once. */
export function ExportNotice() {
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  if (useSetting('hasSeenExportNotice')) {
    return null;
  }
  const dismissNotice = () => updateSettings({ hasSeenExportNotice: true });

  function openPersonalData() {
    dismissNotice();
    navigation.navigate(ROUTES.personalData);
  }

  return (
    <Card borderColor="accent" style={styles.card}>
      <View style={styles.row}>
        <EmblemBadge name={EMBLEMS.privacy} />
        <View style={styles.text}>
          <AppText preset="cardTitle">Only on this phone</AppText>
          <AppText preset="caption" color="textSecondary">
            Your journal is not in any cloud backup. An export is the way to move it to a new phone.
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label="Show me" variant="plain" onPress={openPersonalData} />
        <Button label="Got it" variant="plain" onPress={dismissNotice} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { flexDirection: 'row', gap: SPACING.medium, padding: SPACING.medium, paddingBottom: 0 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
