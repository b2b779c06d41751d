import { StyleSheet, View } from 'react-native';

import { TOGGLE_INSET, RuneToggle } from './RuneToggle.js';
import { ELDER_FUTHARK } from '../../../constants/elderFuthark.js';
import { SPACING } from '../../../constants/theme.js';

/** The 24 runes in seven columns. children fill the rest of the last row. */
export function RunePicker({ layers, onToggle, children }) {
  return (
    <View style={styles.grid}>
      {ELDER_FUTHARK.map(({ id, name }) => (
        <RuneToggle
          key={id}
          role="checkbox"
          label={name}
          runeId={id}
          isChecked={layers.some((layer) => layer.runeId === id)}
          onPress={() => onToggle(id)}
          style={styles.key}
        />
      ))}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', margin: -TOGGLE_INSET },
  key: { width: '14.28%', minWidth: 0, height: 49 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    width: '57%',
    padding: TOGGLE_INSET,
  },
});
