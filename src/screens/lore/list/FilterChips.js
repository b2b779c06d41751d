import { Chip, ChipGroup } from '../../../components/Chip.js';

/** One row of chips for each of the filters from applyFacets. onChange receives the whole selection. */
export function FilterChips({ filters, onChange }) {
  const selection = Object.fromEntries(filters.map(({ field, value }) => [field, value]));
  return filters
    .filter((filter) => filter.options.length > 1 || filter.value)
    .map(({ field, allLabel, options, value }) => (
      <ChipGroup key={field} isScrollable>
        {[{ label: allLabel }, ...options].map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange({ ...selection, [field]: option.value })}
          />
        ))}
      </ChipGroup>
    ));
}
