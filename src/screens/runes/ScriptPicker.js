import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { RUNE_SCRIPTS } from '../../constants/runeScripts.js';
import { SPACING } from '../../constants/theme.js';

/** value is { script, isShortTwig }, where script is a key of RUNE_SCRIPTS. */
export function ScriptPicker({ value, onChange }) {
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Script">
        <ChipGroup isScrollable>
          {Object.entries(RUNE_SCRIPTS).map(([script, { shortName }]) => (
            <Chip
              key={script}
              label={shortName}
              isSelected={script === value.script}
              onPress={() => onChange({ ...value, script })}
            />
          ))}
        </ChipGroup>
      </View>
      {value.script === 'younger' && (
        <SwitchRow
          label="Short-twig forms"
          description="Quicker to cut than the long-branch runes"
          value={value.isShortTwig}
          onChange={(isShortTwig) => onChange({ ...value, isShortTwig })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.small } });
