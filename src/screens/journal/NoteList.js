import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DailyPrompts } from './DailyPrompts.js';
import { ExportNotice } from './ExportNotice.js';
import { NoteCard } from './NoteCard.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ItemSeparator } from '../../components/ItemSeparator.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { useContentPadding } from '../../components/Screen.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { NOTE_PAGE_SIZE } from '../../constants/journal.js';
import { SPACING } from '../../constants/theme.js';
import { loadNotePage } from '../../utils/database/journalQueries.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';
import { groupNotesByMonth } from '../../utils/journal/describeNote.js';

function usePagedNotes(query, tag) {
  const [paging, setPaging] = useState(null);
  const isSameFilter = paging?.query === query && paging.tag === tag;
  const limit = isSameFilter ? paging.limit : NOTE_PAGE_SIZE;
  const pageQuery = useUserQuery(loadNotePage, { query, tag, limit });

  function loadMoreNotes() {
    if (pageQuery.data?.hasMoreNotes) {
      // Each query starts from the top, so doubling keeps the total work of a scroll linear.
      setPaging({ query, tag, limit: limit * 2 });
    }
  }

  return { pageQuery, loadMoreNotes };
}

function ListHeader() {
  return (
    <View style={styles.header}>
      <ExportNotice />
      <View style={styles.promptRow}>
        <AppText preset="overline" color="accent">
          Start from
        </AppText>
        <DailyPrompts style={styles.prompts} />
      </View>
    </View>
  );
}

export const NoteList = memo(function NoteList({ query, tag, onClearFilters }) {
  const { pageQuery, loadMoreNotes } = usePagedNotes(query, tag);
  const page = pageQuery.latestData;
  const rows = useMemo(() => groupNotesByMonth(page?.notes ?? []), [page]);
  const contentPadding = useContentPadding({ hasBottomBar: true });
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, tag]);

  const isFiltered = query.trim() !== '' || tag !== null;
  if (!page) {
    return <QueryFallback query={pageQuery} subject="Your journal" />;
  }
  if (rows.length === 0 && isFiltered) {
    return (
      <EmptyState
        emblem={EMBLEMS.search}
        title="No matches"
        message="Try fewer words or another tag."
      >
        <Button label="Show all entries" variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.note ? 'note' : 'month')}
      renderItem={({ item: { note, month } }) =>
        note ? (
          <NoteCard note={note} query={page.query} />
        ) : (
          <SectionHeading style={styles.month}>{month}</SectionHeading>
        )
      }
      ListHeaderComponent={isFiltered ? null : ListHeader}
      ItemSeparatorComponent={ItemSeparator}
      onEndReached={loadMoreNotes}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.small },
  promptRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.medium,
  },
  prompts: { flexShrink: 1 },
  month: { marginTop: SPACING.small },
});
