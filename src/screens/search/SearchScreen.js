import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchResults } from './SearchResults.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { MAX_QUERY_LENGTH, SEARCH_PROMPT } from '../../constants/search.js';
import { SPACING } from '../../constants/theme.js';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  // Typing stays responsive while the results of the previous keystroke are rendering.
  const deferredQuery = useDeferredValue(query);
  const field = (
    <SearchField
      autoFocus
      label={SEARCH_PROMPT}
      value={query}
      maxLength={MAX_QUERY_LENGTH}
      onChangeText={setQuery}
      style={styles.field}
    />
  );
  return (
    <Screen title={field}>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <SearchResults query={deferredQuery} onSuggest={setQuery} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginRight: SPACING.medium },
  results: { flex: 1 },
});
