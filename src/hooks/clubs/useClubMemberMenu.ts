import { useDialogs, useToast } from '../../components/ui';
import {
  useRemoveClubMemberMutation,
  useTransferClubAdminMutation,
  type Club,
  type ClubMember,
} from '../../services/api/generated/endpoints';

/** Returns a function that opens the admin's menu for one member. */
export function useClubMemberMenu(club: Club, { id: userId, displayName }: ClubMember): () => void {
  const { showMenu, confirmAction } = useDialogs();
  const { showError } = useToast();
  const [transferClubAdmin] = useTransferClubAdminMutation();
  const [removeClubMember] = useRemoveClubMemberMutation();

  async function confirmTransfer(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Make ${displayName} the admin?`,
      message: "A club has one admin. You'll stay on as a member.",
      confirmLabel: 'Hand over',
    });
    if (isConfirmed) {
      await transferClubAdmin({ clubId: club.id, body: { userId } }).unwrap();
    }
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${displayName}?`,
      message: club.isPrivate
        ? "They'll lose the club's posts and chat right away."
        : "They'll leave the club and its chat. While the club is public, they can join again.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeClubMember({ clubId: club.id, userId }).unwrap();
    }
  }

  return () =>
    showMenu(displayName, [
      {
        label: 'Make admin',
        icon: 'key-outline',
        onPress: () => confirmTransfer().catch(showError),
      },
      {
        label: 'Remove from club',
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval().catch(showError),
      },
    ]);
}
