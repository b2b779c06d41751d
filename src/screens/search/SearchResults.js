import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ResultGroups } from './ResultGroups.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { MIN_QUERY_LENGTH, SUGGESTED_QUERIES } from '../../constants/search.js';
import { searchEverything } from '../../utils/database/searchQueries.js';
import { useRuntimeQuery } from '../../utils/hooks/useQuery.js';
import { normalizeSearchText } from '../../utils/search/normalizeSearchText.js';

function Suggestions({ onSuggest }) {
  return (
    <ChipGroup style={styles.suggestions}>
      {SUGGESTED_QUERIES.map((query) => (
        <Chip key={query} label={query} onPress={() => onSuggest(query)} />
      ))}
    </ChipGroup>
  );
}

function Matches({ query, onSuggest }) {
  const search = useRuntimeQuery(searchEverything, query);
  if (!search.latestData) {
    return <QueryFallback query={search} subject="The search" />;
  }
  const { sections, query: answeredQuery } = search.latestData;
  if (sections.length === 0) {
    return (
      <EmptyState
        emblem={EMBLEMS.search}
        title="No matches"
        message="Try fewer words or another spelling. Accents do not matter."
      >
        <Suggestions onSuggest={onSuggest} />
      </EmptyState>
    );
  }
  return <ResultGroups sections={sections} query={answeredQuery} />;
}

export const SearchResults = memo(function SearchResults({ query, onSuggest }) {
  if (normalizeSearchText(query).length < MIN_QUERY_LENGTH) {
    return (
      <EmptyState
        emblem={EMBLEMS.search}
        title="What are you looking for?"
        message={`Type at least ${MIN_QUERY_LENGTH} letters of a name, a word or a reference.`}
      >
        <Suggestions onSuggest={onSuggest} />
      </EmptyState>
    );
  }
  return <Matches query={query} onSuggest={onSuggest} />;
});

const styles = StyleSheet.create({ suggestions: { justifyContent: 'center' } });
