import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { COVER_FOIL_COLOR, COVER_SPINE_COLOR, SHELF_COVERS } from '../../constants/artwork.js';
import { SPACING } from '../../constants/theme.js';
import { applyOpacity } from '../../utils/applyOpacity.js';

export const COVER_WIDTH = 108;

/** A text without a cover of its own takes the colours of its collection. */
export function BookCover({ work }) {
  const hasLongWord = work.title.split(' ').some((word) => word.length > 10);
  return (
    <LinearGradient
      aria-hidden
      colors={SHELF_COVERS[work.id] ?? SHELF_COVERS[work.collectionId]}
      style={styles.cover}
    >
      <View style={styles.spine} />
      <View style={styles.frame}>
        <Emblem name={work.emblem} size={54} color={COVER_FOIL_COLOR} />
        <AppText
          preset="smallCaps"
          align="center"
          allowFontScaling={false}
          style={[styles.title, hasLongWord && styles.longTitle]}
        >
          {work.title}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    width: COVER_WIDTH,
    height: 152,
    borderRadius: 4,
    borderTopRightRadius: 10,
    borderBottomRightRadius: 10,
    overflow: 'hidden',
  },
  spine: { width: 7, backgroundColor: COVER_SPINE_COLOR },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    margin: 7,
    marginLeft: 5,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: applyOpacity(COVER_FOIL_COLOR, 0.53),
  },
  title: { color: COVER_FOIL_COLOR, fontSize: 14, lineHeight: 16 },
  longTitle: { fontSize: 10.5, lineHeight: 13 },
});
