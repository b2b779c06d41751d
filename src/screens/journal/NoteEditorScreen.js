import { NoteEditor } from './NoteEditor.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { loadEditableNote } from '../../utils/database/journalQueries.js';
import { useInitialQuery } from '../../utils/hooks/useQuery.js';

export function NoteEditorScreen({ route }) {
  const noteQuery = useInitialQuery(loadEditableNote, route.params ?? {});
  if (!noteQuery.data) {
    return (
      <Screen>
        <QueryFallback query={noteQuery} subject="This entry" />
      </Screen>
    );
  }
  const { note, knownTags } = noteQuery.data;
  return <NoteEditor key={note.id} note={note} knownTags={knownTags} />;
}
