import { Medallion } from '../../../components/artwork/Medallion.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';
import { RuneGlyph } from '../RuneGlyph.js';

export function RuneHeading({ rune }) {
  const { name: scriptName, color } = RUNE_SCRIPTS[rune.script];
  return (
    <DetailHeading
      artwork={
        <Medallion size={184} color={color}>
          <RuneGlyph glyph={rune.glyph} size={92} color={color} />
        </Medallion>
      }
      overline={`${scriptName} · ${rune.number} of ${rune.runeCount}`}
      title={rune.name}
      subtitle={rune.keywords}
    />
  );
}
