import { Chip, ChipGroup } from '../../components/Chip.js';
import { loadDailyOrigins } from '../../utils/database/journalQueries.js';
import { useLocalDate } from '../../utils/hooks/useLocalDate.js';
import { useOpenNoteEditor } from '../../utils/hooks/useOpenNoteEditor.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';

const PROMPT_LABELS = { rune: 'Today’s rune', stanza: 'Today’s stanza' };

/** Starts a note from the rune or the stanza of the day. */
export function DailyPrompts({ style }) {
  const openNoteEditor = useOpenNoteEditor();
  const { data: origins } = useContentQuery(loadDailyOrigins, useLocalDate());
  return (
    <ChipGroup style={style}>
      {Object.entries(PROMPT_LABELS).map(([kind, label]) => (
        <Chip
          key={kind}
          label={label}
          accessibilityHint="Starts a journal entry"
          isDisabled={!origins}
          onPress={() => openNoteEditor(origins[kind])}
        />
      ))}
    </ChipGroup>
  );
}
