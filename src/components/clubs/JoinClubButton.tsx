import {
  useJoinClubMutation,
  useLeaveClubMutation,
  type Club,
} from '../../services/api/generated/endpoints';
import { Button, useToast } from '../ui';

const LABELS = {
  join: { compact: 'Join', full: 'Join club' },
  request: { compact: 'Request', full: 'Request to join' },
  withdraw: { compact: 'Requested', full: 'Cancel request' },
};

function getAction({ isPrivate, membership }: Club): keyof typeof LABELS {
  if (!isPrivate) {
    return 'join';
  }
  return membership === 'pending' ? 'withdraw' : 'request';
}

/** For a non-member: joins, requests to join, or withdraws the request. */
export function JoinClubButton({ club, isCompact }: { club: Club; isCompact?: boolean }) {
  const { showError } = useToast();
  const [joinClub, { isLoading: isJoining }] = useJoinClubMutation();
  const [leaveClub, { isLoading: isLeaving }] = useLeaveClubMutation();
  const action = getAction(club);
  const label = isCompact ? LABELS[action].compact : LABELS[action].full;
  const sendRequest = action === 'withdraw' ? leaveClub : joinClub;

  return (
    <Button
      variant={action === 'withdraw' ? 'secondary' : 'primary'}
      isCompact={isCompact}
      isLoading={isJoining || isLeaving}
      label={label}
      aria-label={isCompact ? `${label} ${club.name}` : label}
      onPress={() => sendRequest({ clubId: club.id }).unwrap().catch(showError)}
    />
  );
}
