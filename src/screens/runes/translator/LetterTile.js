import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { RuneText } from '../../../components/RuneText.js';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme.js';

/** One token of tokenizeText. A digraph is a button that splits or joins its letters. */
export const LetterTile = memo(function LetterTile({
  kind,
  index,
  source,
  output,
  isSplit,
  color,
  spellRunes,
  onToggleDigraph,
}) {
  const description =
    kind === 'other' ? `${source}, unchanged` : `${source}, ${spellRunes(output)}`;
  const cardProps =
    kind === 'digraph'
      ? {
          label: `${isSplit ? 'Join' : 'Split'} ${description}`,
          borderColor: color,
          onPress: () => onToggleDigraph(index),
        }
      : { accessible: true, 'aria-label': description };
  return (
    <Card {...cardProps} style={[styles.tile, isSplit && styles.splitTile]}>
      <RuneText size={24} color={kind === 'other' ? 'textSecondary' : color}>
        {output}
      </RuneText>
      <AppText preset={kind === 'digraph' ? 'label' : 'caption'} color="textSecondary">
        {isSplit ? [...source].join(' · ') : source}
      </AppText>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.small,
  },
  splitTile: { borderStyle: 'dashed' },
});
