import { Chip, ChipGroup } from '../../components/Chip.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { listDistinctCitations } from '../../utils/lore/describeEntry.js';

/** citations is [{ passageId, citation }]. Each chip opens the Reader at its passage. */
export function CitationChips({ citations, style }) {
  const openTarget = useOpenTarget();
  return (
    <ChipGroup style={style}>
      {listDistinctCitations(citations).map(({ passageId, citation }) => (
        <Chip
          key={passageId}
          label={citation}
          accessibilityHint="Opens the passage"
          onPress={() => openTarget({ targetType: 'passage', targetId: passageId })}
        />
      ))}
    </ChipGroup>
  );
}
