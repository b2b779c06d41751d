import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { SPACING } from '../../../constants/theme.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { RuneGlyph } from '../RuneGlyph.js';

const ARROW_SIZE = 14;
// Up to three Anglo-Saxon runes share a row.
export const COLUMN_WEIGHTS = { younger: 1, elder: 1, anglosaxon: 1.6 };

function RuneCell({ row, script, emptyText }) {
  const runes = row[script];
  const openTarget = useOpenTarget();
  return (
    <View style={[styles.cell, { flex: COLUMN_WEIGHTS[script] }]}>
      {runes.map(({ id, name, glyph }) => (
        <Touchable
          key={id}
          label={`${name}, ${RUNE_SCRIPTS[script].name}`}
          onPress={() => openTarget({ targetType: 'rune', targetId: id })}
          style={styles.rune}
        >
          <RuneGlyph glyph={glyph} size={30} color={RUNE_SCRIPTS[script].color} />
          <AppText isCompact preset="small">
            {name}
          </AppText>
        </Touchable>
      ))}
      {runes.length === 0 && emptyText && (
        <AppText isCompact preset="subtitle" color="textSecondary">
          {emptyText}
        </AppText>
      )}
    </View>
  );
}

function Arrow({ icon, isVisible }) {
  return (
    <View style={styles.arrow}>
      {isVisible && <Icon name={icon} size={ARROW_SIZE} color="textSecondary" />}
    </View>
  );
}

export function DescentRow({ row }) {
  const { elder, younger, note } = row;
  const hasAncestor = elder.length > 0;
  return (
    <>
      <View style={styles.row}>
        <RuneCell row={row} script="younger" emptyText={hasAncestor && 'dropped'} />
        <Arrow icon="arrow-back" isVisible={younger.length > 0} />
        <RuneCell row={row} script="elder" emptyText="new" />
        <Arrow isVisible icon="arrow-forward" />
        <RuneCell row={row} script="anglosaxon" />
      </View>
      {note && (
        <AppText preset="small" color="textSecondary" align="center" style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  rune: { alignItems: 'center', paddingVertical: 2 },
  arrow: { width: ARROW_SIZE, marginHorizontal: -ARROW_SIZE / 2 },
  note: { marginTop: SPACING.tiny, paddingHorizontal: SPACING.small },
});
