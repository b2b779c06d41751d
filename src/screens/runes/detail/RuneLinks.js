import { EmblemBadge } from '../../../components/artwork/EmblemBadge.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { ListCard } from '../../../components/ListCard.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { RuneGlyph } from '../RuneGlyph.js';

export function RelatedRunes({ rune }) {
  const openTarget = useOpenTarget();
  if (rune.relatedRunes.length === 0) {
    return null;
  }
  const hasOwnScript = rune.relatedRunes.some(({ script }) => script === rune.script);
  return (
    <>
      <SectionHeading>{hasOwnScript ? 'Related letters' : 'In other scripts'}</SectionHeading>
      {rune.relatedRunes.map(({ id, name, glyph, script }) => {
        const { name: scriptName, color } = RUNE_SCRIPTS[script];
        return (
          <ListCard
            key={id}
            leading={
              <EmblemBadge color={color}>
                <RuneGlyph glyph={glyph} size={26} color={color} />
              </EmblemBadge>
            }
            overline={scriptName}
            overlineColor={color}
            title={name}
            onPress={() => openTarget({ targetType: 'rune', targetId: id })}
          />
        );
      })}
    </>
  );
}

export function LinkedEntries({ entries }) {
  const openTarget = useOpenTarget();
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading>See also</SectionHeading>
      <ChipGroup>
        {entries.map(({ id, title }) => (
          <Chip
            key={id}
            label={title}
            onPress={() => openTarget({ targetType: 'entry', targetId: id })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
