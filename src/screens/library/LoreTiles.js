import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Card } from '../../components/Card.js';
import { LORE_TILES } from '../../constants/library.js';
import { SPACING } from '../../constants/theme.js';

// Below this width per unit of font scale, a title does not fit beside its emblem.
const MIN_WIDTH_FOR_ROWS = 370;

export function LoreTiles() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_ROWS;
  return (
    <View style={styles.grid}>
      {LORE_TILES.map(({ title, subtitle, emblem, color, routeName, params }) => (
        <Card
          key={title}
          label={`${title}, ${subtitle}`}
          onPress={() => navigation.navigate(routeName, params)}
          style={[styles.tile, !isStacked && styles.rowTile]}
        >
          <EmblemBadge name={emblem} color={color} size={42} />
          <View style={styles.text}>
            <AppText isCompact preset="cardTitle" style={styles.title}>
              {title}
            </AppText>
            <AppText isCompact preset="small" color="textSecondary">
              {subtitle}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: SPACING.medium,
  },
  rowTile: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  title: { fontSize: 17 },
});
