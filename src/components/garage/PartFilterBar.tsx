import type { PartFilter } from '../../services/garage/buildRows';
import { MOD_CATEGORIES } from '../../theme/garage';
import { ChipGroup, Column, SearchField, type ChipOption } from '../ui';

const CATEGORY_OPTIONS: ChipOption<PartFilter['category']>[] = [
  { value: null, label: 'All' },
  ...Object.values(MOD_CATEGORIES),
];

export function PartFilterBar({
  filter,
  onChange,
}: {
  filter: PartFilter;
  onChange(filter: PartFilter): void;
}) {
  return (
    <Column gap="xs">
      <Column paddingHorizontal="lg">
        <SearchField
          label="Search names and notes"
          value={filter.text}
          onChangeText={text => onChange({ ...filter, text })}
        />
      </Column>
      <ChipGroup
        isScrollable
        label="Category"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={category => onChange({ ...filter, category })}
      />
    </Column>
  );
}
