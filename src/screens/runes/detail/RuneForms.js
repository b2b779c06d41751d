import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { RuneText } from '../../../components/RuneText.js';
import { SPACING } from '../../../constants/theme.js';
import { RuneGlyph } from '../RuneGlyph.js';

const GLYPH_SIZE = 34;

function GlyphVariant({ label, children }) {
  return (
    <View style={styles.form}>
      <View aria-hidden style={styles.glyph}>
        {children}
      </View>
      <AppText preset="small" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

/** The two ways of writing an Ogham letter, or a Younger rune whose styles differ. */
export function RuneForms({ rune: { script, glyph, shortTwigGlyph = glyph }, color }) {
  const isOgham = script === 'ogham';
  if (!isOgham && shortTwigGlyph === glyph) {
    return null;
  }
  return (
    <View style={styles.forms}>
      <GlyphVariant label={isOgham ? 'On stone' : 'Long-branch'}>
        <RuneGlyph glyph={glyph} size={GLYPH_SIZE} color={color} />
      </GlyphVariant>
      {isOgham ? (
        <GlyphVariant label="On the page">
          <RuneText allowFontScaling={false} size={24} color={color}>{`᚛${glyph}᚜`}</RuneText>
        </GlyphVariant>
      ) : (
        <GlyphVariant label="Short-twig">
          <RuneGlyph glyph={shortTwigGlyph} size={GLYPH_SIZE} color={color} />
        </GlyphVariant>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  forms: { flexDirection: 'row', gap: SPACING.huge, marginTop: SPACING.small },
  form: { alignItems: 'center', gap: SPACING.tiny },
  glyph: { justifyContent: 'center', height: GLYPH_SIZE },
});
