import type { Rarity } from '../../services/api/generated/endpoints';
import { RARITY_LABELS } from '../../services/spots/catalog';
import { Text } from '../ui';

export function RarityLabel({ rarity }: { rarity: Rarity }) {
  return (
    <Text variant="overline" color={rarity}>
      {RARITY_LABELS[rarity]}
    </Text>
  );
}
