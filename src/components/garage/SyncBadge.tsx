import { selectSyncStatus } from '../../store/garage/garageSelectors';
import { useAppSelector } from '../../store/hooks';
import { Badge } from '../ui';

/** Marks a record whose write is queued or was refused. */
export function SyncBadge({ recordId }: { recordId: string }) {
  const status = useAppSelector(state => selectSyncStatus(state, recordId));
  if (status === 'synced') {
    return null;
  }
  return status === 'failed' ? (
    <Badge tone="danger" icon="alert-circle" label="Failed" />
  ) : (
    <Badge tone="warning" icon="cloud-upload-outline" label="Pending" />
  );
}
