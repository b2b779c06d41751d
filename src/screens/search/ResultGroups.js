import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchResultCard } from './SearchResultCard.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { GroupedList } from '../../components/GroupedList.js';
import { SEARCH_GROUP_LABELS } from '../../constants/search.js';
import { SPACING } from '../../constants/theme.js';

/** The results under their headings, with chips that narrow them to one group. */
export function ResultGroups({ sections, query }) {
  const listRef = useRef(null);
  const [requestedGroup, setRequestedGroup] = useState(null);
  const selectedSection = sections.find((section) => section.group === requestedGroup);
  const visibleSections = selectedSection ? [selectedSection] : sections;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, requestedGroup]);

  return (
    <>
      {sections.length > 1 && (
        <ChipGroup isScrollable style={styles.filters}>
          <Chip label="All" isSelected={!selectedSection} onPress={() => setRequestedGroup(null)} />
          {sections.map(({ group, results }) => (
            <Chip
              key={group}
              label={`${SEARCH_GROUP_LABELS[group]} ${results.length}`}
              isSelected={group === requestedGroup}
              onPress={() => setRequestedGroup(group)}
            />
          ))}
        </ChipGroup>
      )}
      <GroupedList
        ref={listRef}
        groups={visibleSections.map(({ group, results }) => ({
          title: SEARCH_GROUP_LABELS[group],
          items: results,
        }))}
        getItemKey={(result) => result.targetId}
        renderItem={(result) => <SearchResultCard result={result} query={query} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { marginHorizontal: 0, marginTop: SPACING.tiny } });
