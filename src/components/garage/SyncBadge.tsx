import { useAppSelector } from '../../store/hooks';
import { selectOutboxEntry } from '../../store/outbox/outboxSlice';
import { Badge } from '../ui';

/** Marks a record whose write is queued or was refused. */
export function SyncBadge({ recordId }: { recordId: string }) {
  const entry = useAppSelector(state => selectOutboxEntry(state, recordId));
  if (!entry) {
    return null;
  }
  return entry.error ? (
    <Badge tone="danger" icon="alert-circle" label="Failed" />
  ) : (
    <Badge tone="warning" icon="cloud-upload-outline" label="Pending" />
  );
}
