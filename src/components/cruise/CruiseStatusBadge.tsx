import type { CruiseStatus } from '../../services/api/generated/endpoints';
import { Badge } from '../ui';

const STATUS_BADGES = {
  forming: { label: 'Forming', tone: 'accent' },
  active: { label: 'Live', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
} as const;

export function CruiseStatusBadge({ status }: { status: CruiseStatus }) {
  return <Badge {...STATUS_BADGES[status]} hasDot isUppercase />;
}
