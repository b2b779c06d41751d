import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { ProvenanceLabel } from '../../components/ProvenanceLabel.js';
import { SPACING } from '../../constants/theme.js';

export function ReadingProvenance() {
  return (
    <View style={styles.note}>
      <ProvenanceLabel provenance="modern" />
      <AppText preset="caption" color="textSecondary" align="center">
        Rune readings are a modern practice. Take one as a prompt for thought, not a forecast.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.large },
});
