import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { SPACING } from '../../../constants/theme.js';
import { groupTokensByWord } from '../../../utils/runes/buildTranslation.js';
import { useRuneSpeller } from '../useRuneSpeller.js';
import { LetterTile } from './LetterTile.js';

// Laying out a tile for each of 500 letters would slow typing, so the rest wait until asked for.
const COLLAPSED_TOKEN_COUNT = 48;

export function LetterBreakdown({ translation: { script, tokens }, onToggleDigraph }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const spellRunes = useRuneSpeller(script);
  const visibleTokens = isExpanded ? tokens : tokens.slice(0, COLLAPSED_TOKEN_COUNT);
  return (
    <>
      <SectionHeading>Letter by letter</SectionHeading>
      {tokens.some(({ kind }) => kind === 'digraph') && (
        <AppText preset="caption" color="textSecondary">
          Is an outlined pair really two sounds? Tap to split it.
        </AppText>
      )}
      <View style={styles.words}>
        {groupTokensByWord(visibleTokens).map((word, wordIndex) => (
          <View key={wordIndex} style={styles.word}>
            {word.map((token) => (
              <LetterTile
                key={token.index}
                {...token}
                color={RUNE_SCRIPTS[script].color}
                spellRunes={spellRunes}
                onToggleDigraph={onToggleDigraph}
              />
            ))}
          </View>
        ))}
      </View>
      {tokens.length > COLLAPSED_TOKEN_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer letters' : 'Show every letter'}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.section,
    rowGap: SPACING.medium,
  },
  word: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACING.tiny },
});
