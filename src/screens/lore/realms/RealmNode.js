import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Emblem } from '../../../components/artwork/Emblem.js';
import { Touchable } from '../../../components/Touchable.js';
import { REALM_COLORS, YGGDRASIL_SIZE } from '../../../constants/loreArtwork.js';
import { RADII, SPACING } from '../../../constants/theme.js';
import { applyOpacity } from '../../../utils/applyOpacity.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';

// A third of the map's width, so that three labels fit side by side.
const WIDTH_PERCENT = 33;
const MAX_SCALE = 1.35;

/** A realm's disc and label, placed on the map at realm.x, realm.y. It scales with the map. */
export function RealmNode({ realm }) {
  const { colors, isDark } = useTheme();
  const openTarget = useOpenTarget();
  const scale = Math.min(useWindowDimensions().width / YGGDRASIL_SIZE.width, MAX_SCALE);
  const size = 66 * scale;
  const tint = REALM_COLORS[realm.id][isDark ? 'dark' : 'light'];
  const position = {
    left: `${(100 * realm.x) / YGGDRASIL_SIZE.width - WIDTH_PERCENT / 2}%`,
    top: `${(100 * realm.y) / YGGDRASIL_SIZE.height}%`,
    marginTop: -size / 2,
  };
  return (
    <Touchable
      label={`${realm.title}, ${realm.summary}`}
      onPress={() => openTarget({ targetType: 'entry', targetId: realm.id })}
      style={[styles.node, position]}
    >
      <View
        style={[
          styles.halo,
          { width: size, height: size, backgroundColor: applyOpacity(tint, 0.22) },
        ]}
      >
        <View style={[styles.disc, { backgroundColor: colors.surface, borderColor: tint }]}>
          <Emblem name={realm.emblem} size={size * 0.52} color={tint} />
        </View>
      </View>
      <View style={[styles.label, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <AppText
          isCompact
          preset="smallCaps"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize: 14 * scale, lineHeight: 19 * scale }}
        >
          {realm.title}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  node: { position: 'absolute', alignItems: 'center', width: `${WIDTH_PERCENT}%` },
  halo: { padding: 5, borderRadius: RADII.pill },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  label: {
    maxWidth: '100%',
    marginTop: -SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
