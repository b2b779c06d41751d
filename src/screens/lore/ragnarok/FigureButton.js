import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { Touchable } from '../../../components/Touchable.js';
import { DUEL_FATES } from '../../../constants/entries.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';

/** An emblem and a name that open the entry. A combatant's entry also has a fate. */
export function FigureButton({ entry, color, size }) {
  const openTarget = useOpenTarget();
  const fate = DUEL_FATES[entry.fate];
  return (
    <Touchable
      label={fate ? `${entry.title}, ${fate.label}` : entry.title}
      onPress={() => openTarget({ targetType: 'entry', targetId: entry.id })}
      style={styles.figure}
    >
      <EmblemBadge name={entry.emblem} color={color} size={size} />
      <AppText preset="cardTitle" align="center" maxFontSizeMultiplier={1.1} style={styles.name}>
        {entry.title}
      </AppText>
      {fate && (
        <AppText isCompact preset="overline" color={fate.color}>
          {fate.label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
  name: { marginTop: 4, fontSize: 17 },
});
