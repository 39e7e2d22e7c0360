import {
  useAcceptFollowRequestMutation,
  useDeclineFollowRequestMutation,
  type UserSummary,
} from '../../services/api/generated/endpoints';
import { Button, Row, useToast } from '../ui';

export function FollowRequestActions({ user }: { user: UserSummary }) {
  const { showToast, showError } = useToast();
  const [acceptFollowRequest, { isLoading: isAccepting }] = useAcceptFollowRequestMutation();
  const [declineFollowRequest, { isLoading: isDeclining }] = useDeclineFollowRequestMutation();

  function acceptRequest(): void {
    acceptFollowRequest({ userId: user.id })
      .unwrap()
      .then(() => showToast(`@${user.handle} now follows you.`), showError);
  }

  return (
    <Row gap="sm">
      <Button
        flex
        isCompact
        variant="neutral"
        label="Decline"
        aria-label={`Decline ${user.displayName}`}
        isLoading={isDeclining}
        disabled={isAccepting}
        onPress={() => declineFollowRequest({ userId: user.id }).unwrap().catch(showError)}
      />
      <Button
        flex
        isCompact
        label="Accept"
        aria-label={`Accept ${user.displayName}`}
        isLoading={isAccepting}
        disabled={isDeclining}
        onPress={acceptRequest}
      />
    </Row>
  );
}
