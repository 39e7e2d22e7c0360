import { getErrorMessage } from '../../services/errorMessages';
import { useAppDispatch } from '../../store/hooks';
import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { removeUnsentMessage, retryMessage } from '../../store/messages/outgoingMessages';
import type { ColorName } from '../../theme';
import { Button, Column, Icon, Row, Text, type IconName } from '../ui';

const STATUSES: Record<
  ThreadMessage['status'],
  { label: string; icon: IconName; color: ColorName }
> = {
  sent: { label: 'Sent', icon: 'checkmark', color: 'textMuted' },
  pending: { label: 'Pending', icon: 'time-outline', color: 'textMuted' },
  failed: { label: 'Failed', icon: 'alert-circle', color: 'danger' },
};

export function MessageStatus({ message: { id, status, error } }: { message: ThreadMessage }) {
  const dispatch = useAppDispatch();
  const { label, icon, color } = STATUSES[status];
  return (
    <Column align="flex-end">
      <Row gap="xs">
        <Icon name={icon} size={14} color={color} />
        <Text variant="caption" color={color}>
          {label}
        </Text>
      </Row>
      {error && (
        <>
          <Text variant="caption" color="textMuted" align="right">
            {getErrorMessage(error)}
          </Text>
          <Row gap="lg">
            <Button
              variant="link"
              isCompact
              label="Discard"
              onPress={() => dispatch(removeUnsentMessage(id))}
            />
            <Button
              variant="link"
              isCompact
              icon="refresh"
              label="Retry"
              onPress={() => dispatch(retryMessage(id))}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
