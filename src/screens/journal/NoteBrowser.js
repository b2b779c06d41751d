import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { NoteList } from './NoteList.js';
import { TagFilter } from './TagFilter.js';
import { SearchField } from '../../components/SearchField.js';
import { MAX_QUERY_LENGTH } from '../../constants/search.js';
import { SPACING } from '../../constants/theme.js';
import { listTags } from '../../utils/database/noteRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';

/** The search field, the tag filter and the notes that match them. */
export function NoteBrowser() {
  const [query, setQuery] = useState('');
  const [chosenTag, setChosenTag] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const { data: tags } = useUserQuery(listTags);
  // The chosen tag is gone once its last note drops it.
  const tag = tags?.includes(chosenTag) ? chosenTag : null;

  const clearFilters = useCallback(() => {
    setQuery('');
    setChosenTag(null);
  }, []);

  return (
    <>
      <View style={styles.filters}>
        <SearchField
          label="Search your journal"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setQuery}
        />
        {tags?.length > 0 && <TagFilter tags={tags} selectedTag={tag} onSelect={setChosenTag} />}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.list}>
        <NoteList query={deferredQuery} tag={tag} onClearFilters={clearFilters} />
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  filters: { gap: SPACING.tiny, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.tiny },
});
