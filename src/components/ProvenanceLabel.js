import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { PROVENANCE_LABELS } from '../constants/lore.js';
import { RADII, SPACING } from '../constants/theme.js';
import { useTheme } from '../utils/hooks/useTheme.js';

const PROVENANCE_ICONS = {
  attested: 'book-outline',
  reconstructed: 'construct-outline',
  folk: 'people-outline',
  modernDate: 'time-outline',
  modern: 'sparkles-outline',
};

/** Says how old something presented as tradition is. provenance is a key of PROVENANCE_LABELS. */
export function ProvenanceLabel({ provenance, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.label, { borderColor: colors.border, backgroundColor: colors.surface }, style]}
    >
      <Icon name={PROVENANCE_ICONS[provenance]} size={13} color="textSecondary" />
      <AppText preset="small" color="textSecondary" style={styles.text}>
        {PROVENANCE_LABELS[provenance]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  text: { flexShrink: 1 },
});
