import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { RuneText } from '../../../components/RuneText.js';
import { NAME_COLORS } from '../../../constants/entries.js';
import { CATEGORY_LABELS_BY_TYPE } from '../../../constants/lore.js';
import { transliterateText } from '../../../utils/runes/transliterateText.js';

export function NameCard({ entry }) {
  const runes = transliterateText(entry.title, 'younger');
  const color = NAME_COLORS[entry.category];
  const badge = (
    <EmblemBadge color={color}>
      <RuneText size={24} color={color} allowFontScaling={false}>
        {runes[0]}
      </RuneText>
    </EmblemBadge>
  );
  return (
    <EntryCard
      entry={entry}
      leading={badge}
      subtitle={`${CATEGORY_LABELS_BY_TYPE.name[entry.category]} · ${entry.summary}`}
    >
      <RuneText aria-hidden size={19} color={color}>
        {runes}
      </RuneText>
    </EntryCard>
  );
}
