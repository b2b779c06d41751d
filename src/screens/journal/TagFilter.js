import { memo } from 'react';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { MAX_FILTER_TAGS } from '../../constants/journal.js';

export const TagFilter = memo(function TagFilter({ tags, selectedTag, onSelect }) {
  const visibleTags = tags.filter((tag, index) => index < MAX_FILTER_TAGS || tag === selectedTag);
  return (
    <ChipGroup isScrollable>
      <Chip
        label="All"
        accessibilityLabel="All entries"
        isSelected={selectedTag === null}
        onPress={() => onSelect(null)}
      />
      {visibleTags.map((tag) => (
        <Chip
          key={tag}
          label={`#${tag}`}
          accessibilityLabel={`Tag ${tag}`}
          isSelected={tag === selectedTag}
          onPress={() => onSelect(tag === selectedTag ? null : tag)}
        />
      ))}
    </ChipGroup>
  );
});
