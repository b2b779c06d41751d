import { StyleSheet, View } from 'react-native';

import { BindRuneArtwork } from './BindRuneArtwork.js';
import { RuneBadge } from './RuneBadge.js';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { ProvenanceLabel } from '../../../components/ProvenanceLabel.js';
import { Sheet } from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/theme.js';
import { getElderRune } from '../../../utils/runes/getElderRune.js';

export function FormulaSheet({ formula, onUse, onClose }) {
  return (
    <Sheet title={formula.name} onClose={onClose}>
      <View style={styles.summary}>
        <BindRuneArtwork layers={formula.layers} size={180} />
        <AppText preset="subtitle" align="center">
          {formula.intention}
        </AppText>
        <ProvenanceLabel provenance="modern" />
      </View>
      {formula.runes.map(({ runeId, reason }) => (
        <View key={runeId} style={styles.reason}>
          <RuneBadge runeId={runeId} />
          <View style={styles.reasonText}>
            <AppText preset="cardTitle">{getElderRune(runeId).name}</AppText>
            <AppText preset="caption" color="textSecondary">
              {reason}
            </AppText>
          </View>
        </View>
      ))}
      <Button label="Use this formula" onPress={onUse} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.small },
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  reasonText: { flex: 1 },
});
