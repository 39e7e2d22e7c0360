import { FlashList } from '@shopify/flash-list';
import { FailedChangeCard } from '../../components/garage/FailedChangeCard';
import {
  Button,
  Column,
  EmptyState,
  Row,
  Screen,
  ScreenHeader,
  Text,
  useDialogs,
} from '../../components/ui';
import {
  discardChanges,
  retryChanges,
  selectFailedChanges,
  type FailedChange,
} from '../../store/garage/failedChanges';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/text';

const getRecordId = (change: FailedChange) => change.version.id;

export function FailedChangesScreen() {
  const dispatch = useAppDispatch();
  const { confirmAction } = useDialogs();
  const failedChanges = useAppSelector(selectFailedChanges);

  function handleRetry(changes: FailedChange[]): void {
    dispatch(retryChanges(changes.map(getRecordId)));
  }

  async function handleDiscard(changes: FailedChange[]): Promise<void> {
    const includesCar = changes.some(change => change.collection === 'cars');
    const isConfirmed = await confirmAction({
      title: `Discard ${formatCount(changes.length, 'change')}?`,
      message: includesCar
        ? "A new car goes with its mods, wishlist and photos. This can't be undone."
        : "This can't be undone.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(discardChanges(changes.map(getRecordId)));
    }
  }

  return (
    <Screen
      footer={
        failedChanges.length > 1 && (
          <Row gap="sm">
            <Button
              variant="neutral"
              flex
              label="Discard all"
              onPress={() => handleDiscard(failedChanges)}
            />
            <Button flex label="Retry all" onPress={() => handleRetry(failedChanges)} />
          </Row>
        )
      }
    >
      <ScreenHeader title="Didn't sync" />
      {failedChanges.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          title="All clear"
          message="No change needs your attention."
        />
      ) : (
        <FlashList
          data={failedChanges}
          keyExtractor={getRecordId}
          ListHeaderComponent={
            <Column padding="sm" paddingHorizontal="lg">
              <Text color="textMuted">
                These changes are only on this phone. They stay here until you retry or discard
                them.
              </Text>
            </Column>
          }
          renderItem={({ item }) => (
            <Column padding="sm" paddingHorizontal="lg">
              <FailedChangeCard
                change={item}
                onRetry={() => handleRetry([item])}
                onDiscard={() => handleDiscard([item])}
              />
            </Column>
          )}
        />
      )}
    </Screen>
  );
}
