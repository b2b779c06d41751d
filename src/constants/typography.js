// Each weight is its own family, because Android ignores fontWeight on a custom font.
export const FONTS = {
  serif: 'Alegreya-Regular',
  serifItalic: 'Alegreya-Italic',
  serifBold: 'Alegreya-Bold',
  sans: 'AlegreyaSans-Regular',
  sansBold: 'AlegreyaSans-Bold',
  smallCaps: 'AlegreyaSC-Bold',
  runic: 'NotoSansRunic-Regular',
  ogham: 'NotoSansOgham-Regular',
};

const fontVariant = ['lining-nums'];

export const TEXT_PRESETS = {
  title: { fontFamily: FONTS.serifBold, fontSize: 32, lineHeight: 40, fontVariant },
  heading: { fontFamily: FONTS.serifBold, fontSize: 22, lineHeight: 28, fontVariant },
  cardTitle: { fontFamily: FONTS.serifBold, fontSize: 18, lineHeight: 23, fontVariant },
  reading: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 29 },
  subtitle: { fontFamily: FONTS.serifItalic, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.sans, fontSize: 17, lineHeight: 22, fontVariant },
  label: { fontFamily: FONTS.sansBold, fontSize: 16, lineHeight: 20, fontVariant },
  caption: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 20, fontVariant },
  small: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 17, fontVariant },
  overline: {
    fontFamily: FONTS.sansBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
    fontVariant,
  },
  smallCaps: { fontFamily: FONTS.smallCaps, fontSize: 15, lineHeight: 18 },
};

// Headings start large, so they grow less with the system font scale, as the platforms' own do.
export const MAX_FONT_SCALES = { title: 1.3, heading: 1.5, cardTitle: 1.5, overline: 1.6 };

export const READING_FONT_SIZES = [16, 17, 19, 21, 24, 28];
export const READING_LINE_HEIGHT_RATIO = 29 / 19;
