import { StyleSheet } from 'react-native';

import { DailyPrompts } from './DailyPrompts.js';
import { NoteBrowser } from './NoteBrowser.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Screen } from '../../components/Screen.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';
import { hasNotes } from '../../utils/database/noteRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';

function EmptyJournal({ onWrite }) {
  return (
    <EmptyState
      emblem={EMBLEMS.journal}
      title="No entries yet — write your first."
      message="What you write stays on this phone."
    >
      <Button label="Write an entry" onPress={onWrite} style={styles.writeButton} />
      <AppText preset="overline" color="accent" style={styles.promptHeading}>
        Or start from
      </AppText>
      <DailyPrompts style={styles.prompts} />
    </EmptyState>
  );
}

export function JournalScreen({ navigation }) {
  const hasNotesQuery = useUserQuery(hasNotes);
  const openNewNote = () => navigation.navigate(ROUTES.noteEditor);

  return (
    <Screen
      isTab
      title="Journal"
      actions={<IconButton label="New entry" icon="add" size={28} onPress={openNewNote} />}
    >
      {hasNotesQuery.data === undefined && (
        <QueryFallback query={hasNotesQuery} subject="Your journal" />
      )}
      {hasNotesQuery.data === false && <EmptyJournal onWrite={openNewNote} />}
      {hasNotesQuery.data === true && <NoteBrowser />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  writeButton: { minWidth: 190 },
  promptHeading: { marginTop: SPACING.large },
  prompts: { justifyContent: 'center' },
});
