import { AppText, TextSpan } from './AppText.js';
import { FONTS } from '../constants/typography.js';

const SCRIPT_RUNS = /[\u1680-\u169f]+|[\u16a0-\u16ff]+|[^\u1680-\u16ff]+/g;

function getFontFamily(run) {
  if (/^[\u1680-\u169f]/.test(run)) {
    return FONTS.ogham;
  }
  return /^[\u16a0-\u16ff]/.test(run) ? FONTS.runic : FONTS.serif;
}

/** Sets runes and Ogham in their fonts, which have no digits or punctuation, and the rest in the serif. */
export function RuneText({ children, size = 24, color = 'accent', style, ...textProps }) {
  return (
    <AppText
      color={color}
      style={[{ fontSize: size, lineHeight: Math.round(size * 1.4) }, style]}
      {...textProps}
    >
      {(children.match(SCRIPT_RUNS) ?? []).map((run, index) => (
        <TextSpan key={index} style={{ fontFamily: getFontFamily(run) }}>
          {run}
        </TextSpan>
      ))}
    </AppText>
  );
}
