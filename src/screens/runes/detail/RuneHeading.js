import { RowMedallion } from './RowMedallion.js';
import { RuneForms } from './RuneForms.js';
import { DetailHeading } from '../../../components/DetailHeading.js';
import { RUNE_SCRIPTS } from '../../../constants/runeScripts.js';

export function RuneHeading({ rune }) {
  const { name: scriptName, color } = RUNE_SCRIPTS[rune.script];
  return (
    <DetailHeading
      artwork={<RowMedallion glyph={rune.glyph} rowGlyphs={rune.rowGlyphs} color={color} />}
      overline={`${scriptName} · ${rune.number} of ${rune.rowGlyphs.length}`}
      title={rune.name}
      subtitle={rune.keywords}
    >
      <RuneForms rune={rune} color={color} />
    </DetailHeading>
  );
}
