import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText.js';
import { ItemSeparator } from './ItemSeparator.js';
import { useContentPadding } from './Screen.js';
import { SectionHeading } from './SectionHeading.js';

function flattenGroups(groups, getItemKey) {
  return groups
    .filter((group) => group.items.length > 0)
    .flatMap((group) => [
      { key: group.title, group },
      ...group.items.map((item) => ({ key: `${group.title}/${getItemKey(item)}`, item })),
    ]);
}

function GroupHeading({ group }) {
  const count = (
    <AppText preset="caption" color="textSecondary">
      {group.items.length}
    </AppText>
  );
  return (
    <SectionHeading trailing={count} style={styles.heading}>
      {group.title}
    </SectionHeading>
  );
}

/** A recycling list of cards under headings. groups is [{ title, items }]; empty groups are left out. */
export function GroupedList({ groups, getItemKey, renderItem, ...listProps }) {
  return (
    <FlashList
      data={flattenGroups(groups, getItemKey)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.group ? 'heading' : 'item')}
      renderItem={({ item: row }) =>
        row.group ? <GroupHeading group={row.group} /> : renderItem(row.item)
      }
      ItemSeparatorComponent={ItemSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: 8 } });
