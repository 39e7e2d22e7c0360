import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { VisibleWishItem, WishItem } from '../../services/api/generated/endpoints';
import { deleteWithUndo, saveGarageRecord } from '../../store/garage/garageEdits';
import { selectSyncStatus } from '../../store/garage/garageSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { MOD_CATEGORIES, WISH_PRIORITIES } from '../../theme/garage';
import { joinDetails } from '../../utils/text';
import { Badge, Button, Card, IconButton, PressableScale, Row, useDialogs, useToast } from '../ui';
import { PartSummary } from './PartSummary';
import { SyncBadge } from './SyncBadge';

function WishItemActions({ item, onEdit }: { item: WishItem; onEdit(): void }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showMenu } = useDialogs();
  const { showToast } = useToast();

  function deleteItem(): void {
    const restoreItem = dispatch(deleteWithUndo('wishItems', item));
    showToast('Removed from the wishlist.', { label: 'Undo', onPress: restoreItem });
  }

  function openMenu(): void {
    const moveItems = WISH_PRIORITIES.filter(({ value }) => value !== item.priority).map(
      ({ value, label, icon }) => ({
        label: `Move to ${label}`,
        icon,
        onPress: () => dispatch(saveGarageRecord('wishItems', { ...item, priority: value })),
      }),
    );
    showMenu(item.name, [
      { label: 'Edit part', icon: 'create-outline', onPress: onEdit },
      ...moveItems,
      { label: 'Delete part', icon: 'trash-outline', isDestructive: true, onPress: deleteItem },
    ]);
  }

  return (
    <Row gap="sm" style={styles.actions}>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Options for ${item.name}`}
        onPress={openMenu}
      />
      <Button
        variant="secondary"
        isCompact
        icon="checkmark"
        label="Mark installed"
        aria-label={`Mark installed: ${item.name}`}
        onPress={() => navigation.navigate('ModForm', { carId: item.carId, wishItemId: item.id })}
        style={styles.installButton}
      />
    </Row>
  );
}

interface WishItemCardProps {
  item: VisibleWishItem;
  impliedCurrency: string | undefined;
}

export const WishItemCard = memo(({ item, impliedCurrency }: WishItemCardProps) => {
  const navigation = useNavigation();
  const ownItem = useAppSelector(state => state.garage.wishItems[item.id]);
  const isSynced = useAppSelector(state => selectSyncStatus(state, item.id) === 'synced');
  const { estPriceCents: cents, currency } = item;
  const summary = (
    <PartSummary
      name={item.name}
      category={item.category}
      details={joinDetails(MOD_CATEGORIES[item.category].label, item.notes)}
      price={cents === null ? null : { cents, currency }}
      impliedCurrency={impliedCurrency}
      badge={
        isSynced && item.source === 'assistant' ? (
          <Badge icon="sparkles" label="Assistant" />
        ) : (
          <SyncBadge recordId={item.id} />
        )
      }
    />
  );

  if (!ownItem) {
    return <Card style={styles.card}>{summary}</Card>;
  }
  const editItem = () =>
    navigation.navigate('WishItemForm', { carId: ownItem.carId, wishItemId: item.id });
  return (
    <Card style={styles.card}>
      <PressableScale onPress={editItem}>{summary}</PressableScale>
      <WishItemActions item={ownItem} onEdit={editItem} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  actions: { flexWrap: 'wrap', marginTop: -spacing.xs, padding: spacing.md, paddingTop: 0 },
  installButton: { marginLeft: 'auto', paddingHorizontal: spacing.md },
});
