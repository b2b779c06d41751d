import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RuneTile } from './RuneTile.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../constants/theme.js';
import { groupRunes } from '../../../utils/runes/groupRunes.js';

// Groups of eight fill rows of four, and groups of five or six fill rows of three.
const COLUMN_COUNTS = {
  elder: { phone: 4, tablet: 8 },
  younger: { phone: 3, tablet: 6 },
  anglosaxon: { phone: 4, tablet: 8 },
  ogham: { phone: 3, tablet: 6 },
};

export function RuneGrid({ runes, isShortTwig }) {
  const deviceType = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 'tablet' : 'phone';
  const width = `${100 / COLUMN_COUNTS[runes[0].script][deviceType] - 0.01}%`;
  return groupRunes(runes).map((group) => (
    <View key={group.name}>
      <SectionHeading style={styles.heading}>{group.name}</SectionHeading>
      <View style={styles.grid}>
        {group.runes.map((rune) => (
          <View key={rune.id} style={[styles.cell, { width }]}>
            <RuneTile rune={rune} isShortTwig={isShortTwig} />
          </View>
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  heading: { marginTop: 0, marginBottom: SPACING.tiny },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -SPACING.tiny,
  },
  cell: { padding: SPACING.tiny },
});
