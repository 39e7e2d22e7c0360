import { useClubMemberMenu } from '../../hooks/clubs/useClubMemberMenu';
import {
  useAcceptClubRequestMutation,
  useRemoveClubMemberMutation,
  type Club,
  type ClubMember,
} from '../../services/api/generated/endpoints';
import { UserRow } from '../profile/UserRow';
import { Badge, IconButton, Row, useToast } from '../ui';

interface ClubMemberRowProps {
  club: Club;
  user: ClubMember;
}

export function ClubMemberRow({ club, user }: ClubMemberRowProps) {
  const openMenu = useClubMemberMenu(club, user);
  if (user.id === club.adminId) {
    return <UserRow user={user} trailing={<Badge tone="accent" icon="key" label="Admin" />} />;
  }
  const menuButton = (
    <IconButton
      variant="plain"
      icon="ellipsis-horizontal"
      label={`Manage ${user.displayName}`}
      onPress={openMenu}
    />
  );
  return <UserRow user={user} trailing={club.membership === 'admin' ? menuButton : undefined} />;
}

export function ClubRequestRow({ club, user }: ClubMemberRowProps) {
  const { showToast, showError } = useToast();
  const [acceptClubRequest, { isLoading: isAccepting }] = useAcceptClubRequestMutation();
  const [removeClubMember, { isLoading: isDeclining }] = useRemoveClubMemberMutation();
  const request = { clubId: club.id, userId: user.id };
  const isSaving = isAccepting || isDeclining;

  function approveRequest(): void {
    acceptClubRequest(request)
      .unwrap()
      .then(() => showToast(`${user.displayName} is in.`), showError);
  }

  function declineRequest(): void {
    removeClubMember(request).unwrap().catch(showError);
  }

  return (
    <UserRow
      user={user}
      trailing={
        <Row gap="sm">
          <IconButton
            icon="close"
            label={`Decline ${user.displayName}`}
            disabled={isSaving}
            onPress={declineRequest}
          />
          <IconButton
            variant="primary"
            icon="checkmark"
            label={`Approve ${user.displayName}`}
            disabled={isSaving}
            onPress={approveRequest}
          />
        </Row>
      }
    />
  );
}
