import { StyleSheet } from 'react-native';

import { useRuneSpeller } from './useRuneSpeller.js';
import { RuneText } from '../../components/RuneText.js';
import { RUNE_SCRIPTS } from '../../constants/runeScripts.js';

/** Centred runes in their script's colour, which a screen reader announces by name. */
export function SpelledRunes({ script, children, ...textProps }) {
  const spellRunes = useRuneSpeller(script);
  return (
    <RuneText
      aria-label={spellRunes(children)}
      align="center"
      color={RUNE_SCRIPTS[script].color}
      style={[styles.text, script !== 'ogham' && styles.spacedText]}
      {...textProps}
    >
      {children}
    </RuneText>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
  // Neighbouring branches touch in the runic font. Ogham is not spaced, as its stem line must join.
  spacedText: { letterSpacing: 1 },
});
