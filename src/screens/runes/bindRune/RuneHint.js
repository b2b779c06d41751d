import { AppText } from '../../../components/AppText.js';
import { listRunes } from '../../../utils/database/runeRepository.js';
import { useContentQuery } from '../../../utils/hooks/useQuery.js';
import { getTwigs } from '../../../utils/runes/bindRuneGeometry.js';

function describeRuneUse({ id, name, keywords }) {
  const subject = getTwigs(id).length > 0 ? name : `${name}, the stave itself`;
  return `${subject}: ${keywords.toLowerCase()}`;
}

/** What the rune runeId brings to a bind rune, or how to begin if there is none. */
export function RuneHint({ runeId }) {
  const { data: runes } = useContentQuery(listRunes, 'elder');
  const rune = runes?.find(({ id }) => id === runeId);
  return (
    <AppText preset="subtitle" color="textSecondary" align="center">
      {rune ? describeRuneUse(rune) : 'Tap a rune to carve it on the stave'}
    </AppText>
  );
}
