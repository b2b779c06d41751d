import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../utils/hooks/useTheme.js';
import { getGlyphPath, isOghamGlyph } from '../../../utils/runes/getGlyphPath.js';
import { RuneGlyph } from '../RuneGlyph.js';

const SIZE = 192;

function getRingTransform(glyph, angle) {
  // Ogham is turned so that the stem lines of its letters join into one circle.
  const orientation = isOghamGlyph(glyph) ? 'rotate(90) scale(0.21)' : 'scale(0.12)';
  return `rotate(${angle}) translate(0 -86) ${orientation} translate(0 -50)`;
}

/** A letter inside a ring of its own row, in which it is highlighted. color is a theme token. */
export function RowMedallion({ glyph, rowGlyphs, color }) {
  const { colors } = useTheme();
  const tint = colors[color];
  return (
    <View aria-hidden style={styles.medallion}>
      <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <G stroke={tint} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle r={98} fill={tint} fillOpacity={0.08} strokeOpacity={0.7} />
          <Circle r={74} fill={colors.surface} strokeOpacity={0.45} />
          {rowGlyphs.map((rowGlyph, index) => (
            <Path
              key={rowGlyph}
              d={getGlyphPath(rowGlyph)}
              transform={getRingTransform(rowGlyph, (index * 360) / rowGlyphs.length)}
              stroke={rowGlyph === glyph ? colors.textPrimary : tint}
              strokeOpacity={rowGlyph === glyph ? 1 : 0.75}
              strokeWidth={isOghamGlyph(rowGlyph) ? 5.5 : 10}
            />
          ))}
        </G>
      </Svg>
      <View>
        <RuneGlyph glyph={glyph} size={SIZE / 2} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
});
