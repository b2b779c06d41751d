import { ElderRuneGlyph } from '../../../components/artwork/ElderRuneGlyph.js';
import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';

export function RuneBadge({ runeId }) {
  return (
    <EmblemBadge>
      <ElderRuneGlyph runeId={runeId} size={26} />
    </EmblemBadge>
  );
}
