import { useMemo } from 'react';

import { listRunes } from '../../utils/database/runeRepository.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';
import { createRuneSpeller } from '../../utils/runes/describeRune.js';

/** Returns spellRunes(text) for the runes of script. Screen readers cannot pronounce the glyphs. */
export function useRuneSpeller(script) {
  const { data: runes } = useContentQuery(listRunes, script);
  return useMemo(() => createRuneSpeller(runes ?? []), [runes]);
}
