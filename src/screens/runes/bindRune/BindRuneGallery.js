import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BindRuneArtwork } from './BindRuneArtwork.js';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme.js';
import { formatRuneNames } from '../../../utils/runes/bindRuneLayers.js';

/** A grid of tiles for bindRunes, which are { id, name, layers }. */
export function BindRuneGallery({ bindRunes, onOpen }) {
  const columnCount = useWindowDimensions().width < MAX_CONTENT_WIDTH ? 2 : 4;
  return (
    <View style={styles.grid}>
      {bindRunes.map((bindRune) => {
        const { id, name, layers } = bindRune;
        const runeNames = formatRuneNames(layers);
        const subtitle = name === runeNames ? null : runeNames;
        return (
          <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <Card
              label={subtitle ? `${name}, ${subtitle}` : name}
              onPress={() => onOpen(bindRune)}
              style={styles.tile}
            >
              <View aria-hidden style={styles.artwork}>
                <BindRuneArtwork layers={layers} size={108} />
              </View>
              <AppText isCompact preset="cardTitle" align="center" numberOfLines={3}>
                {name}
              </AppText>
              {subtitle && (
                <AppText isCompact preset="small" color="textSecondary" align="center">
                  {subtitle.replaceAll(' ·', '\u00a0·')}
                </AppText>
              )}
            </Card>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.tiny },
  cell: { padding: SPACING.tiny },
  tile: { flexGrow: 1, paddingHorizontal: SPACING.small, paddingVertical: SPACING.medium },
  artwork: { alignSelf: 'center', marginBottom: SPACING.small },
});
