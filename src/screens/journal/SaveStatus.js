import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { EditorAlert } from './EditorAlert.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { useIsUsingMemoryDatabase } from '../../utils/hooks/useIsUsingMemoryDatabase.js';

const INDICATORS = {
  idle: { label: 'New entry', icon: 'create-outline', color: 'textSecondary' },
  saving: { label: 'Saving…', icon: 'ellipsis-horizontal-circle-outline', color: 'textSecondary' },
  saved: { label: 'Saved', icon: 'checkmark-circle', color: 'success' },
  failed: { label: 'Not saved', icon: 'alert-circle', color: 'danger' },
  inMemory: { label: 'Kept until the app closes', icon: 'alert-circle', color: 'danger' },
};

export function SaveStatus({ session }) {
  const status = useStore(session.statusStore);
  const isUsingMemoryDatabase = useIsUsingMemoryDatabase();

  function selectIndicator() {
    if (status !== 'saved') {
      return INDICATORS[status];
    }
    if (!session.isStored()) {
      return INDICATORS.idle;
    }
    return isUsingMemoryDatabase ? INDICATORS.inMemory : INDICATORS.saved;
  }

  const { label, icon, color } = selectIndicator();
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <AppText isCompact preset="caption" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

export function SaveFailureBanner({ session }) {
  const hasFailed = useStore(session.statusStore, (status) => status === 'failed');
  return (
    hasFailed && (
      <EditorAlert message="Your changes are not saved, but they are still here. This phone may be out of space.">
        <Button isCompact label="Retry" onPress={session.flush} />
      </EditorAlert>
    )
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
