import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../constants/theme.js';
import { MAX_FONT_SCALES, TEXT_PRESETS } from '../constants/typography.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** Overrides the maximum font scale of every AppText below it. */
export const MaxFontScaleContext = createContext(undefined);

/** color is a theme token. isCompact limits font scaling, for a label inside a fixed-size control. */
export function AppText({
  preset = 'body',
  color = 'textPrimary',
  align,
  isCompact,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const ownMaxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALES[preset];
  const maxFontScale = useContext(MaxFontScaleContext) ?? ownMaxFontScale;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_PRESETS[preset], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** A run inside an AppText. It inherits every style that it does not set. */
export function TextSpan({ color, style, ...textProps }) {
  const { colors } = useTheme();
  return <Text style={[color && { color: colors[color] }, style]} {...textProps} />;
}
