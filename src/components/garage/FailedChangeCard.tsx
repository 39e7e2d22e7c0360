import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { getErrorMessage } from '../../services/errorMessages';
import { selectIsPremium } from '../../store/account/accountSlice';
import type { FailedChange } from '../../store/garage/failedChanges';
import { isPhoto, isTombstone, type GarageRecord } from '../../store/garage/garageWrite';
import { useAppSelector } from '../../store/hooks';
import { formatCarTitle } from '../../utils/carName';
import { Button, Card, Column, ListRow, Row, type IconName } from '../ui';

const COLLECTION_ICONS: Record<FailedChange['collection'], IconName> = {
  cars: 'car-sport',
  mods: 'construct',
  wishItems: 'bookmark',
  photos: 'image',
};

interface FailedChangeCardProps {
  change: FailedChange;
  onRetry(): void;
  onDiscard(): void;
}

function getRecordName(record: GarageRecord): string {
  if (isPhoto(record)) {
    return 'Photo';
  }
  return 'name' in record ? record.name : formatCarTitle(record);
}

export function FailedChangeCard({
  change: { collection, version, error },
  onRetry,
  onDiscard,
}: FailedChangeCardProps) {
  const requirePremium = usePremiumGate();
  const isPremium = useAppSelector(selectIsPremium);
  const serverRecord = useAppSelector(state => state.garage.unsynced[version.id]?.serverRecord);
  const deletionTitle = serverRecord ? `Deleting “${getRecordName(serverRecord)}”` : 'A deletion';

  return (
    <Card>
      <Column gap="sm" padding="md">
        <ListRow
          icon={COLLECTION_ICONS[collection]}
          iconColor="danger"
          title={isTombstone(version) ? deletionTitle : getRecordName(version)}
          subtitle={getErrorMessage(error)}
        />
        {error.code === 'car_limit_reached' && !isPremium && (
          <Button
            variant="premium"
            isCompact
            icon="star"
            label="Go Premium"
            onPress={() => requirePremium('garage', onRetry)}
          />
        )}
        <Row gap="sm">
          <Button variant="neutral" isCompact flex label="Discard" onPress={onDiscard} />
          <Button
            variant="secondary"
            isCompact
            flex
            icon="refresh"
            label="Retry"
            onPress={onRetry}
          />
        </Row>
      </Column>
    </Card>
  );
}
