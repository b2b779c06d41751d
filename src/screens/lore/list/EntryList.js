import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from './FilterChips.js';
import { NameCard } from './NameCard.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { GroupedList } from '../../../components/GroupedList.js';
import { SearchField } from '../../../components/SearchField.js';
import { SPACING } from '../../../constants/theme.js';
import {
  applyFacets,
  findMatchingEntries,
  groupEntries,
} from '../../../utils/lore/filterEntries.js';

const EntryRow = memo(function EntryRow({ entry }) {
  return entry.type === 'name' ? <NameCard entry={entry} /> : <EntryCard entry={entry} />;
});

function buildGroups(entries, text, facet) {
  const matches = findMatchingEntries(entries, text);
  return matches
    ? [{ title: 'Matches', items: matches }]
    : groupEntries(entries, facet).map(({ label, items }) => ({ title: label, items }));
}

export function EntryList({ section, entries }) {
  const listRef = useRef(null);
  const [text, setText] = useState('');
  const [selection, setSelection] = useState({});
  const faceted = useMemo(
    () => applyFacets(entries, section.facets, selection),
    [entries, section, selection],
  );
  const filterChips = useMemo(
    () => <FilterChips filters={faceted.filters} onChange={setSelection} />,
    [faceted],
  );

  function changeText(nextText) {
    setText(nextText);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function clearFilters() {
    setText('');
    setSelection({});
  }

  const emptyState = (
    <EmptyState
      emblem={section.emblem}
      title="No matches"
      message="Try fewer letters, another spelling or a wider filter."
    >
      <Button label="Show all" variant="secondary" onPress={clearFilters} />
    </EmptyState>
  );
  return (
    <>
      <SearchField
        label="Filter by name or meaning"
        value={text}
        onChangeText={changeText}
        style={styles.field}
      />
      <GroupedList
        ref={listRef}
        groups={buildGroups(faceted.entries, text, section.facets[section.facets.length - 1])}
        getItemKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        ListHeaderComponent={filterChips}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: SPACING.huge * 2 },
  field: { marginHorizontal: SPACING.screen, marginBottom: SPACING.tiny },
});
