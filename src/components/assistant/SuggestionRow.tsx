import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services';
import type { PartSuggestion } from '../../services/api/generated/endpoints';
import { addWishItem, getInstalledModId } from '../../store/garage/garageEdits';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { size } from '../../theme';
import { MOD_CATEGORIES } from '../../theme/garage';
import { formatMoney } from '../../utils/price';
import { Column, Icon, IconButton, IconCircle, ListRow, Text } from '../ui';

/** The wishlist item takes the suggestion's id, so that a part is added once, on any phone. */
export function SuggestionRow({
  carId,
  suggestion,
}: {
  carId: string;
  suggestion: PartSuggestion;
}) {
  const { id, name, estPriceCents, currency } = suggestion;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const modId = getInstalledModId(id);
  const isOnWishlist = useAppSelector(state => id in state.garage.wishItems);
  const isInstalled = useAppSelector(state => modId in state.garage.mods);
  const category = MOD_CATEGORIES[suggestion.category];

  function addToWishlist(): void {
    dispatch(addWishItem({ ...suggestion, carId, source: 'assistant' }));
    haptics.playPattern('success');
  }

  return (
    <ListRow
      leading={<IconCircle name={category.icon} tint={category.color} />}
      title={name}
      subtitle={
        estPriceCents === null
          ? category.label
          : `About ${formatMoney({ cents: estPriceCents, currency })}`
      }
      trailing={
        isOnWishlist || isInstalled ? (
          <Column align="center" style={styles.status}>
            <Icon name="checkmark-circle" size={22} color="success" />
            <Text variant="tiny" color="success">
              {isInstalled ? 'Installed' : 'On wishlist'}
            </Text>
          </Column>
        ) : (
          <IconButton icon="add" label={`Add ${name} to wishlist`} onPress={addToWishlist} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ status: { minWidth: size.touchTarget } });
