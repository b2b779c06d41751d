import { EmblemBadge } from './artwork/EmblemBadge.js';
import { RuneText } from './RuneText.js';

/** The badge of something that has either an emblem or a rune's glyph. */
export function TargetBadge({ emblem, glyph, color }) {
  return (
    <EmblemBadge name={emblem} color={color}>
      {glyph ? <RuneText allowFontScaling={false}>{glyph}</RuneText> : undefined}
    </EmblemBadge>
  );
}
