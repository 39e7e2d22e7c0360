import { StyleSheet } from 'react-native';
import type { Rarity } from '../../services/api/generated/endpoints';
import { RARITIES, RARITY_LABELS } from '../../services/spots/catalog';
import type { CollectionFilter } from '../../services/spots/collection';
import { spacing } from '../../theme';
import { ChipGroup, IconButton, Row, useDialogs, type ChipOption, type MenuItem } from '../ui';

const STATUS_OPTIONS: ChipOption<CollectionFilter['status']>[] = [
  { value: 'all', label: 'All' },
  { value: 'spotted', label: 'Spotted' },
  { value: 'missing', label: 'Missing' },
];

interface CollectionFiltersProps {
  filter: CollectionFilter;
  onChange(filter: CollectionFilter): void;
}

export function CollectionFilters({ filter, onChange }: CollectionFiltersProps) {
  const { showMenu } = useDialogs();

  function buildTierItem(rarity: Rarity | undefined): MenuItem {
    return {
      label: rarity ? RARITY_LABELS[rarity] : 'All tiers',
      icon: rarity ? 'diamond-outline' : 'albums-outline',
      isSelected: rarity === filter.rarity,
      onPress: () => onChange({ ...filter, rarity }),
    };
  }

  return (
    <Row justify="space-between" style={styles.row}>
      <ChipGroup
        label="Show"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <IconButton
        icon="filter"
        label={filter.rarity ? `Tier: ${RARITY_LABELS[filter.rarity]}` : 'Filter by tier'}
        variant={filter.rarity ? 'primary' : 'neutral'}
        onPress={() => showMenu('Filter by tier', [undefined, ...RARITIES].map(buildTierItem))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', columnGap: spacing.xs } });
